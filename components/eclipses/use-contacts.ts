import { useSavedChart } from '@/components/chart/use-saved-chart';
import { contactFinder, type Contact } from '@/hamburg/moon-events';

/** Finds the contacts to a saved chart, within that chart's orb. Absent when there is no such chart. */
export function useContacts(chartId?: string): ((lonDeg: number) => Contact[]) | undefined {
    const { chart, positions, orbDeg } = useSavedChart(chartId);
    return chart && contactFinder(positions, orbDeg);
}
