/** Polar drawing about the origin: 0° at the top, angles running anticlockwise. */
import { RAD_PER_DEG, wrapDeg } from '@/astronomy/angles';

export interface Xy {
    x: number;
    y: number;
}

export const tidy = (value: number): number => Math.round(value * 100) / 100;

export function xyAt(radius: number, angleDeg: number): Xy {
    return { x: tidy(-radius * Math.sin(angleDeg * RAD_PER_DEG)), y: tidy(-radius * Math.cos(angleDeg * RAD_PER_DEG)) };
}

export function pathThrough(...corners: Xy[]): string {
    return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

export function spokePath(angleDeg: number, fromRadius: number, toRadius: number): string {
    return pathThrough(xyAt(fromRadius, angleDeg), xyAt(toRadius, angleDeg));
}

/** In two halves, so that it can close into a circle. */
export function arcPath(radius: number, centreDeg = 0, reachDeg = 180): string {
    const [from, ...rest] = [-1, 0, 1].map((side) => xyAt(radius, wrapDeg(centreDeg + side * Math.min(reachDeg, 180))));
    return pathThrough(from) + rest.map(({ x, y }) => `A${radius} ${radius} 0 0 0 ${x} ${y}`).join('');
}
