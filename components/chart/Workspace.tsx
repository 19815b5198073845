import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type FlatList } from 'react-native';
import type { DialRing } from '@/components/dial/dial-model';
import type { Chart } from '@/records/chart';
import { dialSize, size } from '@/theme';
import { indexRings } from './chart-rings';
import { patternText } from './pattern-text';
import type { ChartHoroscope } from './use-horoscope';
import { useSelectionState } from './use-selection-state';
import { SelectionContext, WorkspaceContext, type ViewControl } from './workspace-context';
import { WorkspaceLayout, type WorkspaceParts } from './WorkspaceLayout';

interface WorkspaceProps extends WorkspaceParts {
    chart: Chart;
    horoscope: ChartHoroscope;
    /** With more than one, the lists keep to what joins different rings. */
    rings: readonly DialRing[];
    control: ViewControl;
}

/** The dial and its sub-tabs, for any chart and any rings. */
export function Workspace({ chart, horoscope, rings, control, ...parts }: WorkspaceProps): ReactNode {
    const { t } = useTranslation();
    const { dial, orbDeg, crossArms } = control.view;
    const { width, height } = useWindowDimensions();
    const wide = width >= (width > height ? dialSize.largest : size.wide);
    const scroller = useRef<FlatList<string>>(null);
    const points = rings.flatMap((ring) => ring.points);
    const index = indexRings(rings, { dial, orbDeg, crossArms });
    const text = patternText(t, rings);
    const selection = useSelectionState(index, control.pointer, chart.updatedAt);
    const showDial = (): void => scroller.current?.scrollToOffset({ offset: 0 });
    const showPanel = (): void => scroller.current?.scrollToIndex({ index: 0 });
    return (
        <WorkspaceContext
            value={{
                ...control,
                chart,
                horoscope,
                rings,
                points,
                index,
                text,
                showPanel,
                showDial: wide ? undefined : showDial,
            }}
        >
            <SelectionContext value={selection}>
                <WorkspaceLayout {...parts} wide={wide} scroller={scroller} />
            </SelectionContext>
        </WorkspaceContext>
    );
}
