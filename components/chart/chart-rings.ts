/** The rings that a chart puts on the dial: its own, or for an overlay one for each member shown. */
import type { DialRing } from '@/components/dial/dial-model';
import { NATAL_RING, onRing, type PointKey } from '@/hamburg/points';
import type { Chart } from '@/records/chart';
import type { Palette } from '@/theme';
import type { ChartHoroscope, Member } from './use-horoscope';

export const MOST_RINGS = 3;

/** The members of an overlay that were asked for, or else the first ones. */
export function shownMembers(members: Member[], askedIds: readonly string[] = []): Member[] {
    const asked = members.filter(({ chart }) => askedIds.includes(chart.id));
    return (asked.length > 0 ? asked : members).slice(0, MOST_RINGS);
}

interface RingChoices {
    enabledPoints: readonly PointKey[];
    palette: Palette;
    memberIds?: readonly string[];
}

/** An overlay's innermost member lends its houses, and the terms of a formula that name no ring. */
export function chartRings(
    chart: Chart,
    horoscope: ChartHoroscope,
    { enabledPoints, palette, memberIds }: RingChoices,
): { horoscope: ChartHoroscope; rings: DialRing[] } {
    if (chart.groupMode !== 'overlay') {
        return {
            horoscope,
            rings: [{ id: NATAL_RING, points: onRing(horoscope.positions, NATAL_RING, enabledPoints) }],
        };
    }
    const shown = shownMembers(horoscope.members, memberIds);
    const rings: DialRing[] = [];
    for (const member of shown) {
        const place = horoscope.members.indexOf(member);
        const id = rings.length === 0 ? NATAL_RING : member.chart.id;
        // Twelve members share five colours, so one whose own is already on the dial takes a free one.
        const colors = [palette.series[place % palette.series.length], ...palette.series];
        const color = colors.find((candidate) => rings.every((ring) => ring.color !== candidate));
        rings.push({
            id,
            label: member.chart.name,
            mark: `${place + 1}`,
            color,
            points: onRing(member.horoscope.positions, id, enabledPoints),
        });
    }
    return { horoscope: { ...horoscope, ...shown[0].horoscope, cuspsDeg: shown[0].horoscope.cuspsDeg }, rings };
}
