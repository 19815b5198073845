/**
 * Reading a real dial. A subject holds its own chart, in minutes of arc on the 90° dial, so that it can be asked again:
 * `sun:5049,moon:730,…`. The pointer stands on the midpoint of the first two.
 */
import { distanceDeg } from '@/astronomy/angles';
import { formatOrb } from '@/hamburg/degrees';
import { compareInSchoolOrder } from '@/hamburg/dial-index';
import { dialPositionDeg } from '@/hamburg/dials';
import { FACTORS, isFactor, NATAL_RING, onRing, type DialPoint, type PointKey, type Positions } from '@/hamburg/points';
import type { QuizLevel } from '@/records/learning';
import { degreeText } from './figures';
import { midpointKinship, pickRivals } from './kinship';
import { STUDY_ORB_DEG } from './lesson-tasks';
import { CHOICE_COUNT, pairsOf, type Answer, type ModeRules } from './question';
import { shuffled, type Random } from './random';

const DIAL_MINUTES = 90 * 60;
const POINTS_SHOWN: Record<QuizLevel, number> = { beginner: 6, intermediate: 9, advanced: 12 };
/** A wrong answer lies at least this far from both ends of the pointer, so that the eye can tell. */
const CLEARANCE_DEG = 3;

/** Two points nearer than this show no chord between them. */
const SHORTEST_CHORD_DEG = 6;

const keyOf = ([a, b]: DialPoint[]): string => `${a.key}/${b.key}`;
const halfSumDeg = ([a, b]: DialPoint[]): number => (a.lonDeg + b.lonDeg) / 2;
const offAxisDeg = (pair: DialPoint[], pointerDeg: number): number => distanceDeg(halfSumDeg(pair) - pointerDeg, 45);

/** The first points of a subject, in the school's order. */
function firstPoints(subject: string, count: number): DialPoint[] {
    return subject
        .split(',', count)
        .map((place) => {
            const [key, minutes] = place.split(':');
            return { id: key, key: key as PointKey, ring: NATAL_RING, lonDeg: Number(minutes) / 60 };
        })
        .filter(({ key }) => isFactor(key))
        .sort(compareInSchoolOrder);
}

/** The pairs that stand neither on the pointer nor on its cross arms. */
function wrongPairs(points: DialPoint[], pointerDeg: number): DialPoint[][] {
    return pairsOf(points).filter((pair) => {
        const offDeg = offAxisDeg(pair, pointerDeg);
        return offDeg >= CLEARANCE_DEG && offDeg < 22.5 - STUDY_ORB_DEG;
    });
}

function knows(subject: string): boolean {
    const pair = firstPoints(subject, 2);
    if (pair.length < 2 || !/^([a-z]+:\d{1,4}(,|$))+$/i.test(subject)) return false;
    if (distanceDeg(pair[0].lonDeg - pair[1].lonDeg, 90) < SHORTEST_CHORD_DEG) return false;
    return wrongPairs(firstPoints(subject, POINTS_SHOWN.beginner), halfSumDeg(pair)).length >= CHOICE_COUNT - 1;
}

/** One for each midpoint of a chart. The Moon of a chart without a time is left out. */
function subjectsOn(positions: Positions, points: readonly PointKey[], random: Random): string[] {
    const places = onRing(positions)
        .filter(({ key, uncertaintyDeg }) => points.includes(key) && uncertaintyDeg === undefined)
        .map(({ key, lonDeg }) => `${key}:${Math.round(dialPositionDeg(lonDeg, 90) * 60) % DIAL_MINUTES}`);
    return pairsOf(places)
        .map((pair) => [...new Set([...pair, ...shuffled(places, random)])].slice(0, POINTS_SHOWN.advanced).join())
        .filter(knows);
}

function subjectsOnGeneratedChart(points: readonly PointKey[], random: Random): string[] {
    const scattered = points.map((key) => [key, { lonDeg: key === 'vernalPoint' ? 0 : random(DIAL_MINUTES) / 60 }]);
    const subjects = subjectsOn(Object.fromEntries(scattered), points, random);
    return subjects.length >= CHOICE_COUNT ? subjects : subjectsOnGeneratedChart(points, random);
}

export const READING_MODE: ModeRules = {
    offered: FACTORS,
    subjects: ({ points, positions, random }) =>
        positions ? subjectsOn(positions, points, random) : subjectsOnGeneratedChart(points, random),
    knows,
    pointsOf: (subject) => firstPoints(subject, 2).map(({ key }) => key),
    pose(subject, scope, { t, entryOf }) {
        const { level } = scope;
        const points = firstPoints(subject, POINTS_SHOWN[level]);
        const pair = firstPoints(subject, 2);
        const pointerDeg = halfSumDeg(pair);
        const answerOf = (named: DialPoint[]): Answer => {
            const glyphs = named.map(({ key }) => key);
            const { key, title: name } = entryOf(keyOf(named));
            const figures = { place: degreeText(halfSumDeg(named)), gap: formatOrb(offAxisDeg(named, pointerDeg)) };
            return { key, text: name, glyphs, correction: t('quiz.offAxis', { name, ...figures }) };
        };
        const wrong = Object.fromEntries(wrongPairs(points, pointerDeg).map((rival) => [keyOf(rival), rival]));
        const [a, b] = pair.map(({ lonDeg }) => degreeText(lonDeg));
        const right = answerOf(pair);
        return {
            instruction: t('quiz.ask.dialReading'),
            cue: { dial: { points, pointerDeg, pair, guided: level === 'beginner' } },
            right,
            wrong: pickRivals(right.key, Object.keys(wrong), midpointKinship, scope).map((key) => answerOf(wrong[key])),
            reason: [t('quiz.onAxis', { name: right.text }), `(${a} + ${b}) ÷ 2 = ${degreeText(pointerDeg)}`],
            title: right.text,
            glyphs: pair.map(({ key }) => key),
        };
    },
};
