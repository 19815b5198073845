/** A body's position on every day of the tables, and between days by interpolation. */
import { TABLES_SPAN_DAYS, TABLES_START_JD } from '@/astronomy/series';
import { scale, subtract, vectorAt, type StateVector, type Vector } from '@/astronomy/vectors';

/** The polynomial through this many days follows the Moon and Mercury to 0.001″. */
const POINTS = 16;
const DIFFERENCE_DAYS = 1 / 64;

export const TRACK_START_JD = TABLES_START_JD - POINTS;
export const TRACK_END_JD = TABLES_START_JD + TABLES_SPAN_DAYS + POINTS;

/** The barycentric weights of evenly spaced points: binomial coefficients of alternating sign. */
const WEIGHTS = [1];
for (let k = 1; k < POINTS; k++) WEIGHTS.push((-WEIGHTS[k - 1] * (POINTS - k)) / k);

/** In au, on the ecliptic of J2000. */
export class Track {
    private readonly samples = new Float64Array(3 * (TRACK_END_JD - TRACK_START_JD + 1));

    record(jdTt: number, position: Vector): void {
        this.samples.set(position, 3 * (jdTt - TRACK_START_JD));
    }

    readonly positionAt = (jdTt: number): Vector => {
        const { samples } = this;
        const day = jdTt - TRACK_START_JD;
        if (Number.isInteger(day)) return vectorAt(samples, 3 * day);
        const firstDay = Math.ceil(day) - POINTS / 2;
        let [x, y, z, total] = [0, 0, 0, 0];
        for (let k = 0; k < POINTS; k++) {
            const weight = WEIGHTS[k] / (day - firstDay - k);
            const index = 3 * (firstDay + k);
            x += weight * samples[index];
            y += weight * samples[index + 1];
            z += weight * samples[index + 2];
            total += weight;
        }
        return [x / total, y / total, z / total];
    };

    stateAt(jdTt: number): StateVector {
        const change = subtract(this.positionAt(jdTt + DIFFERENCE_DAYS), this.positionAt(jdTt - DIFFERENCE_DAYS));
        return { position: this.positionAt(jdTt), velocity: scale(change, 1 / (2 * DIFFERENCE_DAYS)) };
    }
}
