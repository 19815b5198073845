/** A chart from typed longitudes, with whichever houses they allow. */
import { distanceDeg, RAD_PER_DEG, wrapDeg } from '@/astronomy/angles';
import type { HouseSystem } from '@/astronomy/bodies';
import { ascendantDeg, orientationOfMidheaven } from '@/astronomy/chart-angles';
import { housesOf } from '@/astronomy/cusps';
import { trueObliquityDeg, type Orientation } from '@/astronomy/earth-orientation';
import { jdTtFromUt } from '@/astronomy/time';
import { oppositeOf, type Horoscope } from './horoscope';
import { hamburgCusps } from './houses';
import { POINTS, type PointKey, type Positions } from './points';

export type TypedLongitudes = Partial<Record<PointKey, number>>;

const SAME_ASCENDANT_DEG = 1e-6;

function typedPositions(lonsDeg: TypedLongitudes): Positions {
    const positions: Positions = {};
    for (const key of POINTS) {
        const lonDeg = key === 'vernalPoint' ? 0 : lonsDeg[key];
        if (lonDeg !== undefined) positions[key] = { lonDeg: wrapDeg(lonDeg) };
    }
    if (positions.node) positions.southNode = oppositeOf(positions.node);
    return positions;
}

/** Placidus or Koch cusps for the latitude at which this degree rises; absent when no latitude that they serve does. */
function quadrantCuspsDeg(wanted: HouseSystem, orientation: Orientation, risingDeg: number): number[] | undefined {
    const sidereal = orientation.siderealDeg * RAD_PER_DEG;
    const obliquity = orientation.obliquityDeg * RAD_PER_DEG;
    // The Ascendant's formula, solved for the latitude.
    const lean = -Math.cos(sidereal) / Math.tan(risingDeg * RAD_PER_DEG) - Math.sin(sidereal) * Math.cos(obliquity);
    const latDeg = Math.atan(lean / Math.sin(obliquity)) / RAD_PER_DEG;
    const { system, cuspsDeg } = housesOf(wanted, orientation, latDeg);
    const rises = distanceDeg(ascendantDeg(orientation, latDeg) - risingDeg) < SAME_ASCENDANT_DEG;
    return rises && system === wanted ? cuspsDeg : undefined;
}

/** The chart's date serves only for the obliquity, so that a copy keeps the cusps of its original. */
export function castCustom(lonsDeg: TypedLongitudes, houseSystem: HouseSystem, jdUt: number): Horoscope {
    const positions = typedPositions(lonsDeg);
    const { midheaven, ascendant } = positions;
    const orientation = midheaven && orientationOfMidheaven(midheaven.lonDeg, trueObliquityDeg(jdTtFromUt(jdUt)));
    const hamburgCuspsDeg = hamburgCusps(positions, orientation && housesOf('meridian', orientation, 0).cuspsDeg);
    const chart = { positions, hamburgCuspsDeg, fellBackToEqual: false };

    if (houseSystem === 'meridian') return { ...chart, cuspsDeg: hamburgCuspsDeg.meridian };
    if (houseSystem === 'equal' || !ascendant) return { ...chart, cuspsDeg: hamburgCuspsDeg.ascendant };
    const cuspsDeg = orientation && quadrantCuspsDeg(houseSystem, orientation, ascendant.lonDeg);
    return { ...chart, cuspsDeg: cuspsDeg ?? hamburgCuspsDeg.ascendant, fellBackToEqual: !cuspsDeg };
}
