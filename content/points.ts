/** The points' definitions. Tooltips need them at once, so they are not loaded lazily. */
import type { PointKey } from '@/hamburg/points';
import type { Language } from '@/records/settings';
import en from './en/points.json';
import fr from './fr/points.json';

export interface PointText {
    keywords: string[];
    /** A noun phrase: what the point brings to a picture. */
    brings: string;
    line: string;
    body: string;
    symbol: string;
    computed: string;
}

export const POINT_TEXTS: Record<Language, Record<PointKey, PointText>> = { en, fr };
