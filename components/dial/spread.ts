/** Moves crowded glyphs apart by as little as will do. */

/** Neighbours that touch. It starts at item `first`, which stands at `startSumDeg / count`. */
interface Cluster {
    first: number;
    count: number;
    /** The sum of where each member, if it had its way, would put the first. */
    startSumDeg: number;
    /** With the gap after the last member. */
    lengthDeg: number;
}

const startDeg = (cluster: Cluster): number => cluster.startSumDeg / cluster.count;

/**
 * Takes ascending angles, and the gap needed after each, which together must fit the circle. Each cluster spreads about
 * the mean of its true angles, in order, across 0° too. The results ascend, and may lie outside 0–360.
 */
export function spreadAngles(anglesDeg: readonly number[], gapsDeg: readonly number[]): number[] {
    const clusters = anglesDeg.map((startSumDeg, first) => ({
        first,
        count: 1,
        startSumDeg,
        lengthDeg: gapsDeg[first],
    }));
    const turnAfter = (at: number): number => (at === clusters.length - 1 ? 360 : 0);
    const presses = (cluster: Cluster, at: number): boolean =>
        startDeg(cluster) + cluster.lengthDeg > startDeg(clusters[(at + 1) % clusters.length]) + turnAfter(at);

    for (let at = clusters.findIndex(presses); at >= 0 && clusters.length > 1; at = clusters.findIndex(presses)) {
        const cluster = clusters[at];
        const turnDeg = turnAfter(at);
        const [next] = clusters.splice((at + 1) % clusters.length, 1);
        cluster.startSumDeg += next.startSumDeg + next.count * (turnDeg - cluster.lengthDeg);
        cluster.count += next.count;
        cluster.lengthDeg += next.lengthDeg;
    }

    const shownDeg = [...anglesDeg];
    for (const cluster of clusters) {
        let angleDeg = startDeg(cluster);
        for (let item = cluster.first; item < cluster.first + cluster.count; item++) {
            shownDeg[item % anglesDeg.length] = item < anglesDeg.length ? angleDeg : angleDeg - 360;
            angleDeg += gapsDeg[item % anglesDeg.length];
        }
    }
    return shownDeg;
}
