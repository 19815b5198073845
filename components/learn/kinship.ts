/** How easily two subjects are confused, and the choice of wrong answers that suit a level. */
import { FAMILY_OF, type PointKey } from '@/hamburg/points';
import type { QuizLevel } from '@/records/learning';
import type { GlyphName } from '@/theme';
import { CHOICE_COUNT, tokensOf, type Scope } from './question';
import { shuffled } from './random';

const DISTANT = 0;
const RELATED = 2;
const CLOSE = 3;
const WANTED: Record<QuizLevel, number> = { beginner: DISTANT, intermediate: RELATED, advanced: CLOSE };

/** Compares the parts of two subjects. */
export type Kinship = (a: string[], b: string[]) => number;

const ALIKE_IN_MEANING: PointKey[][] = [
    ['midheaven', 'sun', 'ascendant', 'kronos', 'localMeridian', 'advancedMeridian'],
    ['vernalPoint', 'ascendant', 'node', 'cupido', 'southNode', 'localAscendant', 'advancedAscendant', 'vertex'],
    ['moon', 'node', 'venus', 'cupido', 'ceres', 'juno', 'chariklo', 'haumea'],
    ['mars', 'uranus', 'zeus', 'vulkanus', 'diana', 'pholus', 'eris'],
    ['saturn', 'pluto', 'hades', 'admetos', 'chiron', 'nessus', 'sedna', 'blackMoon'],
    ['vernalPoint', 'jupiter', 'kronos', 'apollon'],
    ['mercury', 'uranus', 'neptune', 'poseidon', 'pallas'],
    ['ceres', 'vesta', 'hygiea', 'makemake'],
];

const ALIKE_IN_SHAPE: GlyphName[][] = [
    ['midheaven', 'ascendant', 'localMeridian', 'advancedMeridian', 'localAscendant', 'advancedAscendant', 'vertex'],
    ['sun', 'mercury', 'venus', 'mars', 'uranus', 'pluto', 'ceres', 'juno', 'pallas', 'eris'],
    ['jupiter', 'saturn', 'cupido', 'apollon'],
    ['vernalPoint', 'node', 'admetos', 'poseidon', 'southNode'],
    ['moon', 'neptune', 'hades', 'kronos', 'diana', 'blackMoon'],
    ['mars', 'neptune', 'zeus', 'vulkanus', 'vesta'],
    ['chiron', 'pholus', 'nessus', 'chariklo'],
    ['hygiea', 'sedna', 'haumea', 'makemake'],
    ['leo', 'virgo', 'scorpio', 'capricorn'],
    ['aries', 'taurus', 'cancer', 'leo'],
    ['gemini', 'libra', 'sagittarius', 'aquarius', 'pisces'],
];

const graded = (close: boolean, related: boolean): number => (close ? CLOSE : related ? RELATED : DISTANT);
const ofOneFamily = (a: string, b: string): boolean => FAMILY_OF[a as PointKey] === FAMILY_OF[b as PointKey];

function kinshipWithin(groups: string[][]): Kinship {
    const together = (a: string, b: string): boolean => groups.some((group) => group.includes(a) && group.includes(b));
    return ([a], [b]) => graded(together(a, b), ofOneFamily(a, b));
}

export const meaningKinship = kinshipWithin(ALIKE_IN_MEANING);
export const shapeKinship = kinshipWithin(ALIKE_IN_SHAPE);

/** Among the twelve signs or houses, every fourth shares an element and every third a quality. */
export function wheelKinship(wheel: readonly string[]): Kinship {
    return ([a], [b]) => {
        const steps = wheel.indexOf(a) - wheel.indexOf(b);
        return graded(steps % 4 === 0, steps % 3 === 0);
    };
}

export const midpointKinship: Kinship = ([a, b], other) =>
    graded(other.includes(a) || other.includes(b), ofOneFamily(a, other[0]) && ofOneFamily(b, other[1]));

export const pictureKinship: Kinship = ([a, b, c], [otherA, otherB, otherC]) => {
    const kept = [a === otherA || a === otherB, b === otherA || b === otherB, c === otherC].filter(Boolean).length;
    return graded(kept === 2, kept === 1);
};

export const placementKinship: Kinship = ([point, place], [otherPoint, otherPlace]) =>
    graded(point === otherPoint || place === otherPlace, ofOneFamily(point, otherPoint));

/** They are also as close to each other as to the subject, or it could be told as the one that they all resemble. */
export function pickRivals(
    subject: string,
    candidates: string[],
    kinship: Kinship,
    { level, random }: Scope,
): string[] {
    const misfit = (a: string[], b: string[]): number => Math.abs(kinship(a, b) - WANTED[level]);
    const own = tokensOf(subject);
    const left = shuffled(candidates, random)
        .filter((key) => key !== subject)
        .map((key) => ({ key, parts: tokensOf(key) }))
        .map((rival) => ({ ...rival, withSubject: misfit(own, rival.parts), withRivals: 0 }));
    return Array.from({ length: CHOICE_COUNT - 1 }, () => {
        const [best] = left.sort((a, b) => a.withSubject - b.withSubject || a.withRivals - b.withRivals).splice(0, 1);
        for (const rival of left) rival.withRivals += misfit(best.parts, rival.parts);
        return best.key;
    });
}
