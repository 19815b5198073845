/** Reads the outside data, and refuses any file that is not the one the tables were made from. */
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { SystemState } from '@/astronomy/integrator';

const SHA256 = {
    'de430ic.txt': 'd7060940f6080e91911b01b9b251174f3dc068764457f1c9de0a4ac9c9a19a87',
    'de430params.txt': '57cab85395330be1f67426e39a81ead7756c5f62765f2ab8a76d3d8327903104',
    'delta-t.csv': '6a85aa5cb0f7923489d5a5586eeeb3be98c62f60f808ddf63959b24121d11c0a',
};

/** 28 June 1969, as the header of the initial conditions states. */
const DE430_EPOCH_JD = 2440400.5;

export interface SolarSystem {
    /** Barycentric, in the ICRF. */
    start: SystemState;
    /** Of each body, in au³/day². */
    gm: Float64Array;
}

function readRows(folder: string, file: keyof typeof SHA256): string[][] {
    const bytes = readFileSync(path.join(folder, file));
    const checksum = createHash('sha256').update(bytes).digest('hex');
    if (checksum !== SHA256[file]) throw new Error(`${file} has the SHA-256 ${checksum}, not ${SHA256[file]}`);
    const lines = bytes.toString().trim().split('\n');
    return lines.filter((line) => !line.startsWith('#')).map((line) => line.trim().split(/[\s,]+/));
}

export function readSolarSystem(folder: string): SolarSystem {
    const conditions = readRows(folder, 'de430ic.txt');
    const coordinates = (name: RegExp) =>
        Float64Array.from(conditions.filter((row) => name.test(row[2])).map((row) => Number(row[3])));
    const masses = readRows(folder, 'de430params.txt').filter(([name]) => name.startsWith('GM['));
    return {
        start: { jdTt: DE430_EPOCH_JD, position: coordinates(/^[xyz]$/), velocity: coordinates(/^v[xyz]$/) },
        gm: Float64Array.from(masses, (row) => Number(row[1])),
    };
}

/** Delta T for every year: the projection, given by decade, is filled in along straight lines. */
export function readDeltaT(folder: string): { firstYear: number; seconds: number[] } {
    const rows = readRows(folder, 'delta-t.csv').slice(1);
    const known = rows.map((row) => ({ year: Number(row[0]), value: Number(row[1]) }));
    const seconds = known.flatMap(({ year, value }, index) => {
        const next = known[index + 1] ?? { year: year + 1, value };
        const length = next.year - year;
        return Array.from({ length }, (_, years) =>
            Number((value + ((next.value - value) * years) / length).toFixed(3)),
        );
    });
    return { firstYear: known[0].year, seconds };
}
