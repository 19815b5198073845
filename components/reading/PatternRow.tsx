import type { ReactNode } from 'react';
import { Explanation } from '@/components/chart/Explanation';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection } from '@/components/chart/workspace-context';
import { ResultRow } from '@/components/ui';
import { formatSignedOrb } from '@/hamburg/degrees';
import type { Pattern } from '@/hamburg/pattern';
import { ShowOnDial } from './ShowOnDial';

interface PatternRowProps {
    pattern: Pattern;
    /** In place of the pattern's kind. */
    detail?: string;
    /** In place of its orb. */
    figure?: string;
    /** In place of its explanation. */
    children?: ReactNode;
}

/** A tap turns the pointer to the pattern, draws it on the dial and unfolds its meaning. */
export function PatternRow({ pattern, detail, figure, children }: PatternRowProps): ReactNode {
    const { selected, select } = useSelection();
    const { titleOf, detailOf } = usePatternText();
    const unfolded = selected?.id === pattern.id;
    return (
        <ResultRow
            glyphs={pattern.points.map(({ key }) => key)}
            title={titleOf(pattern)}
            detail={detailOf(pattern, detail)}
            figure={figure ?? formatSignedOrb(pattern.orbDeg)}
            unfolded={unfolded}
            onPress={() => select(unfolded ? undefined : pattern)}
        >
            {children ?? <Explanation pattern={pattern} />}
            <ShowOnDial />
        </ResultRow>
    );
}
