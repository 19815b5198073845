/** Casts the chart of a moment and a place. */
import { distanceDeg } from '@/astronomy/angles';
import type { Coordinates, HouseSystem } from '@/astronomy/bodies';
import { housesOf } from '@/astronomy/cusps';
import { orientationAt } from '@/astronomy/earth-orientation';
import { NO_HOUSES, type Horoscope } from './horoscope';
import { hamburgCusps } from './houses';
import { isSmallBody, POINTS, type Positions } from './points';
import { isAngle, positionAt, trackOf, type CastOptions } from './tracks';

export interface MomentAndPlace extends Coordinates {
    /** 12:00 on the local clock when the time is unknown. */
    jdUt: number;
    timeUnknown?: boolean;
}

/** How far the Moon gets from its noon place by either midnight. */
function moonRangeDeg(moment: MomentAndPlace): number {
    const moonAt = trackOf('moon', moment);
    return Math.max(...[-0.5, 0.5].map((days) => distanceDeg(moonAt(moment.jdUt + days) - moonAt(moment.jdUt))));
}

/** Every point but the small bodies. Without a time there are no angles, and the Moon has a range. */
export function castPositions(moment: MomentAndPlace, options: CastOptions = {}): Positions {
    const positions: Positions = {};
    for (const key of POINTS) {
        if (isSmallBody(key) || (moment.timeUnknown && isAngle(key))) continue;
        positions[key] = positionAt(key, moment.jdUt, moment, options);
    }
    if (moment.timeUnknown && positions.moon) positions.moon.uncertaintyDeg = moonRangeDeg(moment);
    return positions;
}

export function castChart(moment: MomentAndPlace, houseSystem: HouseSystem, options: CastOptions = {}): Horoscope {
    const positions = castPositions(moment, options);
    if (moment.timeUnknown) return { positions, ...NO_HOUSES };
    const orientation = orientationAt(moment.jdUt, moment.lon);
    const { system, cuspsDeg } = housesOf(houseSystem, orientation, moment.lat);
    const hamburgCuspsDeg = hamburgCusps(positions, housesOf('meridian', orientation, moment.lat).cuspsDeg);
    return { positions, cuspsDeg, fellBackToEqual: system !== houseSystem, hamburgCuspsDeg };
}
