import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph, Inline, Text } from '@/components/ui';
import { POINT_TEXTS } from '@/content/points';
import type { PointKey } from '@/hamburg/points';
import { useLanguage } from '@/hooks/use-language';
import { pointName } from '@/i18n/format';

/** What a point brings to the formula that it occupies. */
export function Contribution({ point }: { point: PointKey }): ReactNode {
    const { t } = useTranslation();
    const { brings } = POINT_TEXTS[useLanguage()][point];
    return (
        <Inline top>
            <Glyph name={point} />
            <Text variant="small" tone="reading" fill>
                {t('dictionary.brings', { point: pointName(t, point), brings })}
            </Text>
        </Inline>
    );
}
