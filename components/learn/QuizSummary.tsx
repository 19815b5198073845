import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Heading, List, Notice, ResultRow, Screen, Text } from '@/components/ui';
import { isRight, itemKeyOf, mistakesOf, type Item, type Reply } from './quiz';
import { Reason } from './Reason';
import { ScoreRing } from './ScoreRing';

const GOOD_SHARE = 0.7;

interface QuizSummaryProps {
    replies: readonly Reply[];
    onRetry: (items: Item[]) => void;
    onNewQuiz: () => void;
    /** Given when the result could not be stored. */
    onSaveAgain?: () => void;
}

export function QuizSummary({ replies, onRetry, onNewQuiz, onSaveAgain }: QuizSummaryProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const [unfolded, setUnfolded] = useState<Reply>();
    const mistakes = mistakesOf(replies);
    const [score, total] = [replies.filter(isRight).length, replies.length];
    const grade = score === total ? 'perfect' : score >= total * GOOD_SHARE ? 'good' : 'early';
    const header = (
        <>
            <Column centred gap="sm">
                <ScoreRing large label={t('quiz.score', { score, total })} score={score} total={total} />
                <Text role="heading" aria-level={2} variant="title" centred>
                    {t(`quiz.summary.${grade}`)}
                </Text>
                <Text tone="reading" centred>
                    {t('quiz.summary.toReview', { count: mistakes.length })}
                </Text>
            </Column>
            {onSaveAgain && (
                <Notice kind="error" text={t('quiz.summary.unsaved')}>
                    <Button kind="third" label={t('common.retry')} onPress={onSaveAgain} />
                </Notice>
            )}
            <Column gap="sm">
                {mistakes.length > 0 && (
                    <Button
                        icon="rotate-ccw"
                        label={t('quiz.summary.retry')}
                        onPress={() => onRetry(mistakes.map(({ question }) => question.item))}
                    />
                )}
                <Button kind={mistakes.length > 0 ? 'second' : 'main'} label={t('quiz.new')} onPress={onNewQuiz} />
                <Button kind="second" label={t('learn.back')} onPress={() => router.dismissTo('/learn')} />
            </Column>
            {mistakes.length > 0 && <Heading>{t('quiz.summary.mistakes')}</Heading>}
        </>
    );
    return (
        <Screen title={t('quiz.summary.title')} help={t('quiz.help', { returnObjects: true })} scroll={false}>
            <List
                page="data"
                header={header}
                data={mistakes}
                keyExtractor={({ question }) => itemKeyOf(question.item)}
                renderItem={({ item: reply }) => (
                    <ResultRow
                        glyphs={reply.question.glyphs}
                        icon={reply.question.glyphs.length === 0 ? 'home' : undefined}
                        title={reply.question.title}
                        detail={reply === unfolded ? undefined : t('quiz.summary.why')}
                        unfolded={reply === unfolded}
                        onPress={() => setUnfolded(reply === unfolded ? undefined : reply)}
                    >
                        {!!reply.question.cue.text && (
                            <Text variant="small" tone="reading">
                                {reply.question.cue.text}
                            </Text>
                        )}
                        <Reason reply={reply} />
                    </ResultRow>
                )}
            />
        </Screen>
    );
}
