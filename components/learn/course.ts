/** What goes with each lesson beside its text and its task. */
import type { Href } from 'expo-router';
import { PLANETS, TRANS_NEPTUNIANS } from '@/astronomy/bodies';
import { LESSON_KEYS, type LessonKey } from '@/content/lessons';
import { PERSONAL_POINTS, type PointKey } from '@/hamburg/points';
import type { QuizFilter } from './quiz';

/** The points that a lesson introduces. */
export const POINTS_MET: Partial<Record<LessonKey, readonly PointKey[]>> = {
    personalPoints: PERSONAL_POINTS,
    planets: PLANETS,
    transNeptunians: TRANS_NEPTUNIANS,
};

/** The quiz that practises a lesson, where there is one. */
export const PRACTICE: Partial<Record<LessonKey, Partial<QuizFilter>>> = {
    personalPoints: { mode: 'planetToDef', pointSet: [...PERSONAL_POINTS] },
    zodiac: { mode: 'signHouse' },
    planets: { mode: 'defToPlanet', pointSet: [...PLANETS] },
    transNeptunians: { mode: 'glyph', pointSet: [...TRANS_NEPTUNIANS] },
    dial90: { mode: 'dialArithmetic' },
    midpoints: { mode: 'midpoint' },
    trees: { mode: 'dialReading' },
    pictures: { mode: 'picture' },
    houses: { mode: 'placement' },
};

export const REVIEW_HREF: Href = { pathname: '/quiz', params: { review: 'due' } };

export function lessonHref(id: LessonKey): Href {
    return { pathname: '/lesson/[id]', params: { id } };
}

/** Absent when an address names no lesson. */
export function lessonNamed(name?: string): LessonKey | undefined {
    return LESSON_KEYS.find((key) => key === name);
}
