import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DialIndex } from '@/hamburg/dial-index';
import type { Pattern } from '@/hamburg/pattern';
import { DIAL_NAMES } from '@/i18n/format';
import { radius } from '@/theme';
import { ChordLayer } from './ChordLayer';
import { glyphNear, type DialModel, type PlacedGlyph } from './dial-model';
import { DialFace } from './DialFace';
import type { Pointer } from './pointer';
import { PointerLayer } from './PointerLayer';
import { useDialGesture } from './use-dial-gesture';

/** So near the pivot a drag would only jerk the pointer. A swipe there scrolls the page, which the dial can fill. */
const MIDDLE_SHARE = 0.9;

interface DialProps {
    model: DialModel;
    index: DialIndex;
    pointer: Pointer;
    selected?: Pattern;
    /** What a screen reader is told, where no readout stands beside the dial. */
    label?: string;
    /** With no glyph when the tap fell on none. */
    onTap?: (glyph?: PlacedGlyph) => void;
}

/** A live dial: its face, the chords and the pointer. It owns no state. */
export function Dial({ model, index, pointer, selected, label, onTap }: DialProps): ReactNode {
    const { t } = useTranslation();
    const { gesture, angleDeg } = useDialGesture(model, pointer, (tap) => onTap?.(glyphNear(model, tap)));
    return (
        <View style={styles.stage}>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    collapsable={false}
                    role="img"
                    aria-label={label ?? t('dial.drawing', { dial: DIAL_NAMES[model.dial] })}
                    style={[styles.disc, { width: model.side, height: model.side }]}
                >
                    <View style={styles.layers}>
                        <DialFace model={model} />
                        <ChordLayer model={model} index={index} pointer={pointer} selected={selected} />
                        <PointerLayer
                            model={model}
                            angleDeg={angleDeg}
                            orbDeg={index.orbDeg}
                            crossArms={index.crossArms}
                        />
                    </View>
                </View>
            </GestureDetector>
            <View collapsable={false} style={[styles.middle, { width: model.hubRadius * MIDDLE_SHARE }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { alignItems: 'center', justifyContent: 'center' },
    // On Android, gestures pass through a view that has no background drawable; the radius gives it one.
    middle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill, pointerEvents: 'box-only' },
    disc: { borderRadius: radius.pill },
    layers: { pointerEvents: 'none', overflow: 'hidden' },
});
