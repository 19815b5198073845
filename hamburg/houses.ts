/** The school's six house systems, one for each personal point. */

export const HAMBURG_SYSTEMS = ['meridian', 'ascendant', 'sun', 'moon', 'node', 'earth'] as const;
export type HamburgSystem = (typeof HAMBURG_SYSTEMS)[number];
