/** The 43 points that a dial can show, in the school's order, and where each of them stands. */
import { PLANETS, SMALL_BODIES, TRANS_NEPTUNIANS, type SmallBody } from '@/astronomy/bodies';

export const PERSONAL_POINTS = ['midheaven', 'vernalPoint', 'sun', 'ascendant', 'moon', 'node'] as const;

export const FACTORS = [...PERSONAL_POINTS, ...PLANETS, ...TRANS_NEPTUNIANS] as const;
export type Factor = (typeof FACTORS)[number];

const CALCULATED_POINTS = [
    'localMeridian',
    'advancedMeridian',
    'localAscendant',
    'advancedAscendant',
    'vertex',
    'blackMoon',
] as const;

export const BASE_POINTS = [...FACTORS, 'southNode'] as const;
export const OPTIONAL_POINTS = [...SMALL_BODIES, ...CALCULATED_POINTS] as const;
export const POINTS = [...BASE_POINTS, ...OPTIONAL_POINTS] as const;
export type PointKey = (typeof POINTS)[number];

export const FAMILIES = ['personal', 'planets', 'transNeptunians', 'smallBodies', 'calculated'] as const;
export type Family = (typeof FAMILIES)[number];

export const FAMILY_POINTS: Record<Family, readonly PointKey[]> = {
    personal: PERSONAL_POINTS,
    planets: PLANETS,
    transNeptunians: TRANS_NEPTUNIANS,
    smallBodies: SMALL_BODIES,
    calculated: ['southNode', ...CALCULATED_POINTS],
};

export const FAMILY_OF = Object.fromEntries(
    FAMILIES.flatMap((family) => FAMILY_POINTS[family].map((key) => [key, family])),
) as Record<PointKey, Family>;

/** Each point's place in the school's order. */
export const RANK_OF = Object.fromEntries(POINTS.map((key, rank) => [key, rank])) as Record<PointKey, number>;

export const isFactor = (key: PointKey): key is Factor => RANK_OF[key] < FACTORS.length;
export const isPersonal = (key: PointKey): boolean => FAMILY_OF[key] === 'personal';
export const isSmallBody = (key: PointKey): key is SmallBody => FAMILY_OF[key] === 'smallBodies';

export interface Position {
    lonDeg: number;
    /** Absent where nothing moves: typed, composite and directed points. */
    speedDegPerDay?: number;
    /** How far either way the point may really be: the Moon when the time is unknown. */
    uncertaintyDeg?: number;
}

/** An unknown position has no entry. A zero in its place would pass for the Vernal Point in every pattern. */
export type Positions = Partial<Record<PointKey, Position>>;

/** The ring of a chart's own points. Other rings are `directed`, `progressed`, `transit` or a group member's id. */
export const NATAL_RING = 'natal';

/** A point on one ring of a dial. The pattern engine and the drawing know nothing else of a chart. */
export interface DialPoint extends Position {
    /** Unique among the rings of one dial. */
    id: string;
    key: PointKey;
    ring: string;
}

/** The wanted points that have a position, in the school's order. */
export function onRing(positions: Positions, ring = NATAL_RING, wanted: readonly PointKey[] = POINTS): DialPoint[] {
    return POINTS.flatMap((key) => {
        const position = positions[key];
        return position && wanted.includes(key) ? [{ ...position, id: `${ring}:${key}`, key, ring }] : [];
    });
}
