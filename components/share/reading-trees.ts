/** The midpoint trees of a chart's personal points, with the texts that a shared reading gives for them. */
import { indexRings } from '@/components/chart/chart-rings';
import { ownTextsOf } from '@/components/dictionary/own-texts';
import type { Dictionary, Entry } from '@/content/dictionary';
import { combinationHeadword } from '@/content/headwords';
import { findMidpoints } from '@/hamburg/axes';
import type { Pattern } from '@/hamburg/pattern';
import { isPersonal, type DialPoint } from '@/hamburg/points';
import type { Interpretation } from '@/records/interpretation';
import type { SharedChart } from './shared-chart';

/** A wide orb over three rings would give hundreds a tree. */
const MOST_BRANCHES = 30;

export interface Meaning {
    entry: Entry;
    /** The user's own texts, each under the title of the entry that it was written for. */
    own: { title: string; body: string }[];
}

export interface Tree extends Meaning {
    root: DialPoint;
    /** The tightest first. */
    branches: (Meaning & { pattern: Pattern })[];
    widerCount: number;
}

export function readingTrees(
    { rings, view }: SharedChart,
    dictionary: Dictionary,
    interpretations: readonly Interpretation[],
): Tree[] {
    const entryOf = (points: DialPoint[]): Entry => dictionary.entry(combinationHeadword(points.map(({ key }) => key)));
    const ownOf = (entry: Entry): Meaning['own'] =>
        ownTextsOf(interpretations, entry)
            .filter(({ lang }) => lang === dictionary.language)
            .map(({ body }) => ({ title: entry.title, body }));

    /** What the user wrote for A/B also speaks for A/B = C. */
    function meaningOf(points: DialPoint[]): Meaning {
        const entry = entryOf(points);
        const pair = entryOf(points.slice(0, 2));
        return { entry, own: (pair.key === entry.key ? [entry] : [entry, pair]).flatMap(ownOf) };
    }

    const index = indexRings(rings, view);
    return index.points
        .filter(({ key }) => isPersonal(key))
        .map((root) => {
            const found = findMidpoints(index, root);
            const branches = found
                .slice(0, MOST_BRANCHES)
                .map((pattern) => ({ pattern, ...meaningOf(pattern.points) }));
            return { root, ...meaningOf([root]), branches, widerCount: found.length - branches.length };
        });
}
