/** A ranked list of patterns, and what heads it. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { Column, EmptyState, List, Text } from '@/components/ui';
import { expectedByChance } from '@/hamburg/chance';
import type { DialIndex } from '@/hamburg/dial-index';
import type { Pattern, PatternKind } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { Tally } from './Tally';

interface PatternListProps<Found> {
    patterns: readonly Found[];
    renderRow: (pattern: Found) => ReactElement;
    footer?: ReactElement;
    flush?: boolean;
    /** Above the rows. */
    children: ReactNode;
}

export function PatternList<Found extends Pattern>({
    patterns,
    renderRow,
    footer,
    flush,
    children,
}: PatternListProps<Found>): ReactNode {
    const { t } = useTranslation();
    return (
        <List
            data={patterns}
            renderItem={({ item }) => renderRow(item)}
            header={children}
            initialNumToRender={2}
            ListEmptyComponent={
                <EmptyState icon="crosshair" title={t('reading.nothing.title')} text={t('reading.nothing.text')} />
            }
            ListFooterComponent={patterns.length > 0 ? footer : undefined}
            flush={flush}
        />
    );
}

interface ListHeadingProps {
    index: DialIndex;
    kind: PatternKind;
    point?: DialPoint;
    found: number;
}

export function ListHeading({ index, kind, point, found }: ListHeadingProps): ReactNode {
    const { t } = useTranslation();
    const { nameOf } = usePatternText();
    return (
        <Column gap="none">
            <Text role="heading" aria-level={2} variant="name">
                {point ? nameOf(point) : t(index.acrossRings ? 'reading.betweenRings' : 'reading.wholeChart')}
            </Text>
            <Tally found={found} expected={expectedByChance(index, kind, point)} />
        </Column>
    );
}
