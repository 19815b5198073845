/** The rings that a chart puts on the dial: its own, or for an overlay one for each member shown. */
import type { DialPlan, DialRing } from '@/components/dial/dial-model';
import { indexDial, type DialIndex } from '@/hamburg/dial-index';
import { orbScale } from '@/hamburg/dials';
import type { Horoscope } from '@/hamburg/horoscope';
import { NATAL_RING, onRing, type PointKey } from '@/hamburg/points';
import type { Chart } from '@/records/chart';
import type { Palette } from '@/theme';
import type { ChartHoroscope, Member } from './use-horoscope';
import type { ChartView } from './workspace-context';

export const MOST_RINGS = 3;

/** A ring's name can stand four times in the title of one picture. */
const shortName = (name: string): string => name.replace(/^(.{17}).{2,}/su, '$1…');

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
            label: shortName(member.chart.name),
            mark: `${place + 1}`,
            color,
            points: onRing(member.horoscope.positions, id, enabledPoints),
        });
    }
    return { horoscope: { ...horoscope, ...shown[0].horoscope, cuspsDeg: shown[0].horoscope.cuspsDeg }, rings };
}

/** With more than one ring, the lists keep to what joins different rings. */
export function indexRings(
    rings: readonly DialRing[],
    { dial, orbDeg, crossArms }: Pick<ChartView, 'dial' | 'orbDeg' | 'crossArms'>,
): DialIndex {
    const points = rings.flatMap((ring) => ring.points);
    return indexDial(points, { dial, orbDeg: orbDeg * orbScale(dial), crossArms, acrossRings: rings.length > 1 });
}

/** The chart's own houses, unless the dial is turned to one of the school's systems. */
export function housesOnDial(
    horoscope: Horoscope,
    houseView: ChartView['houseView'],
): Pick<DialPlan, 'cuspsDeg' | 'turned'> {
    const turnedCuspsDeg = houseView && horoscope.hamburgCuspsDeg[houseView];
    return { cuspsDeg: turnedCuspsDeg ?? horoscope.cuspsDeg, turned: !!turnedCuspsDeg };
}
