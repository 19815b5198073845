/** The texts of the course, in its order. A `{{slot}}` takes a figure of the lesson's task. */
import type { Language } from '@/records/settings';
import en from './en/lessons.json';
import fr from './fr/lessons.json';

export type LessonKey = keyof typeof en;

export interface LessonText {
    title: string;
    lead: string;
    paragraphs: string[];
    /** The one thing to remember. */
    rule: string;
    task: string;
    /** Given after a miss. */
    hint: string;
    /** The arithmetic, a step a line. */
    working: string[];
    outcome: string;
}

export const LESSON_KEYS = Object.keys(en) as LessonKey[];
export const LESSON_TEXTS: Record<Language, Record<LessonKey, LessonText>> = { en, fr };
