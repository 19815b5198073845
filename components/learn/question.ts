/** What a question is made of, and what each mode of the quiz must be able to do. */
import type { TFunction } from 'i18next';
import type { Dictionary, Entry } from '@/content/dictionary';
import { SIGNS } from '@/hamburg/degrees';
import type { DialPoint, PointKey, Positions } from '@/hamburg/points';
import type { QuizLevel } from '@/records/learning';
import type { GlyphName } from '@/theme';
import type { Random } from './random';

export const CHOICE_COUNT = 4;

/** The texts of one language. A key is the dictionary's: `sun`, `aries`, `5`, `sun/moon`, `mars:leo`. */
export interface Wording {
    t: TFunction;
    entryOf: (key: string) => Entry;
}

export function wordingOf(t: TFunction, dictionary: Dictionary): Wording {
    return { t, entryOf: (key) => dictionary.entry({ type: kindOf(key), key }) };
}

export interface DialCue {
    points: DialPoint[];
    pointerDeg: number;
    /** The pair to be found. */
    pair: DialPoint[];
    /** Chords are drawn before the answer is given. */
    guided: boolean;
}

/** What a question shows. */
export interface Cue {
    glyphs?: GlyphName[];
    title?: string;
    text?: string;
    dial?: DialCue;
}

export interface Answer {
    key: string;
    text: string;
    glyphs?: GlyphName[];
    /** What a wrong answer really stands for. */
    correction?: string;
}

export interface Problem {
    instruction: string;
    cue: Cue;
    right: Answer;
    wrong: Answer[];
    /** Why the right answer is right, a line at a time. */
    reason: string[];
    /** Name it in a list of mistakes. */
    title: string;
    glyphs: GlyphName[];
}

/** What subjects and wrong answers are drawn from. */
export interface Scope {
    /** In the school's order. */
    points: readonly PointKey[];
    level: QuizLevel;
    random: Random;
    /** The user's own chart, to be read on the dial. */
    positions?: Positions;
}

export interface ModeRules {
    /** The points that it can ask about; none if it has no use for them. */
    offered: readonly PointKey[];
    subjects: (scope: Scope) => string[];
    /** Whether a stored subject is one of its own. */
    knows: (subject: string) => boolean;
    /** The points whose mastery a subject counts towards. */
    pointsOf: (subject: string) => PointKey[];
    pose: (subject: string, scope: Scope, wording: Wording) => Problem;
}

/** The points, signs, houses or numbers that a subject is written with. */
export function tokensOf(subject: string): string[] {
    return subject.split(/\W/);
}

export function kindOf(key: string): 'point' | 'sign' | 'house' | 'midpoint' | 'picture' | 'inSign' | 'inHouse' {
    if (key.includes('/')) return 'midpoint';
    if (key.includes('+')) return 'picture';
    if (/\d/.test(key)) return key.includes(':') ? 'inHouse' : 'house';
    if (key.includes(':')) return 'inSign';
    return SIGNS.some((sign) => sign === key) ? 'sign' : 'point';
}

export function pairsOf<T>(items: readonly T[]): T[][] {
    return items.flatMap((first, place) => items.slice(place + 1).map((second) => [first, second]));
}
