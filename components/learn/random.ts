/** Chance that a seed repeats. */

/** Gives a whole number from 0 up to, but not including, the bound. */
export type Random = (bound: number) => number;

/** A Weyl sequence on the golden ratio, stirred with the constants of MurmurHash3's finaliser. */
export function seededRandom(seed: number): Random {
    let state = seed | 0;
    return (bound) => {
        state = (state + 0x9e3779b9) | 0;
        const once = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
        const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
        return Math.floor((((twice ^ (twice >>> 16)) >>> 0) / 2 ** 32) * bound);
    };
}

export function shuffled<T>(items: readonly T[], random: Random): T[] {
    const deck = [...items];
    for (let last = deck.length - 1; last > 0; last--) {
        const drawn = random(last + 1);
        const kept = deck[last];
        deck[last] = deck[drawn];
        deck[drawn] = kept;
    }
    return deck;
}
