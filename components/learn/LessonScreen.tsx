/** A lesson: its text, then its task on the dial. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointerControls } from '@/components/dial/PointerControls';
import { NotFoundScreen } from '@/components/shell/DeadEnd';
import { Button, Screen, Text, Track } from '@/components/ui';
import { LESSON_KEYS, LESSON_TEXTS, type LessonKey } from '@/content/lessons';
import { useLanguage } from '@/hooks/use-language';
import { lessonHref, lessonNamed } from './course';
import { ExercisePage } from './ExercisePage';
import { withFigures } from './figures';
import { LessonReading } from './LessonReading';
import { StudyDial } from './StudyDial';
import { TaskFeedback } from './TaskFeedback';
import { useTask } from './use-task';

const STEPS = ['read', 'task'] as const;

export function LessonScreen(): ReactNode {
    const lessonKey = lessonNamed(useLocalSearchParams<{ id: string }>().id);
    return lessonKey ? <Lesson key={lessonKey} lessonKey={lessonKey} /> : <NotFoundScreen />;
}

function Lesson({ lessonKey }: { lessonKey: LessonKey }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const text = LESSON_TEXTS[useLanguage()][lessonKey];
    const [step, setStep] = useState<(typeof STEPS)[number]>('read');
    const state = useTask(lessonKey);
    const { task, index, pointer, attempts, unsaved, check } = state;
    const attempt = attempts.at(-1);
    const number = LESSON_KEYS.indexOf(lessonKey) + 1;
    const next = LESSON_KEYS.at(number);

    const action = (): { label: string; onPress: () => void } => {
        if (step === 'read') return { label: t('learn.lesson.try'), onPress: () => setStep('task') };
        if (!attempt?.solved || unsaved) return { label: t('learn.lesson.check'), onPress: check };
        if (next) return { label: t('learn.lesson.next'), onPress: () => router.replace(lessonHref(next)) };
        return { label: t('learn.back'), onPress: () => router.dismissTo('/learn') };
    };
    const verdict = attempt && {
        attempt: attempts.length,
        right: attempt.solved,
        title: t(attempt.solved ? 'learn.lesson.solved' : 'learn.lesson.missed'),
        explanation: <TaskFeedback lessonKey={lessonKey} state={state} attempt={attempt} />,
    };
    return (
        <Screen
            title={text.title}
            subtitle={t('learn.lesson.counter', { number, total: LESSON_KEYS.length })}
            help={t('learn.lesson.help', { returnObjects: true })}
            footer={<Button {...action()} />}
            scroll={false}
            plain
        >
            <ExercisePage key={step} verdict={step === 'task' ? verdict : undefined}>
                <Track
                    label={t('learn.lesson.steps')}
                    options={STEPS.map((value) => ({ value, label: t(`learn.lesson.${value}`) }))}
                    value={step}
                    onChange={setStep}
                />
                {step === 'read' ? (
                    <LessonReading lessonKey={lessonKey} />
                ) : (
                    <>
                        <Text centred>{withFigures(t, text.task, task)}</Text>
                        <StudyDial
                            points={task.points}
                            index={index}
                            pointer={pointer}
                            cuspsDeg={attempt?.solved ? task.cuspsDeg : undefined}
                        />
                        <PointerControls pointer={pointer} index={index} />
                    </>
                )}
            </ExercisePage>
        </Screen>
    );
}
