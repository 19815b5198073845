/**
 * From where a body is to where it is seen. Vectors are on JPL's ecliptic of J2000 unless they are "of date", which
 * is the mean ecliptic and equinox of that date.
 */
import { RAD_PER_ARCSEC } from './angles';
import { centuriesSinceJ2000 } from './calendar';
import { LIGHT_AU_PER_DAY } from './constants';
import { polynomial } from './polynomial';
import { addScaled, norm, subtract, turnAboutX, turnAboutZ, type StateVector, type Vector } from './vectors';

/** JPL's ecliptic is the ICRF's equator tilted by the IAU 1976 obliquity. */
export const J2000_OBLIQUITY_RAD = 84381.448 * RAD_PER_ARCSEC;

/** IAU 2006 precession with frame bias, as Fukushima-Williams angles by Julian century. */
const GAMMA_ARCSEC = [-0.052928, 10.556378, 0.4932044, -0.00031238, -2.788e-6];
const PHI_ARCSEC = [84381.412819, -46.811016, 0.0511268, 0.00053289, -4.4e-7];
const PSI_ARCSEC = [-0.041775, 5038.481484, 1.5584175, -0.00018522, -2.6452e-5];

export function precessToDate(vector: Vector, jdTt: number): Vector {
    const centuries = centuriesSinceJ2000(jdTt);
    const equatorial = turnAboutX(vector, J2000_OBLIQUITY_RAD);
    const fromNode = turnAboutZ(equatorial, -polynomial(GAMMA_ARCSEC, centuries) * RAD_PER_ARCSEC);
    const onEcliptic = turnAboutX(fromNode, -polynomial(PHI_ARCSEC, centuries) * RAD_PER_ARCSEC);
    return turnAboutZ(onEcliptic, polynomial(PSI_ARCSEC, centuries) * RAD_PER_ARCSEC);
}

/** The vector of date along which an observer sees a body: light time and aberration, but no light deflection. */
export function apparentVector(positionAt: (jdTt: number) => Vector, observer: StateVector, jdTt: number): Vector {
    // One pass is enough: the light time is then right to a few parts in 10,000, and the place to 0.002″.
    const lightDays = norm(subtract(positionAt(jdTt), observer.position)) / LIGHT_AU_PER_DAY;
    const astrometric = subtract(positionAt(jdTt - lightDays), observer.position);
    return precessToDate(addScaled(astrometric, observer.velocity, lightDays), jdTt);
}
