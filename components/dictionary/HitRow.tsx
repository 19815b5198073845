/** An entry, or one of the user's texts, as a row of a list. A tap opens the whole entry. */
import { useNavigation, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Inline, Text, Tile, Touch } from '@/components/ui';
import type { Dictionary, Entry } from '@/content/dictionary';
import { themedStyles } from '@/contexts/palette';
import { useStored } from '@/contexts/stores';
import { radius, size, space } from '@/theme';
import { excerptOf, type Run } from './excerpt';
import { entryHref, interpretationHref } from './links';
import { ownTextsOf, targetOf } from './own-texts';
import type { Hit } from './search';
import { glyphsOf, SHELF_ICONS } from './shelves';

/** Texts up to this length, which all combinations keep to, are shown whole. */
const WHOLE_CHARACTERS = 280;
const EXCERPT_LINES = 3;

export const hitId = (hit: Hit): string => ('id' in hit ? hit.id : `${hit.type} ${hit.key}`);

/** The first of an entry's texts that holds one of the words; its shortest when none does. */
function runsOf({ line, body, symbol, computed }: Entry, words: readonly string[]): Run[] {
    const excerpts = [line, body, symbol, computed].flatMap((text) => (text ? [excerptOf(text, words)] : []));
    return excerpts.find((runs) => runs.some(({ found }) => found)) ?? excerpts[0];
}

interface HitRowProps {
    dictionary: Dictionary;
    hit: Hit;
    /** Those of the search that found it. */
    words?: readonly string[];
}

export function HitRow({ dictionary, hit, words = [] }: HitRowProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const router = useRouter();
    const navigation = useNavigation();
    const allOwn = useStored(({ interpretations }) => interpretations.all());
    const isOwn = 'id' in hit;
    const headword = isOwn ? targetOf(hit.targetKey) : hit;
    const entry = headword && dictionary.entry(headword);
    const title = entry?.title ?? t('dictionary.own.title');
    const glyphs = entry ? glyphsOf(entry) : [];
    const runs = isOwn ? excerptOf(hit.body, words) : runsOf(dictionary.entry(hit), words);
    const text = runs.map((run) => run.text).join('');
    const href = isOwn ? (headword ? entryHref(headword) : interpretationHref(hit)) : entryHref(hit);
    const note = isOwn
        ? hit.lang !== dictionary.language && t(`dictionary.own.writtenIn.${hit.lang}`)
        : entry?.composed && t('dictionary.composed');
    // One entry is pushed over another, so the second tap of two must be turned away here.
    const open = (): void => {
        if (navigation.isFocused()) router.push(href);
    };
    return (
        <Touch label={`${title}, ${text}`} onPress={open} style={styles.row}>
            <Tile glyphs={glyphs} icon={glyphs.length > 0 ? undefined : SHELF_ICONS[entry?.type ?? 'own']} />
            <Column gap="none" fill>
                <Inline>
                    <Text variant="strong" fill>
                        {title}
                    </Text>
                    {(isOwn || ownTextsOf(allOwn, hit).length > 0) && (
                        <Icon name={SHELF_ICONS.own} tone="lavender" size={size.smallIcon} />
                    )}
                </Inline>
                {!!entry?.alias && (
                    <Text variant="caption" tone="quiet">
                        {entry.alias}
                    </Text>
                )}
                <Text
                    variant="small"
                    tone="reading"
                    numberOfLines={isOwn || text.length > WHOLE_CHARACTERS ? EXCERPT_LINES : undefined}
                >
                    {runs.map((run, place) =>
                        run.found ? (
                            <Text key={place} variant="label">
                                {run.text}
                            </Text>
                        ) : (
                            run.text
                        ),
                    )}
                </Text>
                {!!note && (
                    <Text variant="caption" tone="lavender">
                        {note}
                    </Text>
                )}
            </Column>
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    row: {
        flexDirection: 'row',
        gap: space.md,
        padding: space.md,
        borderRadius: radius.row,
        backgroundColor: palette.card,
    },
}));
