/** A search as it was asked for, and how it is written out. */
import type { TFunction } from 'i18next';
import type { Condition, Sky } from '@/hamburg/condition';
import { formatWithin } from '@/hamburg/degrees';
import type { Dial } from '@/hamburg/dials';
import type { PointKey } from '@/hamburg/points';
import type { Span } from '@/hamburg/scan';
import { formulaText, pointName } from '@/i18n/format';
import type { Place } from '@/records/place';

export const CONDITION_KINDS = ['degree', 'picture'] as const;
export type ConditionKind = (typeof CONDITION_KINDS)[number];

export interface ChosenTerm {
    key: PointKey;
    /** Held at its place in the chosen chart. */
    natal: boolean;
}

export interface SearchQuery {
    /** The condition in words. */
    title: string;
    condition: Condition;
    sky: Sky;
    span: Span;
    place: Place;
    /** The chart that holds the natal terms, if there are any. */
    chartName?: string;
    /** A natal term is the Moon of a chart without a time. */
    uncertain: boolean;
}

/** A place on a dial, without empty seconds. */
export function dialDegreeText(lonDeg: number, dial: Dial): string {
    return formatWithin(lonDeg, dial).replace('00″', '');
}

/** `Moon = 20°42′`, `Mars = Sun (natal)` or `Sun + Moon − Mars = Jupiter`. */
export function conditionTitle(t: TFunction, terms: ChosenTerm[], { targetDeg = 0, dial }: Condition): string {
    const nameOf = ({ key, natal }: ChosenTerm): string =>
        natal ? t('advancedSearch.natalPoint', { point: pointName(t, key) }) : pointName(t, key);
    if (terms.length > 2)
        return `${formulaText({ kind: 'picture', terms: terms.slice(0, 3) }, nameOf)} = ${nameOf(terms[3])}`;
    return `${nameOf(terms[0])} = ${terms[1] ? nameOf(terms[1]) : dialDegreeText(targetDeg, dial)}`;
}
