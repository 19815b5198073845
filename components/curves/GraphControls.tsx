/** What is plotted. The dates, the place and the chart fold away, to leave the screen to the graph. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointToggles } from '@/components/chart/PointToggles';
import { ChartPicker } from '@/components/charts/ChartPicker';
import { DialTrack } from '@/components/dial/DialTrack';
import { DateRangeFields } from '@/components/form/DateRangeFields';
import { FoldedRow } from '@/components/form/FoldedRow';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Card, Chip, ChipRow, Choice, Column, Sheet } from '@/components/ui';
import { dateText } from '@/i18n/format';
import { hasOwnPoints } from '@/records/chart';
import { monthsFrom } from '@/records/date-range';
import type { GraphControl } from './use-graph';

const LENGTHS_MONTHS = [1, 3, 12, 120] as const;

export function GraphControls({ control: { choices, choose, range, chart } }: { control: GraphControl }): ReactNode {
    const { t } = useTranslation();
    const [unfolded, setUnfolded] = useState(false);
    const [choosing, setChoosing] = useState<'points' | 'natalPoints'>();
    const { value } = range;
    const dates = value && [value.from, value.to].map((date) => dateText(t, date, 'shortMonth')).join(' – ');

    function setLength(months: number): void {
        const from = range.from.check();
        if (from) range.set(monthsFrom(from, months));
    }
    return (
        <Column gap="sm">
            <FoldedRow
                icon="calendar"
                label={t('curves.settings')}
                value={dates ?? t('curves.noRange')}
                unfolded={unfolded}
                onToggle={() => setUnfolded(!unfolded || !range.check())}
            >
                <Card>
                    <DateRangeFields range={range} />
                    <Choice
                        label={t('curves.length.label')}
                        options={LENGTHS_MONTHS.map((months) => ({
                            value: months,
                            label: t(`curves.length.${months}`),
                        }))}
                        value={LENGTHS_MONTHS.find((months) => value && monthsFrom(value.from, months).to === value.to)}
                        onChange={setLength}
                        bare
                        scroll
                    />
                    <PlacePicker value={choices.place} onChange={(place) => choose({ place })} />
                    <ChartPicker
                        label={t('curves.chart')}
                        offered={hasOwnPoints}
                        chosenId={chart?.id}
                        onChange={(chartId) => choose({ chartId })}
                        optional
                    />
                </Card>
            </FoldedRow>
            <ChipRow label={t('dial.points.title')} bare>
                {(chart ? (['points', 'natalPoints'] as const) : (['points'] as const)).map((set) => (
                    <Chip
                        key={set}
                        role="button"
                        label={`${t(`curves.${set}`)} · ${choices[set].length}`}
                        onPress={() => setChoosing(set)}
                    />
                ))}
            </ChipRow>
            <DialTrack value={choices.dial} onChange={(dial) => choose({ dial })} />
            {choosing && (
                <Sheet title={t(`curves.${choosing}`)} onClose={() => setChoosing(undefined)}>
                    <PointToggles chosen={choices[choosing]} onChange={(keys) => choose({ [choosing]: keys })} />
                </Sheet>
            )}
        </Column>
    );
}
