/** Turns a function of time into the shortest packed Chebyshev series that follows it within a tolerance. */
import { signedDeg, wrapDeg } from '@/astronomy/angles';
import { BASE64_DIGITS, Series, TABLES_SPAN_DAYS, TABLES_START_JD, type PackedSeries } from '@/astronomy/series';

export interface Quantity {
    valueAt: (jdTt: number) => number;
    segmentDays: number;
    tolerance: number;
    /** In degrees, and may pass from 360° to 0°. */
    isLongitude?: boolean;
}

/** Rounding to a tenth of the tolerance uses up about half of it, at worst; dropped terms take the rest. */
const UNITS_PER_TOLERANCE = 10;

/** Half as many again as the longest series, so that the samples show a fit's error as well as make it. */
const NODES = 56;
const NODE_ANGLES = Array.from({ length: NODES }, (_, node) => (Math.PI * (node + 0.5)) / NODES);
const BASIS = NODE_ANGLES.map((_, degree) =>
    NODE_ANGLES.map((angle) => ((degree === 0 ? 1 : 2) * Math.cos(degree * angle)) / NODES),
);

interface Segment {
    times: number[];
    values: number[];
    coefficients: number[];
}

function sampleSegment({ valueAt, segmentDays, isLongitude }: Quantity, index: number): Segment {
    const times = NODE_ANGLES.map((angle) => TABLES_START_JD + segmentDays * (index + (1 + Math.cos(angle)) / 2));
    const values = times.map((jdTt) => valueAt(jdTt));
    if (isLongitude) {
        values[0] = wrapDeg(values[0]);
        for (let k = 1; k < NODES; k++) values[k] = values[k - 1] + signedDeg(values[k] - values[k - 1]);
    }
    const coefficients = BASIS.map((row) => row.reduce((sum, weight, node) => sum + weight * values[node], 0));
    return { times, values, coefficients };
}

/** Zero has no digit, so a coefficient that never changes takes no room. */
function toDigits(integer: number): string {
    return integer === 0 ? '' : toDigits(Math.floor(integer / 64)) + BASE64_DIGITS[integer % 64];
}

function pack(segments: Segment[], terms: number, segmentDays: number, unit: number): PackedSeries {
    const rows = segments.map(({ coefficients }) => coefficients.slice(0, terms).map((c) => Math.round(c / unit)));
    const columns = rows[0].map((_, degree) => rows.map((row) => row[degree]));
    const floors = columns.map((column) => Math.min(...column));
    const widths = columns.map((column, degree) => toDigits(Math.max(...column) - floors[degree]).length);
    const write = (integer: number, degree: number) =>
        toDigits(integer - floors[degree]).padStart(widths[degree], BASE64_DIGITS[0]);
    return { segmentDays, unit, floors, widths, digits: rows.map((row) => row.map(write).join('')).join('') };
}

/** The result is proved with the app's own decoder, at every sample. */
export function fit(quantity: Quantity): PackedSeries {
    const { segmentDays, tolerance } = quantity;
    const segments = Array.from({ length: TABLES_SPAN_DAYS / segmentDays }, (_, k) => sampleSegment(quantity, k));
    for (let terms = 3; terms <= (2 * NODES) / 3; terms += 2) {
        if (segments.some(({ coefficients }) => Math.abs(coefficients[terms]) > tolerance)) continue;
        const packed = pack(segments, terms, segmentDays, tolerance / UNITS_PER_TOLERANCE);
        const series = new Series(packed);
        const follows = ({ times, values }: Segment) =>
            times.every((jdTt, node) => Math.abs(series.valueAt(jdTt) - values[node]) <= tolerance);
        if (segments.every(follows)) return packed;
    }
    throw new Error(`Segments of ${segmentDays} days are too long for a tolerance of ${tolerance}`);
}
