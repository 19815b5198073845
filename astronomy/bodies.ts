/** The bodies whose places the app computes. */

export const PLANETS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn', 'uranus', 'neptune', 'pluto'] as const;

export const TRANS_NEPTUNIANS = [
    'cupido',
    'hades',
    'zeus',
    'kronos',
    'apollon',
    'admetos',
    'vulkanus',
    'poseidon',
] as const;

/** The 18 bodies of the bundled ephemeris. */
export const BODIES = ['sun', 'moon', ...PLANETS, ...TRANS_NEPTUNIANS] as const;
export type Body = (typeof BODIES)[number];

/** All that has a table of longitudes: the bodies, and three points of the Moon's orbit. */
export const EPHEMERIS_POINTS = [...BODIES, 'meanNode', 'trueNode', 'blackMoon'] as const;
export type EphemerisPoint = (typeof EPHEMERIS_POINTS)[number];

/** An apparent geocentric longitude of date, and how fast it changes. */
export interface Motion {
    lonDeg: number;
    speedDegPerDay: number;
}

/** The 14 bodies whose orbits are looked up. */
export const SMALL_BODIES = [
    'ceres',
    'juno',
    'pallas',
    'vesta',
    'hygiea',
    'diana',
    'chiron',
    'pholus',
    'nessus',
    'chariklo',
    'eris',
    'sedna',
    'haumea',
    'makemake',
] as const;
export type SmallBody = (typeof SMALL_BODIES)[number];

/** Osculating elements, heliocentric on the J2000 ecliptic: `epoch` is a Julian day in TDB, `a` in au, angles in degrees. */
export interface OrbitalElements {
    epoch: number;
    e: number;
    a: number;
    i: number;
    om: number;
    w: number;
    ma: number;
}

/** A place on Earth, in degrees: north and east are positive. */
export interface Coordinates {
    lat: number;
    lon: number;
}

export const HOUSE_SYSTEMS = ['placidus', 'koch', 'equal', 'meridian'] as const;
export type HouseSystem = (typeof HOUSE_SYSTEMS)[number];
