import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { entryHref } from '@/components/dictionary/links';
import { useEntryActions } from '@/components/dictionary/use-entry-actions';
import { Divider, Inline, Text, Touch } from '@/components/ui';
import type { Dictionary } from '@/content/dictionary';
import { combinationHeadword } from '@/content/headwords';
import { formatSignedOrb } from '@/hamburg/degrees';
import type { Pattern } from '@/hamburg/pattern';
import { space } from '@/theme';

const OWN_LINES = 3;

/** One line of an axis, with its meaning and the start of the user's own. A tap opens the whole entry. */
export function AxisReading({ pattern, dictionary }: { pattern: Pattern; dictionary: Dictionary }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const title = usePatternText().titleOf(pattern);
    const entry = dictionary.entry(combinationHeadword(pattern.points.map(({ key }) => key)));
    const own = useEntryActions(entry).own.at(0);
    const orb = formatSignedOrb(pattern.orbDeg);
    const meaning = entry.line ?? entry.body;
    return (
        <>
            <Divider />
            <Touch
                label={`${title}, ${orb}, ${meaning}`}
                onPress={() => router.navigate(entryHref(entry))}
                style={styles.reading}
            >
                <Inline gap="md" top>
                    <Text variant="label" tone="lavender" fill>
                        {title}
                    </Text>
                    <Text variant="figure" tone="quiet">
                        {orb}
                    </Text>
                </Inline>
                <Text variant="small" tone="reading">
                    {meaning}
                </Text>
                {entry.composed && (
                    <Text variant="caption" tone="quiet">
                        {t('dictionary.composed')}
                    </Text>
                )}
                {own && (
                    <Text variant="small" numberOfLines={OWN_LINES}>
                        {`${t('dictionary.own.yours')} · ${own.body}`}
                    </Text>
                )}
            </Touch>
        </>
    );
}

const styles = StyleSheet.create({ reading: { gap: space.xs, paddingVertical: space.xs } });
