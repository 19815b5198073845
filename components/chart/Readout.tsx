/** What stands on the pointer's axis, as chips, and the explanation of the one that was tapped. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePointerDeg } from '@/components/dial/pointer';
import { Card, Chip, ChipRow, Column, IconButton, Inline, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { readAxis } from '@/hamburg/axes';
import { formatSignedOrb } from '@/hamburg/degrees';
import { isUncertain, makePattern, type Pattern } from '@/hamburg/pattern';
import { radius, size, space } from '@/theme';
import { Explanation } from './Explanation';
import { RingGlyph } from './RingGlyph';
import { usePatternText } from './use-pattern-text';
import { useSelection, useWorkspace } from './workspace-context';

/** About as many as a phone shows at once: a drag redraws only these. */
const FIRST_CHIPS = 5;

export function Readout(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { index, pointer } = useWorkspace();
    const { selected, select } = useSelection();
    const axisDeg = usePointerDeg(pointer, 'readout');
    const [tapped, setTapped] = useState<Pattern>();
    const [unrolledAtDeg, setUnrolledAtDeg] = useState<number>();
    const { points, midpoints } = readAxis(index, axisDeg);
    const found = [...points, ...midpoints];
    const chips = unrolledAtDeg === axisDeg ? found : found.slice(0, FIRST_CHIPS);
    const explained = tapped === selected ? found.find(({ id }) => id === tapped?.id) : undefined;

    const explain = (pattern?: Pattern): void => {
        setTapped(pattern);
        select(pattern);
    };
    return (
        <>
            <ChipRow label={t('dial.onAxis')} bare scroll>
                {chips.map((pattern, place) => (
                    <AxisChip key={place} pattern={pattern} open={pattern === explained} onToggle={explain} />
                ))}
                {chips.length < found.length && (
                    <Chip
                        role="button"
                        label={t('dial.more', { number: found.length - chips.length })}
                        onPress={() => setUnrolledAtDeg(axisDeg)}
                    />
                )}
                {found.length === 0 && (
                    <Text variant="small" tone="quiet" style={styles.empty}>
                        {t('dial.emptyAxis')}
                    </Text>
                )}
            </ChipRow>
            {explained && <ExplanationCard pattern={withOccupant(explained, points)} onClose={() => explain()} />}
        </>
    );
}

/** With the pointer snapped to a point, a midpoint is read with that point: A/B = C says more than A/B. */
function withOccupant(found: Pattern, occupants: Pattern[]): Pattern {
    const snapped = occupants.find(
        ({ points, orbDeg }) => Math.abs(orbDeg) < 1 / 3600 && !found.points.includes(points[0]),
    );
    if (found.kind !== 'pair' || !snapped) return found;
    return makePattern('midpoint', [...found.points, ...snapped.points], found.orbDeg, found.axisDeg);
}

function AxisChip({
    pattern,
    open,
    onToggle,
}: {
    pattern: Pattern;
    open: boolean;
    onToggle: (pattern?: Pattern) => void;
}): ReactNode {
    const styles = useStyles();
    const { titleOf } = usePatternText();
    const [first, second] = pattern.points;
    const orb = formatSignedOrb(pattern.orbDeg) + (isUncertain(pattern) ? ' ?' : '');
    return (
        <Touch
            label={`${titleOf(pattern)}, ${orb}`}
            aria-expanded={open}
            onPress={() => onToggle(open ? undefined : pattern)}
            style={[styles.chip, open && styles.open]}
        >
            <RingGlyph point={first} />
            {second && (
                <Text variant="small" tone="quiet">
                    /
                </Text>
            )}
            {second && <RingGlyph point={second} />}
            <Text variant="caption" tone={open ? 'gold' : 'reading'} style={styles.orb}>
                {orb}
            </Text>
        </Touch>
    );
}

function ExplanationCard({ pattern, onClose }: { pattern: Pattern; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const { titleOf, detailOf } = usePatternText();
    return (
        <Card aria-live="polite">
            <Inline top>
                <Column gap="none" fill>
                    <Text variant="name">{titleOf(pattern)}</Text>
                    <Text
                        variant="small"
                        tone="quiet"
                    >{`${detailOf(pattern)} · ${formatSignedOrb(pattern.orbDeg)}`}</Text>
                </Column>
                <IconButton icon="x" label={t('common.close')} onPress={onClose} />
            </Inline>
            <Explanation pattern={pattern} />
        </Card>
    );
}

const useStyles = themedStyles((palette) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.sm,
        borderRadius: radius.field,
        borderWidth: size.line,
        borderColor: palette.hairline,
        backgroundColor: palette.card,
    },
    open: { borderColor: palette.gold },
    orb: { paddingLeft: space.xs },
    empty: { paddingVertical: space.md },
}));
