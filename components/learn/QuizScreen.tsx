/** The setup, then the quiz that it starts. `?lesson=` sets up that lesson's practice; `?review=` starts the review. */
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WithDictionary } from '@/components/dictionary/WithDictionary';
import { Screen } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { FACTORS } from '@/hamburg/points';
import { useDictionary } from '@/hooks/use-dictionary';
import { lessonNamed, PRACTICE } from './course';
import { wordingOf } from './question';
import type { Quiz, Setup } from './quiz';
import { QuizSession } from './QuizSession';
import { QuizSetup } from './QuizSetup';
import { useRevisions } from './use-revisions';

const FIRST_SETUP: Setup = { mode: 'planetToDef', pointSet: [...FACTORS], levels: ['beginner'], count: 10 };
const LONGEST_REVIEW = 20;

export function QuizScreen(): ReactNode {
    const { t } = useTranslation();
    const { now } = useServices();
    const { dictionary } = useDictionary();
    const { due } = useRevisions();
    const { lesson, review } = useLocalSearchParams<{ lesson?: string; review?: string }>();
    const lessonKey = lessonNamed(lesson);
    const [setup, setSetup] = useState({ ...FIRST_SETUP, ...(lessonKey && PRACTICE[lessonKey]) });
    const [quiz, setQuiz] = useState<Quiz | undefined>(() =>
        review && due.length > 0 ? { items: due.slice(0, LONGEST_REVIEW), seed: now() } : undefined,
    );

    if (!quiz) return <QuizSetup setup={setup} onChange={setSetup} onStart={setQuiz} />;
    if (!dictionary)
        return (
            <Screen title={t('quiz.title')}>
                <WithDictionary>{() => null}</WithDictionary>
            </Screen>
        );
    return (
        <QuizSession
            key={quiz.seed}
            quiz={quiz}
            wording={wordingOf(t, dictionary)}
            onRetry={(items) => setQuiz({ items, pointSet: quiz.pointSet, seed: quiz.seed + quiz.items.length })}
            onNewQuiz={() => setQuiz(undefined)}
        />
    );
}
