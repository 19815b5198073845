/** Angles sorted round a circle once, so that their neighbours are found by binary search or in one sweep. */
import { wrapDeg } from '@/astronomy/angles';

/** Rounding must not lose a match that is exactly on the orb, as typed longitudes often are. */
export const SLACK_DEG = 1e-10;

export interface SortedCircle {
    modulusDeg: number;
    /** Ascending, in [0, modulus). */
    anglesDeg: Float64Array;
    /** Where each angle stood before sorting. */
    items: Int32Array;
}

/**
 * The indices of values in [0, limit], smallest value first. Each index rides in the low bits of its value, because a
 * typed array sorts natively, while a comparator costs an interpreted call for each comparison.
 */
export function ascendingOrder(values: Float64Array, limit: number): Int32Array {
    const count = values.length;
    const indexSpan = 2 ** (32 - Math.clz32(count));
    const scale = 2 ** 52 / indexSpan / limit;
    const packed = new Float64Array(count);
    for (let i = 0; i < count; i++) packed[i] = Math.floor(values[i] * scale) * indexSpan + i;
    packed.sort();
    const order = new Int32Array(count);
    for (let i = 0; i < count; i++) order[i] = packed[i] & (indexSpan - 1);
    return order;
}

export function sortCircle(anglesDeg: Float64Array, modulusDeg: number): SortedCircle {
    const wrappedDeg = anglesDeg.map((deg) => wrapDeg(deg, modulusDeg));
    const items = ascendingOrder(wrappedDeg, modulusDeg);
    return { modulusDeg, items, anglesDeg: wrappedDeg.map((_, slot) => wrappedDeg[items[slot]]) };
}

/** The first slot at or after an angle of the circle; one past the last slot when there is none. */
export function slotFrom({ anglesDeg }: SortedCircle, fromDeg: number): number {
    let low = 0;
    let high = anglesDeg.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (anglesDeg[middle] < fromDeg) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** The items within reach of an angle, on either side. */
export function itemsNear(circle: SortedCircle, targetDeg: number, reachDeg: number): number[] {
    const { anglesDeg, items, modulusDeg } = circle;
    const count = items.length;
    const fromDeg = wrapDeg(targetDeg - reachDeg - SLACK_DEG, modulusDeg);
    const toDeg = fromDeg + 2 * (reachDeg + SLACK_DEG);
    const start = slotFrom(circle, fromDeg);
    const found: number[] = [];
    for (let slot = start; slot < count && anglesDeg[slot] <= toDeg; slot++) found.push(items[slot]);
    for (let slot = 0; slot < start && anglesDeg[slot] <= toDeg - modulusDeg; slot++) found.push(items[slot]);
    return found;
}

/** The distance to the first item met in one direction; infinite on an empty circle. */
export function gapDeg(circle: SortedCircle, fromDeg: number, direction: 1 | -1): number {
    const { anglesDeg, modulusDeg } = circle;
    const count = anglesDeg.length;
    if (count === 0) return Infinity;
    const startDeg = wrapDeg(fromDeg, modulusDeg);
    const slot = (slotFrom(circle, startDeg) + (direction > 0 ? 0 : count - 1)) % count;
    return wrapDeg(direction * (anglesDeg[slot] - startDeg), modulusDeg);
}
