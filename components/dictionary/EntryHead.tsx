/** The top of an entry's page: its symbols, its title and its text, then the user's own. */
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Divider, Glyph, Icon, Inline, Notice, Text } from '@/components/ui';
import type { Entry } from '@/content/dictionary';
import { usePalette } from '@/contexts/palette';
import { glyphColor, radius, size, space, tint } from '@/theme';
import { OwnText } from './OwnText';
import { glyphsOf, SHELF_ICONS } from './shelves';
import { useEntryActions } from './use-entry-actions';

const SYMBOL_SHARE = 0.62;

export function EntryHead({ entry }: { entry: Entry }): ReactNode {
    const { t } = useTranslation();
    const { own, write } = useEntryActions(entry);
    return (
        <>
            <Column gap="sm" centred>
                <Medals entry={entry} />
                <Text role="heading" aria-level={2} variant="title" centred>
                    {entry.title}
                </Text>
                {!!entry.alias && (
                    <Text tone="quiet" centred>
                        {entry.alias}
                    </Text>
                )}
                {entry.keywords && (
                    <Text variant="capitals" tone="lavender" centred>
                        {entry.keywords.join('\u00a0· ')}
                    </Text>
                )}
            </Column>
            {entry.type !== 'topic' && (
                <Column style={styles.text}>
                    {!!entry.line && <Text variant="name">{entry.line}</Text>}
                    <Text
                        variant={entry.line || entry.points.length === 0 ? 'body' : 'large'}
                        tone="reading"
                        selectable
                    >
                        {entry.body}
                    </Text>
                    {entry.composed && <Notice text={t('dictionary.composedWhy')} />}
                    {own.map((text) => (
                        <OwnText key={text.id} text={text} title={entry.title} />
                    ))}
                    {write && <Button kind="third" icon="edit-3" label={t('dictionary.own.write')} onPress={write} />}
                </Column>
            )}
            {entry.type === 'point' && (
                <Card>
                    {(['symbol', 'computed'] as const).map((fact, place) => (
                        <Fragment key={fact}>
                            {place > 0 && <Divider />}
                            <Column gap="xs">
                                <Text variant="label">{t(`dictionary.${fact}`)}</Text>
                                <Text variant="small" tone="reading">
                                    {entry[fact]}
                                </Text>
                            </Column>
                        </Fragment>
                    ))}
                </Card>
            )}
        </>
    );
}

/** Each glyph on a disc of its own tint. An entry without any shows its number, or the icon of its type. */
function Medals({ entry }: { entry: Entry }): ReactNode {
    const palette = usePalette();
    const glyphs = glyphsOf(entry);
    const side = glyphs.length === 1 ? size.emblem : size.medal;
    const disc = (color: string) => [styles.disc, { width: side, height: side, backgroundColor: tint(color) }];
    return (
        <Inline aria-hidden style={styles.medals}>
            {glyphs.map((name, place) => (
                <View key={place} style={disc(glyphColor(name, palette))}>
                    <Glyph name={name} size={side * SYMBOL_SHARE} />
                </View>
            ))}
            {glyphs.length === 0 && (
                <View style={disc(palette.lavender)}>
                    {entry.house ? (
                        <Text variant="title" tone="lavender">
                            {entry.house}
                        </Text>
                    ) : (
                        <Icon name={SHELF_ICONS[entry.type]} tone="lavender" size={size.largeGlyph} />
                    )}
                </View>
            )}
        </Inline>
    );
}

const styles = StyleSheet.create({
    text: { paddingHorizontal: space.sm, paddingTop: space.sm },
    medals: { paddingBottom: space.xs },
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
