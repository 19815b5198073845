/** Binary search over anything sorted. */

/** The first index under `count` from which on a test holds, or `count` if it never does. */
export function firstIndexWhere(count: number, holds: (index: number) => boolean): number {
    let low = 0;
    let high = count;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (holds(middle)) high = middle;
        else low = middle + 1;
    }
    return low;
}
