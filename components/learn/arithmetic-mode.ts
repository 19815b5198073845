/** Dial arithmetic. A subject is a formula on whole longitudes: `100`, `100/214` or `100+214-41`. */
import { distanceDeg } from '@/astronomy/angles';
import { signOf } from '@/hamburg/degrees';
import { dialPositionDeg } from '@/hamburg/dials';
import type { QuizLevel } from '@/records/learning';
import { degreeText, zodiacText } from './figures';
import { CHOICE_COUNT, tokensOf, type Answer, type ModeRules } from './question';
import { shuffled, type Random } from './random';

/** Even after those that repeat or give half a degree are dropped, more are left than a quiz can ask. */
const DRAWS = 300;

const on90 = (deg: number): number => dialPositionDeg(deg, 90);

interface Sum {
    kind: 'dialPlace' | 'dialMidpoint' | 'dialPicture';
    write: (terms: string[]) => string;
    /** The rest take the terms' places on the dial. */
    resultDeg: (placesDeg: number[]) => number;
    /** Every answer this far from the result would be right too. */
    periodDeg: number;
    /** What the usual slips give: a sign in the wrong third of the dial, or a step left out. */
    slipsDeg: (placesDeg: number[]) => number[];
}

const SUMS: Record<QuizLevel, Sum> = {
    beginner: {
        kind: 'dialPlace',
        write: ([a]) => a,
        resultDeg: ([a]) => a,
        periodDeg: 90,
        slipsDeg: ([a]) => [a + 30, a + 60, a + 45, 90 - a],
    },
    intermediate: {
        kind: 'dialMidpoint',
        write: ([a, b]) => `(${a} + ${b}) ÷ 2`,
        resultDeg: ([a, b]) => (a + b) / 2,
        periodDeg: 45,
        slipsDeg: ([a, b]) => [a + b, Math.abs(a - b) / 2, ...[-30, -15, 15, 30].map((slip) => (a + b) / 2 + slip)],
    },
    advanced: {
        kind: 'dialPicture',
        write: ([a, b, c]) => `${a} + ${b} − ${c}`,
        resultDeg: ([a, b, c]) => a + b - c,
        periodDeg: 90,
        slipsDeg: ([a, b, c]) => [a + b, a + b + c, a - b - c, a + b - c + 30, a + b - c - 30],
    },
};
const SUMS_BY_TERMS = [SUMS.beginner, SUMS.intermediate, SUMS.advanced];

function work(subject: string): { sum: Sum; lonsDeg: number[]; resultDeg: number; wrongDeg: number[] } {
    const lonsDeg = tokensOf(subject).map(Number);
    const sum = SUMS_BY_TERMS[lonsDeg.length - 1];
    const resultDeg = sum.resultDeg(lonsDeg.map(on90));
    const slipsDeg = new Set(sum.slipsDeg(lonsDeg.map(on90)).map(on90));
    const wrongDeg = [...slipsDeg].filter((deg) => distanceDeg(deg - resultDeg, sum.periodDeg) > 0);
    return { sum, lonsDeg, resultDeg, wrongDeg };
}

function knows(subject: string): boolean {
    if (!/^\d{1,3}(\/\d{1,3}|\+\d{1,3}-\d{1,3})?$/.test(subject)) return false;
    const { resultDeg, wrongDeg } = work(subject);
    return Number.isInteger(resultDeg) && wrongDeg.length >= CHOICE_COUNT - 1;
}

/** Nothing is drawn in Aries, where there would be nothing to work out. */
function drawSubject(level: QuizLevel, random: Random): string {
    const [a, b, c] = Array.from({ length: 3 }, () => 30 + random(330));
    return { beginner: `${a}`, intermediate: `${a}/${b}`, advanced: `${a}+${b}-${c}` }[level];
}

const answerOf = (deg: number): Answer => ({ key: String(deg), text: degreeText(deg) });

export const ARITHMETIC_MODE: ModeRules = {
    offered: [],
    subjects: ({ level, random }) =>
        [...new Set(Array.from({ length: DRAWS }, () => drawSubject(level, random)))].filter(knows),
    knows,
    pointsOf: () => [],
    pose(subject, { random }, { t }) {
        const { sum, lonsDeg, resultDeg, wrongDeg } = work(subject);
        const step = (written: string, deg: number): string => {
            const foldDeg = deg - on90(deg);
            const fold = [
                degreeText(deg),
                foldDeg > 0 ? '−' : '+',
                degreeText(Math.abs(foldDeg)),
                '=',
                degreeText(on90(deg)),
            ];
            const equation = `${written} = ${degreeText(deg)}`;
            return foldDeg === 0 ? equation : t('quiz.folded', { equation, fold: fold.join('\u00a0') });
        };
        const places = lonsDeg.map((lonDeg) => zodiacText(t, lonDeg));
        const steps = lonsDeg.map((lonDeg, term) => step(places[term], lonDeg));
        const total = step(sum.write(lonsDeg.map((lonDeg) => degreeText(on90(lonDeg)))), resultDeg);
        const title = sum.kind === 'dialMidpoint' ? places.join(' / ') : sum.write(places);
        const glyphs = lonsDeg.map(signOf);
        return {
            instruction: t(`quiz.ask.${sum.kind}`),
            cue: { title, glyphs },
            right: answerOf(on90(resultDeg)),
            wrong: shuffled(wrongDeg, random)
                .slice(0, CHOICE_COUNT - 1)
                .map(answerOf),
            reason: sum.kind === 'dialPlace' ? steps : [...steps, total],
            title,
            glyphs,
        };
    },
};
