/** A strip of point chips. A tap selects the point on the dial too. */
import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Chip, Choice, Inline } from '@/components/ui';
import { pointPattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { size, space } from '@/theme';

const PITCH = size.touch + space.xs;
/** As many as a phone shows. The others follow at once. */
const FIRST_CHIPS = 8;
const CHIPS_BEFORE_CHOSEN = 2.5;

interface PointStripProps {
    points: readonly DialPoint[];
    value?: DialPoint;
    onChange?: (point?: DialPoint) => void;
    /** Offers a first chip that stands for no point in particular. */
    wholeLabel?: string;
}

export function PointStrip({ points, value, onChange, wholeLabel }: PointStripProps): ReactNode {
    const { t } = useTranslation();
    const { select } = useSelection();
    const { nameOf } = usePatternText();
    const rings = useWorkspace().rings.filter(({ id }) => points.some(({ ring }) => ring === id));
    const strip = useRef<ScrollView>(null);
    const ringId = value?.ring ?? rings[0]?.id;
    const shown = points.filter(({ ring }) => ring === ringId);
    const place = shown.findIndex(({ id }) => id === value?.id);
    const offset = Math.max(0, place - CHIPS_BEFORE_CHOSEN) * PITCH;
    const whole = useDeferredValue(true, false);
    useEffect(() => {
        if (!whole) return;
        const frame = requestAnimationFrame(() => strip.current?.scrollTo({ x: offset }));
        return () => cancelAnimationFrame(frame);
    }, [offset, whole]);

    const choose = (point?: DialPoint): void => {
        onChange?.(point);
        select(point && pointPattern(point));
    };
    const chooseRing = (id: string): void => {
        const ofRing = points.filter(({ ring }) => ring === id);
        choose(ofRing.find(({ key }) => key === value?.key) ?? ofRing[0]);
    };
    return (
        <View>
            {rings.length > 1 && (
                <Choice
                    label={t('reading.ring')}
                    options={rings.map(({ id, label = id }) => ({ value: id, label }))}
                    value={value?.ring}
                    onChange={chooseRing}
                    bare
                    scroll
                />
            )}
            <Inline role="radiogroup" aria-label={t('reading.kind.point')}>
                {!!wholeLabel && <Chip role="radio" label={wholeLabel} chosen={!value} onPress={() => choose()} />}
                <ScrollView
                    ref={strip}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.chips}
                >
                    {(whole ? shown : shown.slice(0, FIRST_CHIPS)).map((point) => (
                        <Chip
                            key={point.id}
                            role="radio"
                            label={nameOf(point)}
                            glyph={point.key}
                            chosen={point.id === value?.id}
                            onPress={() => choose(point)}
                            glyphOnly
                        />
                    ))}
                </ScrollView>
            </Inline>
        </View>
    );
}

const styles = StyleSheet.create({ chips: { gap: space.xs } });
