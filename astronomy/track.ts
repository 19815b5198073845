/** A body's position at evenly spaced instants, and between them by interpolation. */
import { TABLES_SPAN_DAYS, TABLES_START_JD } from './series';
import { vectorAt, type Vector } from './vectors';

/** Room to interpolate at the very ends of the tables. Every step divides it. */
const OVERHANG_DAYS = 32;

export const TRACK_START_JD = TABLES_START_JD - OVERHANG_DAYS;
export const TRACK_END_JD = TABLES_START_JD + TABLES_SPAN_DAYS + OVERHANG_DAYS;

/** In au, on the ecliptic of J2000. */
export class Track {
    private readonly stepDays: number;
    private readonly samples: Float64Array;
    /** Those of Lagrange's barycentric formula on even steps: binomial coefficients of alternating sign. */
    private readonly weights = [1];

    /** Interpolates through an even number of points. */
    constructor(stepDays: number, points: number) {
        this.stepDays = stepDays;
        this.samples = new Float64Array(3 * ((TRACK_END_JD - TRACK_START_JD) / stepDays + 1));
        for (let k = 1; k < points; k++) this.weights.push((-this.weights[k - 1] * (points - k)) / k);
    }

    record(jdTt: number, position: Vector): void {
        this.samples.set(position, (3 * (jdTt - TRACK_START_JD)) / this.stepDays);
    }

    readonly positionAt = (jdTt: number): Vector => {
        const { samples, weights } = this;
        const place = (jdTt - TRACK_START_JD) / this.stepDays;
        if (Number.isInteger(place)) return vectorAt(samples, 3 * place);
        let x = 0;
        let y = 0;
        let z = 0;
        let total = 0;
        for (let k = 0, step = Math.ceil(place) - weights.length / 2; k < weights.length; k++, step++) {
            const weight = weights[k] / (place - step);
            x += weight * samples[3 * step];
            y += weight * samples[3 * step + 1];
            z += weight * samples[3 * step + 2];
            total += weight;
        }
        return [x / total, y / total, z / total];
    };
}
