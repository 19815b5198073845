/** Turns the pointer under a finger, on the UI thread, and reports taps as points about the dial's centre. */
import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RAD_PER_DEG, signedDeg } from '@/astronomy/angles';
import { durationMs } from '@/theme';
import { angleOn, type DialModel } from './dial-model';
import type { Xy } from './geometry';
import type { Pointer } from './pointer';

/** How often a drag reports where it is. Each follower takes one report in three: as fast as anyone reads. */
const REPORT_EVERY_MS = 40;

/** Less than a scroller waits for (8 on Android, 10 on iOS), so that the dial takes the finger before the page does. */
const DRAG_FROM_POINTS = 6;

function clockMs(): number {
    'worklet';
    return performance.now();
}

export function useDialGesture(
    { side, dial, turnDeg }: DialModel,
    pointer: Pointer,
    onTap: (tap: Xy) => void,
): { gesture: ComposedGesture; angleDeg: SharedValue<number> } {
    const angleDeg = useSharedValue(angleOn({ dial, turnDeg }, pointer.get()));
    const drag = useSharedValue({ fingerDeg: 0, unreportedDeg: 0, reportedAtMs: 0 });

    useEffect(() => {
        const glide = (): void => {
            const fromDeg = angleDeg.get();
            const toDeg = fromDeg + signedDeg(angleOn({ dial, turnDeg }, pointer.get()) - fromDeg);
            angleDeg.set(withTiming(toDeg, { duration: durationMs.quick }));
        };
        glide();
        return pointer.subscribe(({ dragging }) => dragging || glide());
    }, [angleDeg, pointer, dial, turnDeg]);

    const report = (byDeg: number, dragging: boolean): void =>
        pointer.turnTo(pointer.get() + (byDeg * dial) / 360, dragging);
    const fingerDegAt = ({ x, y }: Xy): number => {
        'worklet';
        return Math.atan2(side / 2 - x, side / 2 - y) / RAD_PER_DEG;
    };

    // The pointer turns by as much as the finger does, wherever that is, so the finger need not hide it.
    const pan = Gesture.Pan()
        .withTestId('dial-drag')
        .minDistance(DRAG_FROM_POINTS)
        .onBegin((touch) => drag.set({ fingerDeg: fingerDegAt(touch), unreportedDeg: 0, reportedAtMs: 0 }))
        .onUpdate((touch) => {
            const last = drag.get();
            const fingerDeg = fingerDegAt(touch);
            const byDeg = ((fingerDeg - last.fingerDeg + 540) % 360) - 180;
            const unreportedDeg = last.unreportedDeg + byDeg;
            angleDeg.set(angleDeg.get() + byDeg);
            const nowMs = clockMs();
            if (nowMs - last.reportedAtMs < REPORT_EVERY_MS) return drag.set({ ...last, fingerDeg, unreportedDeg });
            drag.set({ fingerDeg, unreportedDeg: 0, reportedAtMs: nowMs });
            scheduleOnRN(report, unreportedDeg, true);
        })
        .onEnd(() => scheduleOnRN(report, drag.get().unreportedDeg, false));
    const tap = Gesture.Tap().onEnd(({ x, y }, landed) => {
        if (landed) scheduleOnRN(onTap, { x: x - side / 2, y: y - side / 2 });
    });

    return { gesture: Gesture.Race(pan, tap), angleDeg };
}
