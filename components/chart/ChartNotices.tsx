import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTES_PER_DAY } from '@/astronomy/calendar';
import { Notice, Text } from '@/components/ui';
import { formatOrb } from '@/hamburg/degrees';
import { chartCautions } from './chart-cautions';
import { OrbitNotices } from './OrbitNotices';
import { useWorkspace } from './workspace-context';

/** What limits the reading of this chart on this dial. */
export function ChartNotices(): ReactNode {
    const { t } = useTranslation();
    const { chart, horoscope, view } = useWorkspace();
    const minuteDeg = (horoscope.positions.midheaven?.speedDegPerDay ?? 0) / MINUTES_PER_DAY;
    return (
        <>
            {view.dial < 22.5 && minuteDeg > 0 && (
                <Text variant="caption" tone="quiet">
                    {t('dial.minuteOfMc', {
                        arc: formatOrb(minuteDeg),
                        percent: Math.round((100 * minuteDeg) / view.dial),
                    })}
                </Text>
            )}
            <OrbitNotices smallBodies={horoscope.smallBodies} />
            {chartCautions(t, chart, horoscope).map((text) => (
                <Notice key={text} text={text} />
            ))}
        </>
    );
}
