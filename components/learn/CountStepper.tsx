import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, Column, IconButton, Inline, Text } from '@/components/ui';
import { LIMITS } from '@/records/limits';

const { min, max } = LIMITS.quizQuestions;
const ROUND_COUNTS = [min, 10, 20, 30, 40, max].map((value) => ({ value, label: String(value) }));

/** The number of questions: a round one at a tap, any other by steps. */
export function CountStepper({ count, onChange }: { count: number; onChange: (count: number) => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <Column gap="none">
            <Inline gap="xs">
                <Text variant="label" tone="reading" fill>
                    {t('quiz.setup.count')}
                </Text>
                <IconButton
                    icon="minus"
                    label={t('quiz.setup.fewer')}
                    disabled={count <= min}
                    onPress={() => onChange(count - 1)}
                />
                <Text aria-live="polite" variant="name" tone="gold">
                    {count}
                </Text>
                <IconButton
                    icon="plus"
                    label={t('quiz.setup.more')}
                    disabled={count >= max}
                    onPress={() => onChange(count + 1)}
                />
            </Inline>
            <Choice bare label={t('quiz.setup.count')} options={ROUND_COUNTS} value={count} onChange={onChange} />
        </Column>
    );
}
