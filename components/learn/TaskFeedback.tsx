/** After a miss, a hint; after another, the arithmetic and a hand; after success, the arithmetic and what it means. */
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Text } from '@/components/ui';
import { LESSON_TEXTS, type LessonKey } from '@/content/lessons';
import { themedStyles } from '@/contexts/palette';
import { formatOrb, formatWithin } from '@/hamburg/degrees';
import { useLanguage } from '@/hooks/use-language';
import { radius, space } from '@/theme';
import { PRACTICE } from './course';
import { withFigures } from './figures';
import type { Attempt } from './lesson-tasks';
import type { TaskState } from './use-task';

interface TaskFeedbackProps {
    lessonKey: LessonKey;
    state: TaskState;
    attempt: Attempt;
}

export function TaskFeedback({ lessonKey, state: { task, pointer, attempts }, attempt }: TaskFeedbackProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const router = useRouter();
    const { hint, working, outcome } = LESSON_TEXTS[useLanguage()][lessonKey];
    const { solved, pointerDeg, gapDeg } = attempt;
    const stuck = !solved && attempts.length > 1;
    return (
        <>
            {!solved && (
                <Text variant="small" tone="quiet">
                    {t('learn.lesson.gap', {
                        place: formatWithin(pointerDeg, task.dial, 'minute'),
                        gap: formatOrb(gapDeg),
                    })}
                </Text>
            )}
            {(solved || stuck) && (
                <Column gap="xs" style={styles.working}>
                    {working.map((line) => (
                        <Text key={line} variant="figure" centred>
                            {withFigures(t, line, task)}
                        </Text>
                    ))}
                </Column>
            )}
            <Text variant="small">{withFigures(t, solved ? outcome : hint, task)}</Text>
            {stuck && (
                <Button
                    kind="third"
                    icon="navigation"
                    label={t('learn.lesson.show')}
                    onPress={() => pointer.turnTo(task.targetDeg)}
                />
            )}
            {solved && lessonKey in PRACTICE && (
                <Button
                    kind="third"
                    icon="target"
                    label={t('learn.lesson.practise')}
                    onPress={() => router.navigate({ pathname: '/quiz', params: { lesson: lessonKey } })}
                />
            )}
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    working: { padding: space.md, borderRadius: radius.field, backgroundColor: palette.raised },
}));
