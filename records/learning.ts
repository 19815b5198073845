/** What the Learn tab keeps: presets, results, items to review and finished lessons. */
import { POINTS, type PointKey } from '@/hamburg/points';
import { LIMITS } from './limits';
import { calendarDate, identifier, instant, integer, listOf, oneOf, optional, shape, text } from './rules';

export const QUIZ_MODES = [
    'planetToDef',
    'defToPlanet',
    'midpoint',
    'picture',
    'glyph',
    'signHouse',
    'placement',
    'dialArithmetic',
    'dialReading',
] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

export const QUIZ_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type QuizLevel = (typeof QUIZ_LEVELS)[number];

export interface QuizPreset {
    id: string;
    name: string;
    mode: QuizMode;
    pointSet: PointKey[];
    levels: QuizLevel[];
    count: number;
    updatedAt: string;
}

interface QuizResult {
    id: string;
    /** The preset may since have been deleted. */
    presetId?: string;
    /** Absent for a session that mixes modes. */
    mode?: QuizMode;
    /** The instant at which it was finished. */
    date: string;
    score: number;
    total: number;
    missedKeys: string[];
}

export interface ReviewCard {
    itemKey: string;
    /** The higher the box, the longer until the item comes back. */
    box: number;
    /** `2025-06-15`. */
    dueDate: string;
    rightCount: number;
    wrongCount: number;
    updatedAt: string;
}

interface CompletedLesson {
    lessonKey: string;
    completedAt: string;
}

const tally = integer({ min: 0, max: Number.MAX_SAFE_INTEGER });

export const QUIZ_PRESET_RULE = shape<QuizPreset>({
    id: identifier,
    name: text(LIMITS.name),
    mode: oneOf(QUIZ_MODES),
    pointSet: listOf(oneOf(POINTS)),
    levels: listOf(oneOf(QUIZ_LEVELS)),
    count: integer(LIMITS.quizQuestions),
    updatedAt: instant,
});

export const QUIZ_RESULT_RULE = shape<QuizResult>(
    {
        id: identifier,
        presetId: optional(identifier),
        mode: optional(oneOf(QUIZ_MODES)),
        date: instant,
        score: tally,
        // A retry may hold a single question.
        total: integer({ ...LIMITS.quizQuestions, min: 1 }),
        missedKeys: listOf(identifier),
    },
    ({ score, total }) => (score > total ? 'score' : undefined),
);

export const REVIEW_CARD_RULE = shape<ReviewCard>({
    itemKey: identifier,
    box: tally,
    dueDate: calendarDate,
    rightCount: tally,
    wrongCount: tally,
    updatedAt: instant,
});

export const COMPLETED_LESSON_RULE = shape<CompletedLesson>({ lessonKey: identifier, completedAt: instant });
