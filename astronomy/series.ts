/** One quantity over the whole range of the ephemeris, as a Chebyshev series for each of many equal segments. */
import { DateOutOfRangeError } from './calendar';

/** The tables run from August 1798 to May 2202: over a year past each end, for searches that overshoot. */
export const TABLES_START_JD = 2378000.5;
export const TABLES_SPAN_DAYS = 147_456;

export const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

const DIGIT_VALUES = new Uint8Array(128);
for (let value = 0; value < 64; value++) DIGIT_VALUES[BASE64_DIGITS.charCodeAt(value)] = value;

/** Coefficient k of a segment is (`floors[k]` + an integer of `widths[k]` base64 digits) × `unit`. */
export interface PackedSeries {
    segmentDays: number;
    unit: number;
    floors: number[];
    widths: number[];
    digits: string;
}

/** Decodes a segment when it is first asked for, and keeps it. */
export class Series {
    private readonly packed: PackedSeries;
    private readonly segmentDays: number;
    /** Always odd, so that the sums can take two terms a round and swap nothing. */
    private readonly terms: number;
    private readonly coefficients: Float64Array;
    private readonly decoded: Uint8Array;

    constructor(packed: PackedSeries) {
        this.packed = packed;
        this.segmentDays = packed.segmentDays;
        this.terms = packed.widths.length;
        this.decoded = new Uint8Array(TABLES_SPAN_DAYS / packed.segmentDays);
        this.coefficients = new Float64Array(this.decoded.length * this.terms);
    }

    /** By Clenshaw's recurrence. */
    valueAt(jdTt: number): number {
        const { coefficients, terms } = this;
        const place = (jdTt - TABLES_START_JD) / this.segmentDays;
        const segment = Math.floor(place);
        if (this.decoded[segment] !== 1) this.decode(segment);
        const twiceX = 4 * (place - segment) - 2;
        const first = segment * terms;
        let even = 0;
        let odd = 0;
        for (let index = first + terms - 1; index > first; index -= 2) {
            even = coefficients[index] - even + twiceX * odd;
            odd = coefficients[index - 1] - odd + twiceX * even;
        }
        return coefficients[first] - even + (twiceX * odd) / 2;
    }

    /** The change in a day: the derivative, which is a series of Chebyshev's second kind. */
    rateAt(jdTt: number): number {
        const { coefficients, terms, segmentDays } = this;
        const place = (jdTt - TABLES_START_JD) / segmentDays;
        const segment = Math.floor(place);
        if (this.decoded[segment] !== 1) this.decode(segment);
        const twiceX = 4 * (place - segment) - 2;
        let even = 0;
        let odd = 0;
        for (let degree = terms - 1, index = segment * terms + degree; degree > 0; degree -= 2, index -= 2) {
            even = degree * coefficients[index] - even + twiceX * odd;
            odd = (degree - 1) * coefficients[index - 1] - odd + twiceX * even;
        }
        return (2 * odd) / segmentDays;
    }

    private decode(segment: number): void {
        const { coefficients, decoded, terms } = this;
        if (!(segment >= 0 && segment < decoded.length)) throw new DateOutOfRangeError();
        const { digits, floors, unit, widths } = this.packed;
        let cursor = segment * (digits.length / decoded.length);
        for (let degree = 0; degree < terms; degree++) {
            let integer = 0;
            for (const end = cursor + widths[degree]; cursor < end; cursor++) {
                integer = integer * 64 + DIGIT_VALUES[digits.charCodeAt(cursor)];
            }
            coefficients[segment * terms + degree] = (floors[degree] + integer) * unit;
        }
        decoded[segment] = 1;
    }
}

/** A table that is neither loaded nor parsed until it is first used. */
export function lazySeries(load: () => PackedSeries): () => Series {
    let series: Series | undefined;
    return () => (series ??= new Series(load()));
}
