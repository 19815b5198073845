import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, Track } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { MasteryList } from './MasteryList';
import { ReviewSchedule } from './ReviewSchedule';
import { ScoreHistory } from './ScoreHistory';

const VIEWS = [
    { key: 'scores', Component: ScoreHistory },
    { key: 'mastery', Component: MasteryList },
    { key: 'review', Component: ReviewSchedule },
] as const;

export function ProgressScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const params = useLocalSearchParams<{ view?: string }>();
    const view = VIEWS.find(({ key }) => key === params.view) ?? VIEWS[0];
    const empty = useStored(({ quizResults }) => quizResults.all()).length === 0;
    return (
        <Screen
            title={t('learn.progress.title')}
            help={t('learn.progress.help', { returnObjects: true })}
            scroll={empty}
        >
            {empty ? (
                <EmptyState title={t('learn.progress.empty.title')} text={t('learn.progress.empty.text')}>
                    <Button label={t('quiz.new')} onPress={() => router.navigate('/quiz')} />
                </EmptyState>
            ) : (
                <view.Component
                    tabs={
                        <Track
                            label={t('learn.progress.title')}
                            options={VIEWS.map(({ key }) => ({ value: key, label: t(`learn.${key}.title`) }))}
                            value={view.key}
                            onChange={(key) => router.setParams({ view: key })}
                        />
                    }
                />
            )}
        </Screen>
    );
}
