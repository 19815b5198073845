/** Chooses the moving rings, and how the arc is applied. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, Divider, Sheet, SwitchRow, Text } from '@/components/ui';
import { MOVING_RINGS, withRing } from '@/hamburg/moving-rings';
import { ARC_FACTORS } from '@/hamburg/solar-arc';
import { isCastFromMoment, type Chart } from '@/records/chart';
import type { ForecastState } from './use-forecast-state';

const SIZE_NAMES = ['whole', 'half', 'double'] as const;

interface RingsSheetProps {
    chart: Chart;
    forecast: ForecastState;
    onClose: () => void;
}

export function RingsSheet({
    chart,
    forecast: { shownRings, arcFactor, change },
    onClose,
}: RingsSheetProps): ReactNode {
    const { t } = useTranslation();
    const directions = ARC_FACTORS.filter((factor) => Math.abs(factor) === Math.abs(arcFactor));
    const sizes = ARC_FACTORS.filter((factor) => Math.sign(factor) === Math.sign(arcFactor));
    return (
        <Sheet title={t('forecast.rings.title')} onClose={onClose}>
            {MOVING_RINGS.filter((ring) => ring !== 'progressed' || isCastFromMoment(chart)).map((ring) => (
                <SwitchRow
                    key={ring}
                    label={t(`forecast.rings.${ring}.name`)}
                    detail={t(`forecast.rings.${ring}.detail`)}
                    value={shownRings.includes(ring)}
                    onChange={(on) =>
                        change({
                            shownRings: on ? withRing(shownRings, ring) : shownRings.filter((other) => other !== ring),
                        })
                    }
                />
            ))}
            <Text variant="caption" tone="quiet">
                {t('forecast.rings.limit')}
            </Text>
            <Divider />
            <Choice
                label={t('forecast.arc.direction')}
                options={directions.map((value) => ({
                    value,
                    label: t(`forecast.arc.${value > 0 ? 'direct' : 'converse'}`),
                }))}
                value={arcFactor}
                onChange={(factor) => change({ arcFactor: factor })}
            />
            <Choice
                label={t('forecast.arc.size')}
                options={sizes.map((value, at) => ({ value, label: t(`forecast.arc.${SIZE_NAMES[at]}`) }))}
                value={arcFactor}
                onChange={(factor) => change({ arcFactor: factor })}
            />
        </Sheet>
    );
}
