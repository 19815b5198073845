import { useTranslation } from 'react-i18next';
import { isUncertain, type Pattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { pointName } from '@/i18n/format';
import { patternTitle } from './pattern-text';
import { useWorkspace } from './workspace-context';

interface PatternText {
    /** With its ring's name, when there are several rings. */
    nameOf: (point: Pick<DialPoint, 'key' | 'ring'>) => string;
    titleOf: (pattern: Pattern) => string;
    /** Its kind, or the given words, and a warning if it leans on an uncertain Moon. */
    detailOf: (pattern: Pattern, words?: string) => string;
}

export function usePatternText(): PatternText {
    const { t } = useTranslation();
    const { rings } = useWorkspace();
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
