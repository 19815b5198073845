/** The Learn tab: where the course stands, what there is to practise, and the twelve lessons. */
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Headline, Inline, LinkRow, Screen, Text } from '@/components/ui';
import { LESSON_KEYS, LESSON_TEXTS } from '@/content/lessons';
import { useStored } from '@/contexts/stores';
import { useLanguage } from '@/hooks/use-language';
import { lessonHref, REVIEW_HREF } from './course';
import { LessonRow } from './LessonRow';
import { ScoreRing } from './ScoreRing';
import { useRevisions } from './use-revisions';

export function LearnScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const texts = LESSON_TEXTS[useLanguage()];
    const completed = useStored(({ completedLessons }) => completedLessons.all());
    const lastResult = useStored(({ quizResults }) => quizResults.all()).at(-1);
    const { due } = useRevisions();
    const done = LESSON_KEYS.filter((key) => completed.some(({ lessonKey }) => lessonKey === key));
    const next = LESSON_KEYS.find((key) => !done.includes(key));
    const tally = { score: done.length, total: LESSON_KEYS.length };
    return (
        <Screen help={t('learn.help', { returnObjects: true })}>
            <Headline title={t('shell.tabs.learn')} lead={t('learn.lead')} />
            <Card>
                <Inline gap="lg">
                    <ScoreRing {...tally} label={t('learn.course.done', tally)} />
                    <Column gap="xs" fill>
                        <Text variant="capitals" tone="quiet">
                            {next
                                ? t('learn.lesson.number', { number: LESSON_KEYS.indexOf(next) + 1 })
                                : t('learn.course.complete')}
                        </Text>
                        <Text variant="name">{next ? texts[next].title : t('learn.course.keepUp')}</Text>
                    </Column>
                </Inline>
                <Button
                    label={t(!next ? 'quiz.new' : done.length > 0 ? 'learn.course.continue' : 'learn.course.begin')}
                    onPress={() => router.navigate(next ? lessonHref(next) : '/quiz')}
                />
            </Card>
            <Card label={t('learn.practice')}>
                <LinkRow
                    icon="target"
                    label={t('quiz.title')}
                    detail={t('learn.quizDetail')}
                    onPress={() => router.navigate('/quiz')}
                />
                <LinkRow
                    icon="rotate-ccw"
                    label={t('learn.review.title')}
                    detail={t('learn.review.due', { count: due.length })}
                    onPress={() =>
                        router.navigate(
                            due.length > 0 ? REVIEW_HREF : { pathname: '/progress', params: { view: 'review' } },
                        )
                    }
                />
                <LinkRow
                    icon="trending-up"
                    label={t('learn.progress.title')}
                    detail={
                        lastResult
                            ? t('learn.progress.last', { score: lastResult.score, total: lastResult.total })
                            : t('learn.progress.detail')
                    }
                    onPress={() => router.navigate('/progress')}
                />
            </Card>
            <Card label={t('learn.course.title')}>
                {LESSON_KEYS.map((key, place) => (
                    <LessonRow
                        key={key}
                        number={place + 1}
                        text={texts[key]}
                        done={done.includes(key)}
                        onPress={() => router.navigate(lessonHref(key))}
                    />
                ))}
            </Card>
        </Screen>
    );
}
