/** One point's midpoint tree, or every midpoint in its order round the dial. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Column, Text } from '@/components/ui';
import { findMidpoints, readAxis, sortedMidpoints } from '@/hamburg/axes';
import { expectedByChance } from '@/hamburg/chance';
import { formatWithin } from '@/hamburg/degrees';
import { spansRings, type Pattern } from '@/hamburg/pattern';
import { longitudeText } from '@/i18n/format';
import { MidpointTree } from './MidpointTree';
import { PatternList } from './PatternList';
import { PatternRow } from './PatternRow';
import { Tally } from './Tally';
import { ViewSwitch } from './ViewSwitch';

const VIEWS = [
    { labelKey: 'reading.midpoints.tree', Component: MidpointTree },
    { labelKey: 'reading.midpoints.sorted', Component: SortedMidpoints },
] as const;

export function MidpointsPanel(): ReactNode {
    return <ViewSwitch views={VIEWS} />;
}

function SortedMidpoints(): ReactNode {
    const { t } = useTranslation();
    const { index } = useWorkspace();
    const pairs = sortedMidpoints(index).filter((pair) => !index.acrossRings || spansRings(pair));
    return (
        <PatternList patterns={pairs} renderRow={(pair) => <SortedRow pair={pair} />}>
            <Column gap="none">
                <Text role="heading" aria-level={2} variant="name">
                    {t('reading.midpoints.count', { count: pairs.length })}
                </Text>
                <Tally
                    wording="reading.midpoints.chance"
                    found={findMidpoints(index).length}
                    expected={expectedByChance(index, 'midpoint')}
                />
            </Column>
        </PatternList>
    );
}

function SortedRow({ pair }: { pair: Pattern }): ReactNode {
    const { t } = useTranslation();
    const { index } = useWorkspace();
    const { nameOf } = usePatternText();
    const occupants = readAxis(index, pair.axisDeg)
        .points.map(({ points }) => points[0])
        .filter((point) => !pair.points.includes(point));
    return (
        <PatternRow
            pattern={pair}
            detail={[longitudeText(t, pair.axisDeg, 'minute'), occupants.map(nameOf).join(', ')]
                .filter(Boolean)
                .join(' = ')}
            figure={formatWithin(pair.axisDeg, index.dial)}
        />
    );
}
