import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { Button, Column, Field, Icon, IconButton, Notice, Text, Touch, useRaise } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { LIMITS } from '@/records/limits';
import type { Place } from '@/records/place';
import { radius, size, space } from '@/theme';
import { usePlaceSearch } from './use-place-search';

/** As many as stay in view above a keyboard. */
const FIRST_MATCHES = 4;

interface TownSearchProps {
    text: string;
    onType: (text: string) => void;
    onPick: (place: Place) => void;
    autoFocus?: boolean;
}

/** A text box with its matching towns under it, from the first keystroke until one is picked. */
export function TownSearch({ text, onType, onPick, autoFocus }: TownSearchProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [typed, setTyped] = useState<string>();
    const [whole, setWhole] = useState(false);
    const query = typed === text ? text.trim() : '';
    const { matches, waiting, unavailable } = usePlaceSearch(query);
    const listed = whole ? matches : matches.slice(0, FIRST_MATCHES);

    const raise = useRaise();
    const search = useRef<View>(null);
    const listing = listed.length > 0;
    useEffect(() => {
        if (listing && Keyboard.isVisible()) raise(search.current);
    }, [listing, raise]);

    const box = useRef<TextInput>(null);
    const clear = (): void => {
        onType('');
        box.current?.focus();
    };
    const pick = (place: Place): void => {
        Keyboard.dismiss();
        setTyped(undefined);
        onPick(place);
    };
    return (
        <View ref={search} collapsable={false} style={styles.search}>
            <Field
                label={t('places.label')}
                placeholder={t('places.search')}
                icon="search"
                value={text}
                onChangeText={(next) => {
                    setTyped(next);
                    setWhole(false);
                    onType(next);
                }}
                onSubmitEditing={() => matches.length > 0 && pick(matches[0].place)}
                hint={query && matches.length === 0 ? t(waiting ? 'places.searching' : 'places.none') : undefined}
                maxLength={LIMITS.placeName.max}
                autoComplete="off"
                autoCapitalize="words"
                autoFocus={autoFocus}
                accessory={text !== '' && <IconButton icon="x" label={t('places.clear')} onPress={clear} />}
                ref={box}
            />
            {listed.length > 0 && (
                <View role="group" aria-label={t('places.matches')} style={styles.matches}>
                    {listed.map(({ town, area, otherName, place }, index) => (
                        <Touch
                            key={index}
                            label={place.name}
                            onPress={() => pick(place)}
                            style={[styles.match, index > 0 && styles.ruled]}
                        >
                            <Icon name="map-pin" tone="lavender" size={size.smallIcon} />
                            <Column gap="none" fill>
                                <Text variant="label">{otherName ? `${town} (${otherName})` : town}</Text>
                                <Text variant="caption" tone="quiet">
                                    {area}
                                </Text>
                            </Column>
                        </Touch>
                    ))}
                    {listed.length < matches.length && (
                        <Button kind="third" label={t('places.more')} onPress={() => setWhole(true)} />
                    )}
                </View>
            )}
            {unavailable && (
                <Notice text={t('places.unavailable')}>
                    <Text variant="small" tone="reading">
                        {t(matches.length > 0 ? 'places.pickOrType' : 'places.typeInstead')}
                    </Text>
                </Notice>
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    search: { gap: space.xs },
    matches: { paddingHorizontal: space.lg, borderRadius: radius.field, backgroundColor: palette.raised },
    match: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
    ruled: { borderTopWidth: size.line, borderTopColor: palette.hairline },
}));
