/** How a pattern is written out. */
import type { TFunction } from 'i18next';
import type { DialRing } from '@/components/dial/dial-model';
import { isUncertain, type Pattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { pointName } from '@/i18n/format';

export function patternTitle(
    { kind, points }: Pick<Pattern, 'kind' | 'points'>,
    nameOf: (point: DialPoint) => string,
): string {
    const names = points.map(nameOf);
    const [a, b, c, d] = names;
    switch (kind) {
        case 'pair':
            return `${a}/${b}`;
        case 'midpoint':
            return `${a}/${b} = ${c}`;
        case 'picture':
            return `${a} + ${b} − ${c} = ${d}`;
        case 'symmetry':
            return `${a}/${b} = ${c}/${d}`;
        default:
            return names.join(' · ');
    }
}

export interface PatternText {
    /** With its ring's name, when there are several rings. */
    nameOf: (point: Pick<DialPoint, 'key' | 'ring'>) => string;
    titleOf: (pattern: Pattern) => string;
    /** Its kind, or the given words, and a warning if it leans on an uncertain Moon. */
    detailOf: (pattern: Pattern, words?: string) => string;
}

export function patternText(t: TFunction, rings: readonly DialRing[]): PatternText {
    const nameOf: PatternText['nameOf'] = ({ key, ring }) => {
        const label = rings.length > 1 && rings.find(({ id }) => id === ring)?.label;
        return label ? `${pointName(t, key)} (${label})` : pointName(t, key);
    };
    return {
        nameOf,
        titleOf: (pattern) => patternTitle(pattern, nameOf),
        detailOf: (pattern, words) =>
            (words ?? t(`reading.kind.${pattern.kind}`)) + (isUncertain(pattern) ? ` · ${t('reading.uncertain')}` : ''),
    };
}
