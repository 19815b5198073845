/** Where the ecliptic meets the meridian, the horizon and the prime vertical of a place. */
import { RAD_PER_DEG, wrapDeg } from './angles';
import type { Orientation } from './earth-orientation';

export function midheavenDeg({ siderealDeg, obliquityDeg }: Orientation): number {
    const sidereal = siderealDeg * RAD_PER_DEG;
    const x = Math.cos(sidereal) * Math.cos(obliquityDeg * RAD_PER_DEG);
    return wrapDeg(Math.atan2(Math.sin(sidereal), x) / RAD_PER_DEG);
}

/** The orientation at which this longitude is the MC. */
export function orientationOfMidheaven(lonDeg: number, obliquityDeg: number): Orientation {
    const lon = lonDeg * RAD_PER_DEG;
    const y = Math.sin(lon) * Math.cos(obliquityDeg * RAD_PER_DEG);
    return { siderealDeg: wrapDeg(Math.atan2(y, Math.cos(lon)) / RAD_PER_DEG), obliquityDeg };
}

/** The eastern meeting with the horizon. Inside a polar circle it jumps 180° twice a day, to stay in the east. */
export function ascendantDeg({ siderealDeg, obliquityDeg }: Orientation, latDeg: number): number {
    const sinSidereal = Math.sin(siderealDeg * RAD_PER_DEG);
    const cosObliquity = Math.cos(obliquityDeg * RAD_PER_DEG);
    const lean = Math.tan(latDeg * RAD_PER_DEG) * Math.sin(obliquityDeg * RAD_PER_DEG);
    const lon = Math.atan2(Math.cos(siderealDeg * RAD_PER_DEG), -sinSidereal * cosObliquity - lean);
    const isWestern = cosObliquity + lean * sinSidereal < 0;
    return wrapDeg(lon / RAD_PER_DEG + (isWestern ? 180 : 0));
}

/** The western meeting with the prime vertical, which is the horizon of the place 90° away along the meridian. */
export function vertexDeg(orientation: Orientation, latDeg: number): number {
    return wrapDeg(ascendantDeg(orientation, latDeg - 90) + 180);
}
