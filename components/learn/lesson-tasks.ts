/** The task that ends each lesson, worked out on one real sky, and how it is checked. */
import { distanceDeg, wrapDeg } from '@/astronomy/angles';
import { PLANETS, TRANS_NEPTUNIANS } from '@/astronomy/bodies';
import { jdUtFromClock } from '@/astronomy/calendar';
import type { LessonKey } from '@/content/lessons';
import { castPositions } from '@/hamburg/cast';
import { dialPositionDeg, orbScale, type Dial } from '@/hamburg/dials';
import { mapPositions } from '@/hamburg/horoscope';
import { hamburgCusps } from '@/hamburg/houses';
import {
    FACTORS,
    NATAL_RING,
    onRing,
    PERSONAL_POINTS,
    type DialPoint,
    type Factor,
    type Position,
} from '@/hamburg/points';
import { solarArcDeg, TROPICAL_YEAR_DAYS } from '@/hamburg/solar-arc';

/** The orb that the course teaches and the quizzes read with, whatever the user's own. */
export const STUDY_ORB_DEG = 1;

/** Hamburg, on the evening of 31 October 1925. */
const COURSE_MOMENT = { jdUt: jdUtFromClock('1925-10-31T21:45:00', 60), lat: 53.55, lon: 10 };
const DIRECTED_AGE_YEARS = 27;
const CLASSICAL = [...PERSONAL_POINTS, ...PLANETS];

interface TaskPlan {
    dial: Dial;
    shown: readonly Factor[];
    startDeg?: number;
    targetDeg: number;
    /** The far end of the pointer counts too. */
    eitherEnd?: boolean;
    /** Drawn once the task is solved. */
    cuspsDeg?: number[];
    /** For the slots of the lesson's texts, beside `target`. */
    figuresDeg: Record<string, number>;
}

export interface LessonTask extends Omit<TaskPlan, 'shown'> {
    points: DialPoint[];
}

type Sky = Record<Factor, Position>;

function findPlace(dial: Dial, shown: readonly Factor[], place: number): TaskPlan {
    const inSign = wrapDeg(place, 30);
    const figuresDeg = { place, inSign, signStart: place - inSign };
    return { dial, shown, targetDeg: dialPositionDeg(place, dial), figuresDeg };
}

/** Each is given the sky, and where its factors fall on the 90° dial. */
const PLANS: Record<LessonKey, (sky: Sky, on90: Record<Factor, number>) => TaskPlan> = {
    personalPoints: ({ moon }) => findPlace(360, PERSONAL_POINTS, moon.lonDeg),
    zodiac: () => findPlace(360, PERSONAL_POINTS, 135),
    planets: ({ saturn }) => findPlace(360, PLANETS, saturn.lonDeg),
    transNeptunians: ({ kronos }) => findPlace(360, TRANS_NEPTUNIANS, kronos.lonDeg),
    dial90: () => findPlace(90, PERSONAL_POINTS, 230),
    aspects: (_, { midheaven, saturn }) => ({
        dial: 90,
        shown: ['midheaven', ...PLANETS],
        startDeg: midheaven,
        targetDeg: saturn,
        figuresDeg: { midheaven, axis: midheaven + 45, orb: saturn - midheaven - 45 },
    }),
    midpoints: (_, { venus, mars }) => ({
        dial: 90,
        shown: ['venus', 'mars'],
        startDeg: mars,
        targetDeg: (venus + mars) / 2,
        eitherEnd: true,
        figuresDeg: { venus, mars, sum: venus + mars, otherEnd: (venus + mars) / 2 - 45 },
    }),
    trees: (_, { node, saturn, sun }) => ({
        dial: 90,
        shown: CLASSICAL,
        targetDeg: sun,
        figuresDeg: { node, saturn, sum: node + saturn, axis: (node + saturn) / 2, orb: (node + saturn) / 2 - sun },
    }),
    pictures: (_, { midheaven, venus, neptune, node }) => {
        const sum = midheaven + venus;
        const figuresDeg = { midheaven, venus, neptune, node, sum, orb: sum - neptune - node };
        return { dial: 90, shown: CLASSICAL, targetDeg: sum - neptune, figuresDeg };
    },
    houses: ({ sun }) => ({
        dial: 360,
        shown: PERSONAL_POINTS,
        startDeg: sun.lonDeg,
        targetDeg: sun.lonDeg - 90,
        cuspsDeg: hamburgCusps({ sun }).sun,
        figuresDeg: { sun: sun.lonDeg },
    }),
    fineDials: () => findPlace(22.5, CLASSICAL, 56),
    solarArcs: (_, { sun, apollon }) => {
        const { jdUt } = COURSE_MOMENT;
        const arc = toMinuteDeg(solarArcDeg(jdUt, jdUt + DIRECTED_AGE_YEARS * TROPICAL_YEAR_DAYS));
        const figuresDeg = { sun, arc, apollon, orb: sun + arc - apollon };
        return { dial: 90, shown: FACTORS, startDeg: sun, targetDeg: sun + arc, figuresDeg };
    },
};

/** Figures are cut to the minute before any sum, so that the arithmetic adds up as it is written. */
function toMinuteDeg(deg: number): number {
    return Math.round(deg * 60) / 60;
}

export function taskOf(lessonKey: LessonKey): LessonTask {
    const sky = mapPositions(castPositions(COURSE_MOMENT), ({ lonDeg }) => ({ lonDeg: toMinuteDeg(lonDeg) })) as Sky;
    const on90 = Object.fromEntries(FACTORS.map((key) => [key, dialPositionDeg(sky[key].lonDeg, 90)]));
    const { shown, ...plan } = PLANS[lessonKey](sky, on90 as Record<Factor, number>);
    return { ...plan, points: onRing(sky, NATAL_RING, shown) };
}

export interface Attempt {
    pointerDeg: number;
    gapDeg: number;
    solved: boolean;
}

/** A task is solved when the pointer is within the dial's orb of the answer. */
export function checkTask({ dial, targetDeg, eitherEnd }: LessonTask, pointerDeg: number): Attempt {
    const gapDeg = distanceDeg(pointerDeg - targetDeg, eitherEnd ? dial / 2 : dial);
    return { pointerDeg, gapDeg, solved: gapDeg <= STUDY_ORB_DEG * orbScale(dial) };
}
