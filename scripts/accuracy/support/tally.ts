/** Collects what a check finds: the worst error of each quantity, and every item that is wrong, missing or extra. */
import { ARCSEC_PER_DEG, distanceDeg } from '@/astronomy/angles';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';

/** One limit, or a limit by quantity with a default. */
export type Limit = number | { default: number; [quantity: string]: number };

interface Measure {
    error: number;
    limit: number;
    unit: string;
    where: string;
}

const limitOf = (limit: Limit, quantity: string): number =>
    typeof limit === 'number' ? limit : (limit[quantity] ?? limit.default);

const describe = (quantity: string, { error, limit, unit, where }: Measure): string =>
    `${quantity.padEnd(18)} worst ${Number(error.toPrecision(3))}${unit}, limit ${limit}${unit} (${where})`;

/** In each method, `where` names the case for whoever reads the report. */
export class Tally {
    private readonly worst = new Map<string, Measure>();
    private readonly matches = new Map<string, number>();
    private readonly mismatches: string[] = [];

    /** An error in any unit. NaN counts as infinitely wrong. */
    measure(quantity: string, signedError: number, limit: Limit, unit: string, where: string): void {
        const error = Number.isNaN(signedError) ? Infinity : Math.abs(signedError);
        const entry = { error, limit: limitOf(limit, quantity), unit, where };
        const held = this.worst.get(quantity);
        if (!held || error - entry.limit > held.error - held.limit) this.worst.set(quantity, entry);
    }

    /** Two angles in degrees, held to a limit in arc-seconds. An absent angle fails. */
    angle(quantity: string, actualDeg: number | undefined, expectedDeg: number, arcsec: Limit, where: string): void {
        this.measure(quantity, distanceDeg((actualDeg ?? NaN) - expectedDeg) * ARCSEC_PER_DEG, arcsec, '″', where);
    }

    /** Two ordered lists of Julian days, held to a limit in seconds. A missing or extra moment fails. */
    moments(quantity: string, actualJd: number[], expectedJd: number[], seconds: Limit, where: string): void {
        if (!this.equal(`${quantity} count`, actualJd.length, expectedJd.length, where)) return;
        expectedJd.forEach((jd, index) =>
            this.measure(quantity, (actualJd[index] - jd) * SECONDS_PER_DAY, seconds, ' s', `${where}, JD ${jd}`),
        );
    }

    /** Counts, kinds or lists that must be the same, compared as JSON. Returns whether they are. */
    equal(quantity: string, actual: unknown, expected: unknown, where: string): boolean {
        const [found, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
        if (found === wanted) this.matches.set(quantity, (this.matches.get(quantity) ?? 0) + 1);
        else this.mismatches.push(`${quantity}: ${found} instead of ${wanted} (${where})`);
        return found === wanted;
    }

    summary(): string[] {
        return [
            ...[...this.worst].map(([quantity, measure]) => describe(quantity, measure)),
            ...[...this.matches].map(([quantity, count]) => `${quantity.padEnd(18)} ${count} identical`),
        ];
    }

    failures(): string[] {
        if (this.worst.size + this.matches.size + this.mismatches.length === 0) return ['Nothing was compared'];
        const over = [...this.worst].filter(([, { error, limit }]) => !(error <= limit));
        return [...over.map(([quantity, measure]) => describe(quantity, measure)), ...this.mismatches];
    }
}
