/** Physical constants. */

/** IAU 2012 Resolution B2. */
export const KM_PER_AU = 149_597_870.7;

/** 299,792.458 km/s, by the definition of the metre. */
export const LIGHT_AU_PER_DAY = 173.1446326742403;

/** The square of Gauss's gravitational constant, in au³/day². */
export const SUN_GM = 0.01720209895 ** 2;
