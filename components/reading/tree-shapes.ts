/** The outlines of a midpoint tree. Across, the trunk is at 0 and the edges at ±100; heights are in points. */
import { treeSize } from '@/theme';

export const HALF_WIDTH = 100;
/** The room for a leaf's name. */
export const LEAF_WIDTH = 64;

const SHORTEST_REACH = 40;
const LONGEST_REACH = HALF_WIDTH - LEAF_WIDTH / 2;
const STOUTEST = 5;
const THINNEST = 1;
const ROOT_REACHES = [30, 12];

/** `slack` is the share of the orb that a midpoint uses: an exact one has a short, stout branch. */
export function reachOf(slack: number): number {
    return SHORTEST_REACH + slack * (LONGEST_REACH - SHORTEST_REACH);
}

/** Two mirrored limbs, which leave the trunk at `forkY` and taper to their tips at `tipY`. */
function limbs(reach: number, forkY: number, tipY: number, girth: number): string {
    const inward = Math.sign(tipY - forkY);
    const crotchY = forkY + inward * 3 * girth;
    const bendY = tipY + (forkY - tipY) / 5;
    return [-reach, reach]
        .map(
            (x) =>
                `M0 ${forkY}Q${x / 12} ${bendY} ${x} ${tipY}v${inward}Q${x / 12} ${bendY + inward * girth} 0 ${crotchY}Z`,
        )
        .join('');
}

export function branchPath(slack: number): string {
    return limbs(reachOf(slack), treeSize.branch, treeSize.leaf / 2, STOUTEST + slack * (THINNEST - STOUTEST));
}

export const ROOTS_PATH = ROOT_REACHES.map((reach, place) =>
    limbs(reach, 0, treeSize.roots * (0.75 + place / 5), STOUTEST),
).join('');

export const viewBoxOf = (height: number): string => `${-HALF_WIDTH} 0 ${2 * HALF_WIDTH} ${height}`;
