/** One quiz, from its first question to its summary. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { Button, Column, ProgressBar, Screen, Text } from '@/components/ui';
import { AnswerButton } from './AnswerButton';
import { ExercisePage } from './ExercisePage';
import { tapLightly } from './haptic';
import type { Answer, Wording } from './question';
import { QuestionCue } from './QuestionCue';
import { isRight, questionAt, type Item, type Question, type Quiz, type Reply } from './quiz';
import { QuizSummary } from './QuizSummary';
import { Reason } from './Reason';
import { useSaveResult } from './use-save-result';

interface QuizSessionProps {
    quiz: Quiz;
    wording: Wording;
    onRetry: (items: Item[]) => void;
    onNewQuiz: () => void;
}

export function QuizSession({ quiz, wording, ...next }: QuizSessionProps): ReactNode {
    const { t } = useTranslation();
    const saveResult = useSaveResult();
    const [place, setPlace] = useState(0);
    const [replies, setReplies] = useState<Reply[]>([]);
    const [unsaved, setUnsaved] = useState(false);
    const total = quiz.items.length;
    const guard = useDiscardGuard(unsaved || (replies.length > 0 && replies.length < total), 'quiz.leave');

    const save = async (all: Reply[]): Promise<void> => {
        setUnsaved(false);
        if (!(await saveResult(quiz, all))) setUnsaved(true);
    };
    if (place === total)
        return (
            <>
                <QuizSummary {...next} replies={replies} onSaveAgain={unsaved ? () => save(replies) : undefined} />
                {guard.question}
            </>
        );

    const reply = replies.at(place);
    const question = reply?.question ?? questionAt(quiz, place, wording);
    const choose = (chosen: Answer): void => {
        if (reply) return;
        const all = [...replies, { question, chosen }];
        tapLightly();
        setReplies(all);
        if (all.length === total) void save(all);
    };
    return (
        <Screen
            title={t('quiz.counter', { number: place + 1, total })}
            subtitle={`${t(`quiz.mode.${question.item.mode}`)} · ${t(`quiz.level.${question.item.level}`)}`}
            help={t('quiz.help', { returnObjects: true })}
            footer={
                <Button
                    label={t(place + 1 < total ? 'quiz.next' : 'quiz.finish')}
                    disabled={!reply}
                    onPress={() => setPlace(replies.length)}
                />
            }
            scroll={false}
            plain
        >
            <ExercisePage
                key={place}
                verdict={
                    reply && {
                        right: isRight(reply),
                        title: t(isRight(reply) ? 'quiz.right' : 'quiz.wrong'),
                        explanation: <Reason reply={reply} />,
                    }
                }
            >
                <ProgressBar label={t('quiz.answered')} fraction={replies.length / total} />
                <QuestionBody question={question} chosen={reply?.chosen} onChoose={choose} />
            </ExercisePage>
            {guard.question}
        </Screen>
    );
}

interface QuestionBodyProps {
    question: Question;
    chosen?: Answer;
    onChoose: (answer: Answer) => void;
}

function QuestionBody({
    question: { instruction, cue, choices, right },
    chosen,
    onChoose,
}: QuestionBodyProps): ReactNode {
    return (
        <>
            <Text role="heading" aria-level={2} variant="strong" tone="reading" centred>
                {instruction}
            </Text>
            <QuestionCue cue={cue} answered={!!chosen} />
            <Column role="radiogroup" aria-label={instruction} gap="sm">
                {choices.map((answer) => (
                    <AnswerButton
                        key={answer.key}
                        answer={answer}
                        chosen={answer === chosen}
                        mark={chosen && answer === right ? 'right' : answer === chosen ? 'wrong' : undefined}
                        onPress={() => onChoose(answer)}
                    />
                ))}
            </Column>
        </>
    );
}
