/** The bounds of stored values, for forms and validation alike. Texts are counted in characters. */

export interface Bounds {
    min: number;
    max: number;
}

export const LIMITS = {
    name: { min: 1, max: 80 },
    placeName: { min: 0, max: 200 },
    eventTitle: { min: 1, max: 120 },
    note: { min: 0, max: 10_000 },
    interpretation: { min: 1, max: 10_000 },
    formula: { min: 1, max: 200 },
    lat: { min: -90, max: 90 },
    lon: { min: -180, max: 180 },
    typedOffsetMinutes: { min: -720, max: 840 },
    /** Wider than today's zones: Manila stood at −15:56 until 1844, and Alaska past +15:00 until 1867 (tzdata). */
    storedOffsetMinutes: { min: -1440, max: 1440 },
    longitudeDeg: { min: 0, max: 360 },
    orbDeg: { min: 0.1, max: 5 },
    groupMembers: { min: 2, max: 12 },
    quizQuestions: { min: 5, max: 50 },
} as const satisfies Record<string, Bounds>;
