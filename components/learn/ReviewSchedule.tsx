import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WithDictionary } from '@/components/dictionary/WithDictionary';
import { Button, Column, EmptyState, Inline, List, Notice, Text, Tile } from '@/components/ui';
import { useDictionary } from '@/hooks/use-dictionary';
import { dateText } from '@/i18n/format';
import { REVIEW_HREF } from './course';
import { wordingOf, type Wording } from './question';
import { itemKeyOf, questionAt, type Item } from './quiz';
import { useRevisions } from './use-revisions';

/** The missed items, each with the day on which it comes back. */
export function ReviewSchedule({ tabs }: { tabs: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { dictionary } = useDictionary();
    const { revisions, due } = useRevisions();
    return (
        <List
            page="data"
            header={
                <>
                    {tabs}
                    {revisions.length > 0 && <Notice text={t('learn.review.due', { count: due.length })} />}
                    {due.length > 0 && (
                        <Button label={t('learn.review.start')} onPress={() => router.navigate(REVIEW_HREF)} />
                    )}
                </>
            }
            ListEmptyComponent={
                <WithDictionary>
                    {() => (
                        <EmptyState
                            icon="check"
                            title={t('learn.review.empty.title')}
                            text={t('learn.review.empty.text')}
                        />
                    )}
                </WithDictionary>
            }
            data={dictionary ? revisions : []}
            keyExtractor={({ item }) => itemKeyOf(item)}
            renderItem={({ item: { item, dueDate } }) =>
                dictionary ? (
                    <RevisionRow
                        item={item}
                        day={due.includes(item) ? t('learn.review.today') : dateText(t, dueDate, 'shortMonth')}
                        wording={wordingOf(t, dictionary)}
                    />
                ) : null
            }
        />
    );
}

function RevisionRow({ item, day, wording }: { item: Item; day: string; wording: Wording }): ReactNode {
    const { title, glyphs } = questionAt({ items: [item], seed: 0 }, 0, wording);
    return (
        <Inline gap="md">
            <Tile glyphs={glyphs} icon={glyphs.length === 0 ? 'home' : undefined} />
            <Column gap="none" fill>
                <Text variant="label">{title}</Text>
                <Text variant="small" tone="quiet">
                    {wording.t(`quiz.mode.${item.mode}`)}
                </Text>
            </Column>
            <Text variant="caption" tone="reading">
                {day}
            </Text>
        </Inline>
    );
}
