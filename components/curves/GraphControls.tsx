/** What is plotted. The dates, the place and the chart fold away, to leave the screen to the graph. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointToggles } from '@/components/chart/PointToggles';
import { ChartPicker } from '@/components/charts/ChartPicker';
import { DialTrack } from '@/components/dial/DialTrack';
import { FoldedRange } from '@/components/form/FoldedRange';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Chip, ChipRow, Column, Sheet } from '@/components/ui';
import { hasOwnPoints } from '@/records/chart';
import type { GraphControl } from './use-graph';

export function GraphControls({ control: { choices, choose, range, chart } }: { control: GraphControl }): ReactNode {
    const { t } = useTranslation();
    const [choosing, setChoosing] = useState<'points' | 'natalPoints'>();
    return (
        <Column gap="sm">
            <FoldedRange label={t('curves.settings')} range={range}>
                <PlacePicker value={choices.place} onChange={(place) => choose({ place })} />
                <ChartPicker
                    label={t('curves.chart')}
                    offered={hasOwnPoints}
                    chosenId={chart?.id}
                    onChange={(chartId) => choose({ chartId })}
                    optional
                />
            </FoldedRange>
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
