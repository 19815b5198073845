import { J2000_JD } from '@/astronomy/calendar';
import { useHoroscope } from '@/components/chart/use-horoscope';
import { useSettings } from '@/contexts/settings';
import { useStored } from '@/contexts/stores';
import { contactFinder, type Contact } from '@/hamburg/moon-events';
import { PERSONAL_POINTS } from '@/hamburg/points';
import { hasOwnPoints, type Chart } from '@/records/chart';
import { momentChart } from '@/records/moment-chart';

const BLANK_CHART: Chart = { ...momentChart('', J2000_JD, { lat: 0, lon: 0, utcOffsetMinutes: 0 }), kind: 'custom' };

/** Finds the contacts to a saved chart, within that chart's orb. Absent when there is no such chart. */
export function useContacts(chartId = ''): ((lonDeg: number) => Contact[]) | undefined {
    const stored = useStored(({ charts }) => charts.get(chartId));
    const chart = stored && hasOwnPoints(stored) ? stored : undefined;
    const { defaultOrb, defaultDial } = useSettings();
    const orbDeg = useStored(({ chartSettings }) => chartSettings.get(chartId))?.orbDeg ?? defaultOrb;
    const view = { dial: defaultDial, orbDeg, enabledPoints: [...PERSONAL_POINTS], crossArms: false };
    const { positions } = useHoroscope(chart ?? BLANK_CHART, view);
    return chart && contactFinder(positions, orbDeg);
}
