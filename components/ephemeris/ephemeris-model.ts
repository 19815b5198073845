/** The rows and cells of an ephemeris. A row's positions are computed only when it is drawn or copied. */
import { addDays, addMonths } from '@/astronomy/calendar';
import { jdTtFromUt } from '@/astronomy/time';
import { isRetrograde } from '@/components/chart/point-facts';
import { formatWithin, signOf, type Sign } from '@/hamburg/degrees';
import type { Dial } from '@/hamburg/dials';
import { isSmallBody, type PointKey, type Position } from '@/hamburg/points';
import type { Span } from '@/hamburg/scan';
import type { Orbits } from '@/hamburg/small-bodies';
import { positionAt, type CastOptions } from '@/hamburg/tracks';
import type { Place } from '@/records/place';
import { jdUtAt } from '@/records/zones';

export const ROW_COUNTS = { min: 1, max: 366 };

export const STEPS = ['day', 'week', 'month'] as const;
export type Step = (typeof STEPS)[number];

const STEP_DAYS = { day: 1, week: 7 };

/** Degrees within a sign, or on a dial. */
export type Scale = 'signs' | Dial;

export interface Columns {
    points: readonly PointKey[];
    scale: Scale;
    /** It gives the angles, and the clock on which the rows are read. */
    place: Place;
    options?: CastOptions;
    orbits: Orbits;
}

export interface Cell {
    degrees: string;
    /** Absent on a dial. */
    sign?: Sign;
    retrograde: boolean;
}

/** Each is counted from the start, so that the 31st comes back after a shorter month. */
export function rowClocks(start: string, step: Step, count: number): string[] {
    return Array.from({ length: count }, (_, row) =>
        step === 'month' ? addMonths(start, row) : addDays(start, row * STEP_DAYS[step]),
    );
}

export function spanOfRows(clocks: readonly string[], place: Place): Span | undefined {
    if (clocks.length === 0) return undefined;
    return { fromJdUt: jdUtAt(place, clocks[0]), toJdUt: jdUtAt(place, clocks[clocks.length - 1]) };
}

function cellOf(position: Position, scale: Scale): Cell {
    const inSigns = scale === 'signs';
    return {
        degrees: formatWithin(position.lonDeg, inSigns ? 30 : scale),
        sign: inSigns ? signOf(position.lonDeg) : undefined,
        retrograde: isRetrograde(position),
    };
}

/** A small body without an orbit has no cell. */
export function rowCells(clock: string, { points, scale, place, options, orbits }: Columns): (Cell | undefined)[] {
    const jdUt = jdUtAt(place, clock);
    return points.map((key) => {
        const position = isSmallBody(key)
            ? orbits[key]?.motionAt(jdTtFromUt(jdUt))
            : positionAt(key, jdUt, place, options);
        return position && cellOf(position, scale);
    });
}
