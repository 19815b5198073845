/** Octant's mark: an eight-pointed star in a graduated ring, in a box from −50 to 50. */

const spoke = (turn: number, radius: number): string =>
    `${(radius * Math.sin(turn * 2 * Math.PI)).toFixed(2)} ${(-radius * Math.cos(turn * 2 * Math.PI)).toFixed(2)}`;

const STAR_RADII = [36, 8, 20, 8];

export const EMBLEM = {
    viewBox: '-50 -50 100 100',
    ringRadius: 47,
    star: `M${Array.from({ length: 16 }, (_, index) => spoke(index / 16, STAR_RADII[index % 4])).join('L')}Z`,
    ticks: Array.from(
        { length: 48 },
        (_, index) => `M${spoke(index / 48, 47)}L${spoke(index / 48, index % 6 ? 43.5 : 39.5)}`,
    ).join(''),
};
