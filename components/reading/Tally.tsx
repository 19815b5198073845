import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { countText, numberText } from '@/i18n/format';

interface TallyProps {
    found: number;
    expected: number;
    wording?: 'reading.chance' | 'reading.midpoints.chance' | 'reading.sensitive.chance';
    centred?: boolean;
}

/** How many matches a list holds, beside what points scattered at random would give. */
export function Tally({ found, expected, wording = 'reading.chance', centred }: TallyProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Text variant="caption" tone="quiet" centred={centred}>
            {t(wording, {
                found: countText(t, found),
                expected: expected < 10 ? numberText(t, expected, 1) : countText(t, Math.round(expected)),
            })}
        </Text>
    );
}
