/** The chart that a tool was given, if any, with its positions as its own screen shows them. */
import { J2000_JD } from '@/astronomy/calendar';
import { useSettings } from '@/contexts/settings';
import { useStored } from '@/contexts/stores';
import type { PointKey, Positions } from '@/hamburg/points';
import { hasOwnPoints, type Chart } from '@/records/chart';
import { momentChart } from '@/records/moment-chart';
import { useHoroscope } from './use-horoscope';

export interface SavedChart {
    /** Absent when there is no such chart, or it has no points of its own. */
    chart?: Chart;
    positions: Positions;
    orbDeg: number;
    /** A small body is still on its way. */
    pending: boolean;
}

const BLANK_CHART: Chart = { ...momentChart('', J2000_JD, { lat: 0, lon: 0, utcOffsetMinutes: 0 }), kind: 'custom' };

/** Of the small bodies, only those among `points` are computed. */
export function useSavedChart(chartId = '', points: readonly PointKey[] = []): SavedChart {
    const stored = useStored(({ charts }) => charts.get(chartId));
    const own = useStored(({ chartSettings }) => chartSettings.get(chartId));
    const { defaultOrb, defaultDial } = useSettings();
    const chart = stored && hasOwnPoints(stored) ? stored : undefined;
    const view = { dial: defaultDial, orbDeg: defaultOrb, crossArms: false, ...own, enabledPoints: [...points] };
    const { positions, smallBodies } = useHoroscope(chart ?? BLANK_CHART, view);
    return { chart, positions, orbDeg: view.orbDeg, pending: smallBodies.pending };
}
