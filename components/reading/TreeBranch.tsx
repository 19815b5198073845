import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Explanation } from '@/components/chart/Explanation';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Card, Glyph, Text, Touch } from '@/components/ui';
import { themedStyles, usePalette } from '@/contexts/palette';
import { formatSignedOrb } from '@/hamburg/degrees';
import { isUncertain, type Pattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { glyphColor, radius, size, space, treeSize } from '@/theme';
import { ShowOnDial } from './ShowOnDial';
import { branchPath, HALF_WIDTH, LEAF_WIDTH, reachOf, viewBoxOf } from './tree-shapes';

const shareOfRow = (width: number): `${number}%` => `${(50 * width) / HALF_WIDTH}%`;

/** One A/B = C of a tree. A tap draws it on the dial, and hangs its meaning under it. */
export function TreeBranch({ branch }: { branch: Pattern }): ReactNode {
    const styles = useStyles();
    const { index } = useWorkspace();
    const { selected, select } = useSelection();
    const { titleOf, detailOf } = usePatternText();
    const unfolded = selected?.id === branch.id;
    const slack = Math.abs(branch.orbDeg) / index.orbDeg;
    const orb = formatSignedOrb(branch.orbDeg);
    return (
        <View style={styles.branch}>
            <View style={styles.trunk} />
            <Touch
                label={[titleOf(branch), detailOf(branch), orb].join(', ')}
                aria-expanded={unfolded}
                onPress={() => select(unfolded ? undefined : branch)}
                style={styles.leaves}
            >
                <View style={StyleSheet.absoluteFill}>
                    <Wood path={branchPath(slack)} height={treeSize.branch} lit={unfolded} />
                </View>
                <Leaf point={branch.points[0]} lit={unfolded} />
                <View style={{ width: shareOfRow(2 * reachOf(slack) - LEAF_WIDTH) }} />
                <Leaf point={branch.points[1]} lit={unfolded} />
                <View style={styles.knot}>
                    <Text
                        variant="tiny"
                        tone={unfolded ? 'onGold' : 'text'}
                        maxFontSizeMultiplier={1.3}
                        style={[styles.orb, unfolded && styles.litOrb]}
                    >
                        {isUncertain(branch) ? `${orb} ?` : orb}
                    </Text>
                </View>
            </Touch>
            {unfolded && (
                <Card style={styles.meaning}>
                    <View>
                        <Text variant="name">{titleOf(branch)}</Text>
                        <Text variant="small" tone="quiet">{`${detailOf(branch)} · ${orb}`}</Text>
                    </View>
                    <Explanation pattern={branch} />
                    <ShowOnDial />
                </Card>
            )}
        </View>
    );
}

/** An outline from tree-shapes.ts, stretched across the tree. */
export function Wood({ path, height, lit }: { path: string; height: number; lit?: boolean }): ReactNode {
    const { goldEdge, edge } = usePalette();
    return (
        <Svg aria-hidden width="100%" height={height} viewBox={viewBoxOf(height)} preserveAspectRatio="none">
            <Path d={path} fill={lit ? goldEdge : edge} />
        </Svg>
    );
}

function Leaf({ point, lit }: { point: DialPoint; lit: boolean }): ReactNode {
    const styles = useStyles();
    const palette = usePalette();
    const { rings } = useWorkspace();
    const { nameOf } = usePatternText();
    const color = rings.find(({ id }) => id === point.ring)?.color ?? glyphColor(point.key, palette);
    return (
        <View style={styles.leaf}>
            <View style={[styles.disc, { borderColor: lit ? palette.goldEdge : color }]}>
                <Glyph name={point.key} color={color} />
            </View>
            <Text variant="caption" tone={lit ? 'gold' : 'reading'} centred>
                {nameOf(point)}
            </Text>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    branch: { alignSelf: 'center', width: '100%', maxWidth: size.dialog },
    trunk: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: '50%',
        marginLeft: -treeSize.trunk / 2,
        width: treeSize.trunk,
        backgroundColor: palette.edge,
    },
    leaves: { flexDirection: 'row', justifyContent: 'center', minHeight: treeSize.branch, paddingBottom: space.sm },
    leaf: { width: shareOfRow(LEAF_WIDTH), alignItems: 'center' },
    disc: {
        width: treeSize.leaf,
        height: treeSize.leaf,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: size.line,
        backgroundColor: palette.card,
    },
    knot: { position: 'absolute', top: space.sm, left: 0, right: 0, alignItems: 'center' },
    orb: {
        paddingHorizontal: space.sm,
        paddingVertical: space.xs / 2,
        borderRadius: radius.field,
        overflow: 'hidden',
        backgroundColor: palette.chip,
    },
    litOrb: { backgroundColor: palette.goldFill[0] },
    meaning: { marginBottom: space.lg, borderWidth: size.line, borderColor: palette.gold },
}));
