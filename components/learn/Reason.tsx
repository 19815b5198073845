import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { isRight, type Reply } from './quiz';

/** Why the right answer is right, and what the wrong one that was chosen stands for. */
export function Reason({ reply }: { reply: Reply }): ReactNode {
    const { t } = useTranslation();
    const { question, chosen } = reply;
    return (
        <>
            {question.reason.map((line, place) => (
                <Text key={place} variant="small">
                    {line}
                </Text>
            ))}
            {!isRight(reply) && (
                <Text variant="small" tone="quiet">
                    {chosen.correction ?? t('quiz.chosen', { text: chosen.text })}
                </Text>
            )}
        </>
    );
}
