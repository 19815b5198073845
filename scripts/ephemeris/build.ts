/**
 * Compiles assets/ephemeris/, in a few minutes.
 *
 *     npx tsx scripts/ephemeris/build.ts <folder of sources>
 *
 * Sources in that folder:
 * - de430ic.txt and de430params.txt: the initial conditions and masses of JPL's DE430 (Folkner and others, 2014), as
 *   transcribed in the data/ folder of PerezHz/PlanetaryEphemeris.jl at commit b91c3d9 (MIT licence).
 * - delta-t.csv: published figures, as year, seconds and basis. Morrison, Stephenson, Hohenkerk and Zawilski's 2020
 *   spline until 1973, the IERS's observations until 2026, then a projection.
 * ELP/MPP02 and the IAU 1980 nutation come from the package astronomia (MIT licence).
 *
 * Units: days of TT, degrees, au for orbits, kilometres for the Moon's distance, seconds for delta T.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { fit } from './fit';
import { trackMoon } from './moon';
import { integratePlanets, moonShareOf } from './planets';
import { readDeltaT, readSolarSystem } from './sources';
import { describeTables } from './tables';

function write(name: string, content: unknown): void {
    const json = JSON.stringify(content);
    writeFileSync(path.join(__dirname, `../../assets/ephemeris/${name}.json`), `${json}\n`);
    console.log(`${name}: ${Math.ceil(json.length / 1000)} kB`);
}

const folder = process.argv[2];
if (!folder) throw new Error('Usage: npx tsx scripts/ephemeris/build.ts <folder of sources>');

const system = readSolarSystem(folder);
write('delta-t', readDeltaT(folder));
const tables = describeTables(integratePlanets(system), trackMoon(), moonShareOf(system.gm));
for (const [name, table] of Object.entries(tables)) write(name, Array.isArray(table) ? table.map(fit) : fit(table));
