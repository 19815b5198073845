/** The offsets that each IANA zone keeps from 1800 to 2200, decoded a zone at a time. */

export const PERIOD_KINDS = ['standard', 'summer', 'local-mean', 'named-mean'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** The character code that stands for a zone's first step. */
export const FIRST_STEP_CODE = 35;

export interface ZoneAsset {
    version: string;
    /**
     * `steps` are a zone's distinct periods, parted by spaces: `length,offset,kind` in base 36 and seconds, the first
     * length counted from 1970. `order` strings them together, a character a period.
     */
    zones: Record<string, [steps: string, order: string]>;
    aliases: Record<string, string>;
}

/** A stretch of unchanged clocks. */
export interface Period {
    /** The Unix second at which the next period starts. */
    endSeconds: number;
    offsetSeconds: number;
    kind: PeriodKind;
}

/** Loaded on first use, yet synchronously. */
const asset = (): ZoneAsset => require('@/assets/places/zones.json');

const decoded = new Map<string, Period[]>();

function decode([steps, order]: [string, string]): Period[] {
    const fields = steps.split(' ').map((step) => step.split(',').map((field) => parseInt(field, 36)));
    const periods: Period[] = [];
    let endSeconds = 0;
    for (let index = 0; index < order.length; index++) {
        const step = fields[order.charCodeAt(index) - FIRST_STEP_CODE];
        endSeconds = index === order.length - 1 ? Infinity : endSeconds + step[0];
        periods.push({ endSeconds, offsetSeconds: step[1], kind: PERIOD_KINDS[step[2]] });
    }
    return periods;
}

/** A zone's present name (`Asia/Calcutta` gives `Asia/Kolkata`), or nothing if it is unknown. */
export function canonicalZone(timeZone: string | null | undefined): string | undefined {
    if (!timeZone) return undefined;
    const { zones, aliases } = asset();
    if (Object.hasOwn(zones, timeZone)) return timeZone;
    return Object.hasOwn(aliases, timeZone) ? aliases[timeZone] : undefined;
}

/** A zone's periods in order, or nothing if it is unknown. */
export function periodsOf(timeZone: string | undefined): Period[] | undefined {
    const zone = canonicalZone(timeZone);
    if (!zone) return undefined;
    if (!decoded.has(zone)) decoded.set(zone, decode(asset().zones[zone]));
    return decoded.get(zone);
}
