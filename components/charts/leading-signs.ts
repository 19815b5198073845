/** The signs by which a chart is known at a glance. */
import { signOf, type Sign } from '@/hamburg/degrees';
import { isAngle, trackOf } from '@/hamburg/tracks';
import { jdUtOf, type Chart } from '@/records/chart';

const LEADING_POINTS = ['sun', 'moon', 'ascendant'] as const;
type LeadingPoint = (typeof LEADING_POINTS)[number];

function signIn(chart: Chart, key: LeadingPoint): Sign | undefined {
    if (chart.kind === 'group') return undefined;
    if (chart.kind === 'custom') {
        const lonDeg = chart.customPositions?.[key];
        return lonDeg === undefined ? undefined : signOf(lonDeg);
    }
    const track = trackOf(key, chart);
    const jdUt = jdUtOf(chart);
    if (!chart.timeUnknown) return signOf(track(jdUt));
    const [first, last] = [-0.5, 0.5].map((days) => signOf(track(jdUt + days)));
    return first === last && !isAngle(key) ? first : undefined;
}

/** Without a time, a point that changed sign on that day is left out. */
export function leadingSigns(chart: Chart): { key: LeadingPoint; sign: Sign }[] {
    return LEADING_POINTS.flatMap((key) => {
        const sign = signIn(chart, key);
        return sign ? [{ key, sign }] : [];
    });
}
