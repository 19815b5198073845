/** `/editor` makes a chart; with `id` it changes one, and with `copyOf` it starts a custom chart from one. */
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChartView } from '@/components/chart/use-chart-view';
import { useHoroscope } from '@/components/chart/use-horoscope';
import { copyName } from '@/components/charts/copy-name';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { useStored } from '@/contexts/stores';
import { FACTORS } from '@/hamburg/points';
import type { Chart } from '@/records/chart';
import { ChartForm } from './ChartForm';
import { editHref } from './editor-links';

export function EditorScreen(): ReactNode {
    const { id, copyOf } = useLocalSearchParams<{ id?: string; copyOf?: string }>();
    const chart = useStored(({ charts }) => charts.get(id ?? copyOf ?? ''));
    if (!id && !copyOf) return <ChartForm />;
    if (!chart) return <DeadEnd reason="chartGone" homeward />;
    if (id && chart.kind === 'group') return <Redirect href={editHref(chart)} />;
    return id ? <ChartForm key={id} stored={chart} /> : <CustomCopy key={copyOf} original={chart} />;
}

function CustomCopy({ original }: { original: Chart }): ReactNode {
    const { t } = useTranslation();
    const { view } = useChartView(original.id);
    const { positions } = useHoroscope(original, view);
    const copied = [...FACTORS, ...view.enabledPoints].map((key) => [key, positions[key]?.lonDeg]);
    return (
        <ChartForm
            template={{
                ...original,
                name: copyName(t, original.name),
                kind: 'custom',
                customPositions: original.customPositions ?? Object.fromEntries(copied),
                parentChartId: undefined,
                memberIds: [],
                groupMode: undefined,
            }}
        />
    );
}
