import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { jdFromUnixMs } from '@/astronomy/calendar';
import { Card, Column, Inline, List, ProgressBar, Text, TimelineItem } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { countText, momentText } from '@/i18n/format';
import { clockAt } from '@/records/zones';

/** Every stored score, the latest first. */
export function ScoreHistory({ tabs }: { tabs: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const place = useDefaultPlace();
    const minuteOf = (instant: string): string =>
        `${clockAt(place, jdFromUnixMs(Date.parse(instant))).slice(0, 16)}:00`;
    const results = useStored(({ quizResults }) => quizResults.all());
    const answers = results.reduce((sum, { total }) => sum + total, 0);
    const rightAnswers = results.reduce((sum, { score }) => sum + score, 0);
    const totals = (
        <Card>
            <Inline top>
                <Total figure={countText(t, results.length)} label={t('learn.scores.quizzes')} />
                <Total figure={countText(t, answers)} label={t('learn.scores.answers')} />
                <Total
                    figure={t('learn.percent', { number: Math.round((100 * rightAnswers) / answers) })}
                    label={t('learn.scores.right')}
                />
            </Inline>
        </Card>
    );
    return (
        <List
            flush
            page="data"
            header={
                <>
                    {tabs}
                    {totals}
                </>
            }
            data={[...results].reverse().sort((a, b) => Date.parse(b.date) - Date.parse(a.date))}
            keyExtractor={({ id }) => id}
            renderItem={({ item: { date, mode, score, total } }) => (
                <TimelineItem date={momentText(t, { datetimeLocal: minuteOf(date) })} marked={score === total}>
                    <Inline>
                        <Text variant="label" fill>
                            {mode ? t(`quiz.mode.${mode}`) : t('learn.review.title')}
                        </Text>
                        <Text variant="name" tone="gold">{`${score}/${total}`}</Text>
                    </Inline>
                    <ProgressBar label={t('quiz.score', { score, total })} fraction={score / total} />
                </TimelineItem>
            )}
        />
    );
}

function Total({ figure, label }: { figure: string; label: string }): ReactNode {
    return (
        <Column gap="none" centred fill>
            <Text variant="title">{figure}</Text>
            <Text variant="caption" tone="quiet" centred>
                {label}
            </Text>
        </Column>
    );
}
