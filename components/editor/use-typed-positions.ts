/** What the editor holds for a custom chart's longitudes. A blank point is absent. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TypedLongitudes } from '@/hamburg/custom';
import { SIGNS } from '@/hamburg/degrees';
import { POINTS, type PointKey } from '@/hamburg/points';
import { TRANSLATORS } from '@/i18n';
import { longitudeText } from '@/i18n/format';
import { readEclipticLongitude, type ZodiacProblem } from '@/records/read-zodiac';
import { accept, type Reading } from '@/records/reading';

/** The Vernal Point is 0° by definition, and the South Node faces the North Node. */
const TYPED_POINTS: readonly PointKey[] = POINTS.filter((key) => key !== 'vernalPoint' && key !== 'southNode');

export const SIGN_NAMES = Object.values(TRANSLATORS).map(({ t }) => SIGNS.map((sign) => t(`names.sign.${sign}`)));

export interface TypedPosition {
    key: PointKey;
    text: string;
    reading: Reading<number, ZodiacProblem>;
    edited: boolean;
}

export interface TypedPositions {
    rows: TypedPosition[];
    type: (key: PointKey, text: string) => void;
    /** Absent while a text is wrong, or all are blank. */
    value: TypedLongitudes | undefined;
    blank: boolean;
    edited: boolean;
}

/** A given longitude keeps all its decimals until its text is changed. */
export function useTypedPositions(given: TypedLongitudes = {}): TypedPositions {
    const { t } = useTranslation();
    const [texts, setTexts] = useState<Partial<Record<PointKey, string>>>({});
    const rows = TYPED_POINTS.map((key): TypedPosition => {
        const givenDeg = given[key];
        const givenText = givenDeg === undefined ? '' : longitudeText(t, givenDeg);
        const text = texts[key] ?? givenText;
        const edited = text !== givenText;
        const reading = edited || givenDeg === undefined ? readEclipticLongitude(text, SIGN_NAMES) : accept(givenDeg);
        return { key, text, reading, edited };
    });
    const filled = rows.filter(({ reading }) => reading.ok || reading.problem !== 'empty');
    const sound = filled.flatMap(({ key, reading }) => (reading.ok ? [[key, reading.value]] : []));
    return {
        rows,
        type: (key, text) => setTexts((others) => ({ ...others, [key]: text })),
        value: filled.length > 0 && sound.length === filled.length ? Object.fromEntries(sound) : undefined,
        blank: filled.length === 0,
        edited: rows.some(({ edited }) => edited),
    };
}
