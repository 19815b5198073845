/** The cusps of the four house systems. */
import { RAD_PER_DEG, wrapDeg } from './angles';
import type { HouseSystem } from './bodies';
import { ascendantDeg, midheavenDeg } from './chart-angles';
import type { Orientation } from './earth-orientation';
import { findRoot } from './roots';

/** Just short of the polar circles, where some degrees never rise and so have no time to be divided. */
const HIGH_LATITUDE_DEG = 66;
const CUSP_TOLERANCE_DEG = 1e-9;

interface Houses {
    /** The system that was used, which at a high latitude may not be the one asked for. */
    system: HouseSystem;
    /** Cusps 1 to 12. */
    cuspsDeg: number[];
}

/** A cusp, named by where it would be if all houses were equal: 0° is the MC, 30° cusp 11, 90° cusp 1, 150° cusp 3. */
type CuspRule = (orientation: Orientation, latDeg: number, offsetDeg: number) => number;

/** By how much the half day of the ecliptic's point at this right ascension exceeds 90°. */
function ascensionalDifferenceDeg(rightAscensionDeg: number, obliquityDeg: number, latDeg: number): number {
    const tanDeclination = Math.tan(obliquityDeg * RAD_PER_DEG) * Math.sin(rightAscensionDeg * RAD_PER_DEG);
    return Math.asin(tanDeclination * Math.tan(latDeg * RAD_PER_DEG)) / RAD_PER_DEG;
}

const CUSP_RULES: Record<HouseSystem, CuspRule> = {
    /** The point that has covered a third, or two, of its own half day or half night. */
    placidus({ siderealDeg, obliquityDeg }, latDeg, offsetDeg) {
        const share = 1 - Math.abs(offsetDeg - 90) / 90;
        const evenDeg = siderealDeg + offsetDeg;
        const missDeg = (deg: number) => deg - evenDeg - share * ascensionalDifferenceDeg(deg, obliquityDeg, latDeg);
        const rightAscensionDeg = findRoot(missDeg, evenDeg - 90, evenDeg + 90, CUSP_TOLERANCE_DEG);
        return midheavenDeg({ siderealDeg: rightAscensionDeg, obliquityDeg });
    },
    /** What rises a third, or two, of the MC's half day earlier or later. */
    koch({ siderealDeg, obliquityDeg }, latDeg, offsetDeg) {
        const halfDayDeg = 90 + ascensionalDifferenceDeg(siderealDeg, obliquityDeg, latDeg);
        return ascendantDeg({ siderealDeg: siderealDeg + (halfDayDeg * (offsetDeg - 90)) / 90, obliquityDeg }, latDeg);
    },
    equal(orientation, latDeg, offsetDeg) {
        return wrapDeg(ascendantDeg(orientation, latDeg) + (offsetDeg - 90));
    },
    meridian({ siderealDeg, obliquityDeg }, _latDeg, offsetDeg) {
        return midheavenDeg({ siderealDeg: siderealDeg + offsetDeg, obliquityDeg });
    },
};

const dividesQuadrants = (system: HouseSystem): boolean => system === 'placidus' || system === 'koch';

/** At 66° of latitude and beyond, Equal houses replace Placidus and Koch. */
function houseSystemAt(wanted: HouseSystem, latDeg: number): HouseSystem {
    return dividesQuadrants(wanted) && Math.abs(latDeg) >= HIGH_LATITUDE_DEG ? 'equal' : wanted;
}

export function housesOf(wanted: HouseSystem, orientation: Orientation, latDeg: number): Houses {
    const system = houseSystemAt(wanted, latDeg);
    const tenToThree = [0, 30, 60, 90, 120, 150].map((offsetDeg) => CUSP_RULES[system](orientation, latDeg, offsetDeg));
    if (dividesQuadrants(system)) {
        // The very same numbers as the angles, lest rounding put the Ascendant in house 12 or the MC in house 9.
        tenToThree[0] = midheavenDeg(orientation);
        tenToThree[3] = ascendantDeg(orientation, latDeg);
    }
    const fourToNine = tenToThree.map((cuspDeg) => wrapDeg(cuspDeg + 180));
    return { system, cuspsDeg: [...tenToThree.slice(3), ...fourToNine, ...tenToThree.slice(0, 3)] };
}
