/** Which entry of the dictionary speaks for a point, a formula or a placement. It needs none of the texts. */
import { SIGNS, type Sign } from '@/hamburg/degrees';
import { formulaKey, type Formula } from '@/hamburg/formula';
import { RANK_OF, type PointKey } from '@/hamburg/points';
import type { TargetType } from '@/records/interpretation';

export const ENTRY_TYPES = [
    'point',
    'midpoint',
    'picture',
    'topic',
    'sign',
    'house',
    'inSign',
    'inHouse',
    'aspect',
    'houseSystem',
    'term',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** What an entry is filed under, in both languages. */
export interface Headword {
    type: EntryType;
    /** `sun`, `sun/moon`, `sun+moon-mars`, `marriage`, `leo`, `5`, `mars:leo`, `mars:5`, `90`, `koch`, `solarArc`. */
    key: string;
}

export const HOUSES = Array.from({ length: 12 }, (_, place) => place + 1);

/** The types that take a user's own text, and the type under which that is stored. */
export const TARGET_TYPE_OF: Partial<Record<EntryType, TargetType>> = {
    point: 'point',
    midpoint: 'midpoint',
    picture: 'picture',
    sign: 'signHouse',
    house: 'signHouse',
    inSign: 'planetIn',
    inHouse: 'planetIn',
};

/** The two nodes are one axis, and the texts are written for its north end. */
const northward = (key: PointKey): PointKey => (key === 'southNode' ? 'node' : key);

/**
 * The entry of A, of A/B, or of A+B−C, which is also that of A/B = C. One point can stand on two rings: A/A then reads
 * as A, and A/B = A as A/B.
 */
export function combinationHeadword(points: readonly PointKey[]): Headword {
    const keys = points.map(northward);
    const last = keys.length - 1;
    if (last === 0) return { type: 'point', key: points[0] };
    if (keys.indexOf(keys[last]) < last) return combinationHeadword(keys.slice(0, last));
    const kind = last === 1 ? 'midpoint' : 'picture';
    return { type: kind, key: formulaKey({ kind, terms: keys.map((key) => ({ key })) }) };
}

/** The Vernal Point is 0°, so A+B is A+B−VP, and A−B is A+VP−B. Only a midpoint's entry takes in its occupant. */
export function formulaHeadword({ kind, terms }: Formula, occupant?: PointKey): Headword {
    const keys = terms.map(({ key }) => key);
    if (kind === 'midpoint' && occupant) keys.push(occupant);
    if (kind === 'sum') keys.push('vernalPoint');
    if (kind === 'difference') keys.unshift('vernalPoint');
    return combinationHeadword(keys);
}

/** A point in a sign, or in a house from 1 to 12. The Vernal Point, which defines the signs, gets the sign's own entry. */
export function placementHeadword(point: PointKey, place: Sign | number): Headword {
    const inHouse = typeof place === 'number';
    if (point === 'southNode') {
        const places: readonly (Sign | number)[] = inHouse ? HOUSES : SIGNS;
        return placementHeadword('node', places[(places.indexOf(place) + 6) % 12]);
    }
    if (point === 'vernalPoint' && !inHouse) return { type: 'sign', key: place };
    return { type: inHouse ? 'inHouse' : 'inSign', key: `${point}:${place}` };
}

/** The multiples of 30° and of 22°30′ have an entry each; the angles of the finer dials share one. */
export function aspectHeadword(angleDeg: number): Headword {
    return { type: 'aspect', key: angleDeg % 30 === 0 || angleDeg % 22.5 === 0 ? String(angleDeg) : 'fine' };
}

export interface HeadwordParts {
    points: PointKey[];
    sign?: Sign;
    house?: number;
}

/** The points, the sign and the house that a key is made of. */
export function partsOf(key: string): HeadwordParts {
    const parts = key.split(/[-+/:]/);
    const last = parts[parts.length - 1];
    return {
        points: parts.filter((part): part is PointKey => Object.hasOwn(RANK_OF, part)),
        sign: SIGNS.find((sign) => sign === last),
        house: HOUSES.find((house) => String(house) === last),
    };
}

/** The entry made of these parts; absent when they make none. */
export function headwordOf({ points, sign, house }: HeadwordParts): Headword | undefined {
    const place = sign ?? house;
    if (!place) return points.length >= 1 && points.length <= 3 ? combinationHeadword(points) : undefined;
    if (points.length === 0) return { type: sign ? 'sign' : 'house', key: String(place) };
    return points.length === 1 ? placementHeadword(points[0], place) : undefined;
}

/** Each entry once, in the order of first mention. */
export function distinct<Item extends Headword>(headwords: readonly Item[]): Item[] {
    return headwords.filter(
        ({ type, key }, place) => headwords.findIndex((other) => other.type === type && other.key === key) === place,
    );
}
