/** The range of the list of dates: typed, or a usual one from the date on the dial. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFields, useDateRange } from '@/components/form/DateRangeFields';
import { Chip, ChipRow, Dialog } from '@/components/ui';
import { HIT_YEARS } from '@/hamburg/hits';
import type { Chart } from '@/records/chart';
import { monthsFrom, type DateRange } from '@/records/date-range';
import { useForecast } from './use-forecast-state';

const MONTHS = { month: 1, year: 12, fiveYears: 60, tenYears: 120, life: 12 * HIT_YEARS.directed };
const USUAL = { directed: ['year', 'tenYears', 'life'], transit: ['month', 'year', 'fiveYears'] } as const;

interface RangeDialogProps {
    chart: Chart;
    onChoose: (range: DateRange) => void;
    onClose: () => void;
}

export function RangeDialog({ chart, onChoose, onClose }: RangeDialogProps): ReactNode {
    const { t } = useTranslation();
    const { moment, query } = useForecast();
    const range = useDateRange(query.ranges[query.ring], HIT_YEARS[query.ring]);
    const choose = (chosen?: DateRange): void => {
        if (!chosen) return;
        onChoose(chosen);
        onClose();
    };
    return (
        <Dialog
            title={t('forecast.range.title')}
            confirmLabel={t('common.apply')}
            onConfirm={() => choose(range.check())}
            onCancel={onClose}
        >
            <DateRangeFields range={range} />
            <ChipRow label={t('forecast.range.usual')} bare>
                {USUAL[query.ring].map((name) => (
                    <Chip
                        key={name}
                        role="button"
                        label={t(`forecast.range.${name}`)}
                        onPress={() =>
                            choose(
                                monthsFrom((name === 'life' ? chart : moment).datetimeLocal.slice(0, 10), MONTHS[name]),
                            )
                        }
                    />
                ))}
            </ChipRow>
        </Dialog>
    );
}
