/** How the Earth is tilted and turned: nutation, obliquity and sidereal time. */
import { ARCSEC_PER_DEG, RAD_PER_DEG, wrapDeg } from './angles';
import { centuriesSinceJ2000, J2000_JD } from './calendar';
import { polynomial } from './polynomial';
import { lazySeries } from './series';
import { jdTtFromUt } from './time';

/** From the IAU 2006 precession, by Julian century. */
const MEAN_OBLIQUITY_ARCSEC = [84381.406, -46.836769, -0.0001831, 0.0020034, -5.76e-7];
const PRECESSION_IN_RIGHT_ASCENSION_ARCSEC = [0.014506, 4612.156534, 1.3915817, -4.4e-7, -2.9956e-5];

/** The IAU 2000 Earth rotation angle in turns, and what it gains each day on one turn. */
const ROTATION_AT_J2000 = 0.779057273264;
const ROTATION_GAIN_PER_DAY = 0.00273781191135448;

const nutationInLongitude = lazySeries(() => require('@/assets/ephemeris/nutation-longitude.json'));
const nutationInObliquity = lazySeries(() => require('@/assets/ephemeris/nutation-obliquity.json'));

/** Every point of a chart asks for the same instant in turn. */
function rememberingLast(valueAt: (jdTt: number) => number): (jdTt: number) => number {
    const last = { jdTt: NaN, value: NaN };
    return (jdTt) => {
        if (jdTt !== last.jdTt) {
            last.value = valueAt(jdTt);
            last.jdTt = jdTt;
        }
        return last.value;
    };
}

/** What takes a longitude from the mean equinox of date to the true one. */
export const nutationDeg = rememberingLast((jdTt) => nutationInLongitude().valueAt(jdTt));
export const nutationDegPerDay = rememberingLast((jdTt) => nutationInLongitude().rateAt(jdTt));

/** The angle between the ecliptic and the true equator of date. */
export function trueObliquityDeg(jdTt: number): number {
    const meanArcsec = polynomial(MEAN_OBLIQUITY_ARCSEC, centuriesSinceJ2000(jdTt));
    return meanArcsec / ARCSEC_PER_DEG + nutationInObliquity().valueAt(jdTt);
}

/** All that the angles and the cusps of a place depend on, beside its latitude. */
export interface Orientation {
    /** Local apparent sidereal time: the right ascension of the MC. */
    siderealDeg: number;
    obliquityDeg: number;
}

function greenwichOrientationAt(jdUt: number): Orientation {
    const jdTt = jdTtFromUt(jdUt);
    const days = jdUt - J2000_JD;
    const obliquityDeg = trueObliquityDeg(jdTt);
    const rotationDeg = 360 * (ROTATION_AT_J2000 + ROTATION_GAIN_PER_DAY * days + (days % 1));
    const precessionDeg = polynomial(PRECESSION_IN_RIGHT_ASCENSION_ARCSEC, centuriesSinceJ2000(jdTt)) / ARCSEC_PER_DEG;
    const equinoxDeg = nutationDeg(jdTt) * Math.cos(obliquityDeg * RAD_PER_DEG);
    return { siderealDeg: rotationDeg + precessionDeg + equinoxDeg, obliquityDeg };
}

/** The angles of a chart, or of a search's condition, ask for the same instant in turn. */
const greenwich = { jdUt: NaN, orientation: { siderealDeg: NaN, obliquityDeg: NaN } };

export function orientationAt(jdUt: number, eastLonDeg: number): Orientation {
    if (jdUt !== greenwich.jdUt) {
        greenwich.orientation = greenwichOrientationAt(jdUt);
        greenwich.jdUt = jdUt;
    }
    const { siderealDeg, obliquityDeg } = greenwich.orientation;
    return { siderealDeg: wrapDeg(siderealDeg + eastLonDeg), obliquityDeg };
}
