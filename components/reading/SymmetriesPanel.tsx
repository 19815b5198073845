import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Meaning } from '@/components/dictionary/Meaning';
import { combinationHeadword } from '@/content/headwords';
import { formatSignedOrb, formatWithin } from '@/hamburg/degrees';
import type { Pattern } from '@/hamburg/pattern';
import { findSymmetries, findTriples, groupByAxis, type SymmetryAxis } from '@/hamburg/symmetries';
import { FirstFew } from './FirstFew';
import { ListHeading, PatternList } from './PatternList';
import { PatternRow } from './PatternRow';
import { useScope } from './use-scope';
import { ViewSwitch } from './ViewSwitch';

const VIEWS = [
    { labelKey: 'reading.symmetries.axes', Component: Symmetries },
    { labelKey: 'reading.symmetries.triples', Component: Triples },
] as const;

export function SymmetriesPanel(): ReactNode {
    return <ViewSwitch views={VIEWS} />;
}

function Symmetries(): ReactNode {
    const { index } = useWorkspace();
    const { point, strip } = useScope('long');
    const symmetries = findSymmetries(index, point);
    return (
        <PatternList patterns={groupByAxis(index, symmetries)} renderRow={(axis) => <AxisRow axis={axis} />}>
            {strip}
            <ListHeading index={index} kind="symmetry" point={point} found={symmetries.length} />
        </PatternList>
    );
}

function AxisRow({ axis }: { axis: SymmetryAxis }): ReactNode {
    const { t } = useTranslation();
    const { index } = useWorkspace();
    const position = formatWithin(axis.axisDeg, index.dial, index.dial < 90 ? 'second' : 'minute');
    return (
        <PatternRow pattern={axis} detail={t('reading.symmetries.axis', { pairs: axis.pairs.length, position })}>
            <FirstFew>
                {axis.pairs.map((pair) => (
                    <PairOnAxis key={pair.id} pair={pair} />
                ))}
            </FirstFew>
        </PatternRow>
    );
}

function PairOnAxis({ pair }: { pair: Pattern }): ReactNode {
    const { titleOf, detailOf } = usePatternText();
    const label = `${titleOf(pair)} · ${detailOf(pair, formatSignedOrb(pair.orbDeg))}`;
    return <Meaning of={[{ ...combinationHeadword(pair.points.map(({ key }) => key)), label }]} />;
}

function Triples(): ReactNode {
    const { index } = useWorkspace();
    const { point, strip } = useScope('short');
    const triples = findTriples(index, point);
    return (
        <PatternList patterns={triples} renderRow={(triple) => <PatternRow pattern={triple} />}>
            {strip}
            <ListHeading index={index} kind="triple" point={point} found={triples.length} />
        </PatternList>
    );
}
