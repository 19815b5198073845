/**
 * Compiles every clock change from 1800 to 2200 into assets/places/zones.json.
 *
 * Source: the IANA time zone database (public domain) as Debian's `tzdata` installs it, with backzone, read by `zdump`.
 * Command: npx tsx scripts/build-zones.ts
 * Units: seconds, east of Greenwich. records/zone-history.ts describes the format.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { FIRST_YEAR, LAST_YEAR } from '@/astronomy/calendar';
import { FIRST_STEP_CODE, PERIOD_KINDS, type PeriodKind, type ZoneAsset } from '@/records/zone-history';

const SOURCE = '/usr/share/zoneinfo/tzdata.zi';
const TARGET = path.join(__dirname, '../assets/places/zones.json');
const OLDEST_VERSION = '2026f';

interface Change {
    atSeconds: number;
    offsetSeconds: number;
    label: string;
    isDaylight: boolean;
}

/** `+011932`, `-03` or `02:30`. */
function secondsOf(text: string): number {
    const [hours = 0, minutes = 0, seconds = 0] = (text.match(/\d\d/g) ?? []).map(Number);
    return (text.startsWith('-') ? -1 : 1) * (hours * 3600 + minutes * 60 + seconds);
}

/** The first entry is the zone's state before any change, and has no instant. */
function changesOf(zone: string): Change[] {
    const dump = execFileSync('zdump', ['-i', '-c', `${FIRST_YEAR - 1},${LAST_YEAR + 2}`, zone], { encoding: 'utf8' });
    const [, ...lines] = dump.trim().split('\n');
    return lines.map((line) => {
        const [date, time, offset, label = '', daylight] = line.split('\t');
        const offsetSeconds = secondsOf(offset);
        const atSeconds = Date.parse(date) / 1000 + secondsOf(time) - offsetSeconds;
        return { atSeconds, offsetSeconds, label, isDaylight: daylight === '1' };
    });
}

/** The database flags Irish winters and Moroccan Ramadans as daylight time, though they put the clocks back. */
function isPutBack(changes: Change[], index: number): boolean {
    const isStandardAhead = (other?: Change): boolean =>
        !!other && !other.isDaylight && other.offsetSeconds - changes[index].offsetSeconds === 3600;
    return changes[index]?.isDaylight && isStandardAhead(changes[index - 1]) && isStandardAhead(changes[index + 1]);
}

function kindOf(changes: Change[], index: number): PeriodKind {
    const { label, isDaylight, offsetSeconds } = changes[index];
    if (label === 'LMT') return 'local-mean';
    if (isDaylight) return isPutBack(changes, index) ? 'standard' : 'summer';
    if (label === 'IST' && isPutBack(changes, index - 1)) return 'summer';
    const isMeanTime = (label.endsWith('MT') && label !== 'GMT') || offsetSeconds % 60 !== 0;
    return isMeanTime ? 'named-mean' : 'standard';
}

function encode(changes: Change[]): [string, string] {
    const periods = changes.map(({ atSeconds, offsetSeconds }, index) => {
        const next = changes[index + 1];
        const lengthSeconds = next ? next.atSeconds - (index === 0 ? 0 : atSeconds) : 0;
        const kind = PERIOD_KINDS.indexOf(kindOf(changes, index));
        return [lengthSeconds, offsetSeconds, kind].map((field) => field.toString(36)).join(',');
    });
    const steps = [...new Set(periods)];
    return [steps.join(' '), String.fromCharCode(...periods.map((period) => FIRST_STEP_CODE + steps.indexOf(period)))];
}

const source = readFileSync(SOURCE, 'utf8');
const version = /^# version (\w+)/.exec(source)?.[1] ?? '';
if (version < OLDEST_VERSION || !/^# ddeps .*backzone/m.test(source)) {
    throw new Error(`${SOURCE} must be version ${OLDEST_VERSION} or later, built with backzone`);
}
const asset: ZoneAsset = {
    version,
    zones: Object.fromEntries([...source.matchAll(/^Z (\S+)/gm)].map(([, zone]) => [zone, encode(changesOf(zone))])),
    aliases: Object.fromEntries([...source.matchAll(/^L (\S+) (\S+)/gm)].map(([, zone, alias]) => [alias, zone])),
};
writeFileSync(TARGET, JSON.stringify(asset));
console.log(
    `tzdata ${version}: ${Object.keys(asset.zones).length} zones, ${Object.keys(asset.aliases).length} aliases`,
);
