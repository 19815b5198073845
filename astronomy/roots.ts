/** The app's one root finder. */

/**
 * Where a continuous function crosses zero between two bounds at which its signs differ, to within the tolerance.
 * This is Ridders' method: each round bisects, which guarantees an end, then leaps to where a smooth curve through
 * the three values would cross, which usually makes it three or four rounds.
 */
export function findRoot(valueAt: (x: number) => number, low: number, high: number, tolerance: number): number {
    let lowValue = valueAt(low);
    let highValue = valueAt(high);
    if (!(lowValue * highValue <= 0)) throw new RangeError(`No change of sign between ${low} and ${high}`);

    function narrowAt(x: number): number {
        const value = valueAt(x);
        if (value > 0 === lowValue > 0) {
            low = x;
            lowValue = value;
        } else {
            high = x;
            highValue = value;
        }
        return value;
    }

    while (high - low > tolerance && lowValue !== 0 && highValue !== 0) {
        const halfWidth = (high - low) / 2;
        const middle = low + halfWidth;
        if (middle === low || middle === high) break;
        const product = lowValue * highValue;
        const direction = Math.sign(lowValue);
        const value = narrowAt(middle);
        const leap = middle + (halfWidth * direction * value) / Math.sqrt(value * value - product);
        // A leap that has converged is pushed just past the root, so that the far bound closes in too.
        const inside = Math.min(Math.max(leap, low + tolerance / 2), high - tolerance / 2);
        if (value !== 0 && inside > low && inside < high) narrowAt(inside);
    }
    return lowValue === 0 ? low : low + ((high - low) * lowValue) / (lowValue - highValue);
}
