/** Deals the items of a quiz, and turns each into its question. The same seed gives the same quiz. */
import { FACTORS, FAMILY_OF, FAMILY_POINTS, type PointKey, type Positions } from '@/hamburg/points';
import { QUIZ_LEVELS, QUIZ_MODES, type QuizLevel, type QuizMode, type QuizPreset } from '@/records/learning';
import { ARITHMETIC_MODE } from './arithmetic-mode';
import { MEANING_MODES } from './meaning-modes';
import { CHOICE_COUNT, type Answer, type ModeRules, type Problem, type Wording } from './question';
import { seededRandom, shuffled } from './random';
import { READING_MODE } from './reading-mode';

export const MODES: Record<QuizMode, ModeRules> = {
    ...MEANING_MODES,
    dialArithmetic: ARITHMETIC_MODE,
    dialReading: READING_MODE,
};

export type QuizFilter = Pick<QuizPreset, 'mode' | 'pointSet' | 'levels' | 'count'>;

export interface Setup extends QuizFilter {
    /** The chart to read on the dial. Without one, a chart is generated. */
    chartId?: string;
    /** The preset last loaded or saved, until the setup is changed. */
    presetId?: string;
}

/** All that is needed to ask a question again. */
export interface Item {
    mode: QuizMode;
    level: QuizLevel;
    subject: string;
}

export interface Quiz {
    items: readonly Item[];
    seed: number;
    /** Where wrong answers come from. A review has none, and takes the factors and the subject's own family. */
    pointSet?: readonly PointKey[];
    presetId?: string;
}

export interface Question extends Omit<Problem, 'wrong'> {
    item: Item;
    choices: Answer[];
}

export function itemKeyOf({ mode, level, subject }: Item): string {
    return `${mode}|${level}|${subject}`;
}

function splitKey(itemKey: string): Item | undefined {
    const [modeName, levelName, subject = ''] = itemKey.split('|');
    const mode = QUIZ_MODES.find((name) => name === modeName);
    const level = QUIZ_LEVELS.find((name) => name === levelName);
    return mode && level && { mode, level, subject };
}

/** Absent for a key that gives no question. */
export function itemFromKey(itemKey: string): Item | undefined {
    const item = splitKey(itemKey);
    return item && MODES[item.mode].knows(item.subject) ? item : undefined;
}

export function pointsOfKey(itemKey: string): PointKey[] {
    const item = splitKey(itemKey);
    return item ? MODES[item.mode].pointsOf(item.subject) : [];
}

/** The chosen points that a mode can ask about, in the school's order. */
export function usablePoints(mode: QuizMode, pointSet: readonly PointKey[]): PointKey[] {
    return MODES[mode].offered.filter((key) => pointSet.includes(key));
}

/** What must be widened before a quiz can start. */
type Shortage = { of: 'levels' | 'chart' } | { of: 'points'; missing: number };

export function shortageOf(
    { mode, pointSet, levels }: QuizFilter,
    seed: number,
    positions?: Positions,
): Shortage | undefined {
    const points = usablePoints(mode, pointSet);
    const missing = MODES[mode].offered.length > 0 ? CHOICE_COUNT - points.length : 0;
    if (missing > 0) return { of: 'points', missing };
    if (levels.length === 0) return { of: 'levels' };
    if (!positions) return undefined;
    const subjects = MODES[mode].subjects({ points, level: levels[0], positions, random: seededRandom(seed) });
    return subjects.length < CHOICE_COUNT ? { of: 'chart' } : undefined;
}

interface DealOptions {
    positions?: Positions;
    /** The keys of the items asked in earlier quizzes. They come after the others. */
    askedBefore?: readonly string[];
}

/** The levels share the questions, easiest first. No subject comes back until all have been asked. */
export function dealQuiz(filter: QuizFilter, seed: number, { positions, askedBefore = [] }: DealOptions = {}): Quiz {
    const { mode, pointSet, count } = filter;
    const points = usablePoints(mode, pointSet);
    const levels = QUIZ_LEVELS.filter((level) => filter.levels.includes(level));
    const random = seededRandom(seed + 1);
    const spent = new Set<string>();
    const items: Item[] = [];
    levels.forEach((level, rank) => {
        // Each level starts from the same seed, so that all of them read the same generated chart.
        const pool = MODES[mode].subjects({ points, level, positions, random: seededRandom(seed) });
        const prefix = itemKeyOf({ mode, level, subject: '' });
        const seen = new Set(
            askedBefore.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
        );
        let deck = shuffled(pool, random);
        deck = [...deck.filter((subject) => !seen.has(subject)), ...deck.filter((subject) => seen.has(subject))];
        while (items.length < (count * (rank + 1)) / levels.length) {
            const subject = deck.find((each) => !spent.has(each) && each !== items.at(-1)?.subject);
            if (subject) {
                spent.add(subject);
                items.push({ mode, level, subject });
            } else {
                spent.clear();
                deck = shuffled(pool, random);
            }
        }
    });
    return { items, seed, pointSet };
}

export function questionAt({ items, seed, pointSet }: Quiz, place: number, wording: Wording): Question {
    const item = items[place];
    const { mode, level, subject } = item;
    const random = seededRandom(seed + 2 + place);
    const families = MODES[mode].pointsOf(subject).flatMap((key) => FAMILY_POINTS[FAMILY_OF[key]]);
    const points = usablePoints(mode, pointSet ?? [...FACTORS, ...families]);
    const { wrong, ...problem } = MODES[mode].pose(subject, { points, level, random }, wording);
    return { ...problem, item, choices: shuffled([problem.right, ...wrong], random) };
}

export interface Reply {
    question: Question;
    chosen: Answer;
}

export const isRight = ({ question, chosen }: Reply): boolean => chosen.key === question.right.key;

/** The wrong replies, each item once. */
export function mistakesOf(replies: readonly Reply[]): Reply[] {
    const wrong = replies.filter((reply) => !isRight(reply));
    return [...new Map(wrong.map((reply) => [itemKeyOf(reply.question.item), reply])).values()];
}
