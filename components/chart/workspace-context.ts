/** What the dial, its readout and the sub-tabs share. */
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { DialRing } from '@/components/dial/dial-model';
import type { Pointer } from '@/components/dial/pointer';
import { requiredContext } from '@/contexts/required';
import type { DialIndex } from '@/hamburg/dial-index';
import type { Pattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import type { Chart, ChartSettings } from '@/records/chart';
import type { PatternText } from './pattern-text';
import type { ChartHoroscope } from './use-horoscope';

/** How a chart is being looked at. */
export type ChartView = Omit<ChartSettings, 'chartId' | 'pointerDeg' | 'updatedAt'>;

export interface ViewControl {
    view: ChartView;
    changeView: (changes: Partial<ChartView>) => void;
    pointer: Pointer;
}

export interface WorkspaceValue extends ViewControl {
    chart: Chart;
    horoscope: ChartHoroscope;
    rings: readonly DialRing[];
    /** Every drawn point, ring by ring. */
    points: DialPoint[];
    index: DialIndex;
    text: PatternText;
    /** Scrolls back up to the dial; absent when the dial stands beside the sub-tabs. */
    showDial?: () => void;
    /** Scrolls the sub-tabs to the top of the screen. */
    showPanel: () => void;
}

/** The one selection of dial, chips and rows. */
export interface Selection {
    selected?: Pattern;
    /** The point that trees and lists start from: the last that was selected or reached by the pointer. */
    focus?: DialPoint;
    /** Turns the pointer to a pattern and draws it; with none, clears the selection. */
    select: (pattern?: Pattern) => void;
}

/** A sub-tab. Its key is its part of the address. */
export interface Panel {
    key: string;
    labelKey: ParseKeys;
    Component: ComponentType;
}

export const [WorkspaceContext, useWorkspace] = requiredContext<WorkspaceValue>('workspace');
export const [SelectionContext, useSelection] = requiredContext<Selection>('selection');
