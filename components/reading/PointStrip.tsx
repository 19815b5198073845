/** A strip of point chips. A tap selects the point on the dial too. */
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Chip, Choice, Inline } from '@/components/ui';
import { pointPattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { size, space } from '@/theme';

const PITCH = size.touch + space.xs;
/** As many as a phone shows. */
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
    const strip = useRef<FlatList<DialPoint>>(null);
    const ringId = value?.ring ?? rings[0]?.id;
    const shown = points.filter(({ ring }) => ring === ringId);
    const place = shown.findIndex(({ id }) => id === value?.id);
    const offset = Math.max(0, place - CHIPS_BEFORE_CHOSEN) * PITCH;
    const [laidOut, setLaidOut] = useState(false);
    useEffect(() => {
        if (laidOut) strip.current?.scrollToOffset({ offset });
    }, [offset, laidOut]);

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
                <FlatList
                    ref={strip}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    data={shown}
                    keyExtractor={({ id }) => id}
                    initialNumToRender={FIRST_CHIPS}
                    getItemLayout={(_, index) => ({ index, length: PITCH, offset: index * PITCH })}
                    windowSize={3}
                    onLayout={() => setLaidOut(true)}
                    renderItem={({ item }) => (
                        <View style={styles.slot}>
                            <Chip
                                role="radio"
                                label={nameOf(item)}
                                glyph={item.key}
                                chosen={item.id === value?.id}
                                onPress={() => choose(item)}
                                glyphOnly
                            />
                        </View>
                    )}
                />
            </Inline>
        </View>
    );
}

const styles = StyleSheet.create({ slot: { width: PITCH, paddingRight: space.xs } });
