/** What the addresses of charts are made of. Jest reads this too, so it imports nothing of Playwright. */
import { jdUtFromClock } from '@/astronomy/calendar';
import { momentChart } from '@/records/moment-chart';
import FULL_BACKUP from '@/test/fixtures/format-1.json';

/** Alpha, Bêta (time unknown), Pair (an overlay), Return, Typed or Opening (an event). */
export const chartIdOf = (name) => FULL_BACKUP.records.charts.find((chart) => chart.name === name).id;

/** The address of an unsaved chart; by default 1990-06-15 14:30, UTC+2, at 48.85 N 2.35 E. */
export function momentAddress(panel = 'positions', utc = '1990-06-15T12:30:00') {
    const chart = momentChart('Sample', jdUtFromClock(utc), {
        name: 'Paris, France',
        lat: 48.85,
        lon: 2.35,
        utcOffsetMinutes: 120,
    });
    return `/chart/${chart.id}/${panel}?moment=${encodeURIComponent(JSON.stringify(chart))}`;
}
