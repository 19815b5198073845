/** Secondary progressions: the sky as many days after birth as the person is years old. */
import { wrapDeg } from '@/astronomy/angles';
import { ascendantDeg, orientationOfMidheaven, vertexDeg } from '@/astronomy/chart-angles';
import { trueObliquityDeg } from '@/astronomy/earth-orientation';
import { jdTtFromUt } from '@/astronomy/time';
import { castPositions, type MomentAndPlace } from './cast';
import { mapPositions } from './horoscope';
import type { Positions } from './points';
import { progressedJdUt, solarArcDeg, TROPICAL_YEAR_DAYS } from './solar-arc';
import { trackOf, type CastOptions } from './tracks';

/** Speeds are by day of life. The MC moves by the solar arc, and Ascendant and Vertex follow it at the birthplace. */
export function progressedPositions(birth: MomentAndPlace, atJdUt: number, options: CastOptions = {}): Positions {
    const jdUt = progressedJdUt(birth.jdUt, atJdUt);
    const withoutAngles = castPositions({ ...birth, jdUt, timeUnknown: true }, options);
    const bodies = mapPositions(withoutAngles, ({ lonDeg, speedDegPerDay = 0, uncertaintyDeg }) => ({
        lonDeg,
        speedDegPerDay: speedDegPerDay / TROPICAL_YEAR_DAYS,
        uncertaintyDeg: birth.timeUnknown ? uncertaintyDeg : undefined,
    }));
    if (birth.timeUnknown) return bodies;

    const midheavenDeg = wrapDeg(trackOf('midheaven', birth)(birth.jdUt) + solarArcDeg(birth.jdUt, atJdUt));
    const orientation = orientationOfMidheaven(midheavenDeg, trueObliquityDeg(jdTtFromUt(jdUt)));
    return {
        ...bodies,
        midheaven: { lonDeg: midheavenDeg },
        ascendant: { lonDeg: ascendantDeg(orientation, birth.lat) },
        vertex: { lonDeg: vertexDeg(orientation, birth.lat) },
    };
}
