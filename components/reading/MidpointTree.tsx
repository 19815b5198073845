/** The focus point crowns a trunk, and each pair whose midpoint it occupies is a branch with a leaf at either end. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Column, Glyph, Text } from '@/components/ui';
import { themedStyles, usePalette } from '@/contexts/palette';
import { findMidpoints } from '@/hamburg/axes';
import { expectedByChance } from '@/hamburg/chance';
import { formatWithin } from '@/hamburg/degrees';
import type { DialPoint } from '@/hamburg/points';
import { radius, size, space, treeSize } from '@/theme';
import { PatternList } from './PatternList';
import { PointStrip } from './PointStrip';
import { Tally } from './Tally';
import { ROOTS_PATH } from './tree-shapes';
import { TreeBranch, Wood } from './TreeBranch';

export function MidpointTree(): ReactNode {
    const { index } = useWorkspace();
    const { focus } = useSelection();
    const branches = focus ? findMidpoints(index, focus) : [];
    return (
        <PatternList
            patterns={branches}
            renderRow={(branch) => <TreeBranch branch={branch} />}
            footer={<Roots />}
            flush
        >
            <PointStrip points={index.points} value={focus} />
            {focus && <Crown point={focus} branchCount={branches.length} />}
        </PatternList>
    );
}

function Crown({ point, branchCount }: { point: DialPoint; branchCount: number }): ReactNode {
    const styles = useStyles();
    const { gold } = usePalette();
    const { index } = useWorkspace();
    const { nameOf } = usePatternText();
    return (
        <Column gap="none" centred>
            <Text role="heading" aria-level={2} variant="name" centred>
                {`${nameOf(point)} · ${formatWithin(point.lonDeg, index.dial)}`}
            </Text>
            <Tally found={branchCount} expected={expectedByChance(index, 'midpoint', point)} centred />
            <View style={styles.halo}>
                <View style={styles.crown}>
                    <Glyph name={point.key} size={treeSize.crownGlyph} color={gold} />
                </View>
            </View>
            {branchCount > 0 && <View style={styles.neck} />}
        </Column>
    );
}

function Roots(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Column style={styles.roots}>
            <Wood path={ROOTS_PATH} height={treeSize.roots} />
            <Text variant="caption" tone="quiet" centred>
                {t('reading.midpoints.legend')}
            </Text>
        </Column>
    );
}

const useStyles = themedStyles((palette) => ({
    halo: { marginTop: space.md, padding: space.sm, borderRadius: radius.pill, backgroundColor: palette.goldSoft },
    crown: {
        width: treeSize.crown,
        height: treeSize.crown,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: size.boldLine,
        borderColor: palette.goldEdge,
        backgroundColor: palette.card,
    },
    // It crosses the halo above, and the gap under the list's header below.
    neck: { width: treeSize.trunk, height: space.xl, marginVertical: -space.sm, backgroundColor: palette.edge },
    roots: { alignSelf: 'center', width: '100%', maxWidth: size.dialog },
}));
