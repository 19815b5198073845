/** Computes a stored chart that is no group. */
import type { HouseSystem } from '@/astronomy/bodies';
import { castChart } from '@/hamburg/cast';
import { castCustom } from '@/hamburg/custom';
import type { Horoscope } from '@/hamburg/horoscope';
import { smallBodyPositions, type Orbits } from '@/hamburg/small-bodies';
import type { CastOptions } from '@/hamburg/tracks';
import { jdUtOf, type Chart } from './chart';

interface Casting extends Omit<CastOptions, 'asOfJdUt'> {
    houseSystem: HouseSystem;
    /** The advanced angles are carried to the chart's own time of day on this date. */
    asOfDate: string;
    orbits: Orbits;
}

export function castRecord(chart: Chart, { houseSystem, asOfDate, orbits, ...options }: Casting): Horoscope {
    const jdUt = jdUtOf(chart);
    if (chart.kind === 'custom') return castCustom(chart.customPositions ?? {}, houseSystem, jdUt);
    const asOfJdUt = jdUtOf({ ...chart, datetimeLocal: asOfDate + chart.datetimeLocal.slice(10) });
    const horoscope = castChart({ ...chart, jdUt }, houseSystem, { ...options, asOfJdUt });
    return { ...horoscope, positions: { ...horoscope.positions, ...smallBodyPositions(orbits, jdUt) } };
}
