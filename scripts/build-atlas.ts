/**
 * Compiles assets/places/atlas.json and zone-towns.json.
 *
 * Source: GeoNames (geonames.org, CC BY 4.0), from the three packages that docs/places.md says how to unpack.
 * Command: npx tsx scripts/build-atlas.ts <folder>
 * Units: arc-seconds in the atlas, degrees for the zones' towns. services/atlas/format.ts describes both.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { LAST_YEAR } from '@/astronomy/calendar';
import { offsetsOfClock } from '@/records/zones';
import {
    BAND_ARCSEC,
    BASE,
    FIRST_OTHER_SLOT,
    PLACES_PER_BLOCK,
    ZERO_CODE,
    type AtlasAsset,
    type Column,
    type ZoneTowns,
} from '@/services/atlas/format';
import { keyOf } from '@/services/atlas/keys';
import { describeDivision, namesOfPlace, packNames } from './atlas/names';
import { readSources, type SourcePlace, type Sources } from './atlas/sources';

function columnOf(numbers: number[]): Column {
    let width = 1;
    while (numbers.some((value) => value >= BASE ** width)) width++;
    const weights = Array.from({ length: width }, (_, index) => BASE ** (width - 1 - index));
    const write = (value: number): string =>
        String.fromCharCode(...weights.map((weight) => ZERO_CODE + (Math.floor(value / weight) % BASE)));
    return { width, digits: numbers.map(write).join('') };
}

/** Gives each distinct key the next number. */
function numberIn(numbers: Map<string, number>, key: string): number {
    const number = numbers.get(key) ?? numbers.size;
    numbers.set(key, number);
    return number;
}

function standardOffsetMinutes(timeZone: string): number {
    const place = { lat: 0, lon: 0, timeZone, utcOffsetMinutes: 0 };
    const inMonth = (month: string): number =>
        offsetsOfClock(place, `${LAST_YEAR}-${month}-15T12:00:00`).offsets[0].utcOffsetMinutes;
    return Math.min(inMonth('01'), inMonth('07'));
}

function compileNames(sources: Sources): Pick<AtlasAsset, 'names' | 'index'> {
    const packed = sources.places.map((place) => packNames(namesOfPlace(place, sources)));
    const rows = packed
        .flatMap((names, place) => names.split('|').map((name, slot) => ({ key: keyOf(name), place, slot })))
        .filter(({ key }) => key)
        .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
    return {
        names: Array.from({ length: Math.ceil(packed.length / PLACES_PER_BLOCK) }, (_, block) =>
            packed.slice(block * PLACES_PER_BLOCK, (block + 1) * PLACES_PER_BLOCK).join(';'),
        ),
        index: { places: columnOf(rows.map(({ place }) => place)), slots: columnOf(rows.map(({ slot }) => slot)) },
    };
}

/** A district is kept where it tells two namesakes of one region apart, and in France, where people go by it. */
function placesWithDistrict(places: SourcePlace[]): Set<SourcePlace> {
    const namesakeKey = ({ region, name }: SourcePlace): string => `${region} ${keyOf(name)}`;
    const districts = new Map<string, Set<string>>();
    for (const place of places) {
        const key = namesakeKey(place);
        districts.set(key, (districts.get(key) ?? new Set<string>()).add(place.district));
    }
    return new Set(places.filter((place) => place.country === 'FR' || districts.get(namesakeKey(place))?.size !== 1));
}

function compileAreas(sources: Sources): Pick<AtlasAsset, 'areaOfPlace' | 'areas' | 'divisions' | 'zones'> {
    const withDistrict = placesWithDistrict(sources.places);
    const [divisionNumbers, zoneNumbers, areaNumbers] = [
        new Map([['', 0]]),
        new Map<string, number>(),
        new Map<string, number>(),
    ];
    const areaOfPlace = sources.places.map((place) => {
        const codes = [withDistrict.has(place) ? place.district : '', place.region, place.country];
        const fields = [...codes.map((code) => numberIn(divisionNumbers, code)), numberIn(zoneNumbers, place.timeZone)];
        return numberIn(areaNumbers, fields.join());
    });
    const [districts, regions, countries, zones] = [0, 1, 2, 3].map((field) =>
        columnOf([...areaNumbers.keys()].map((area) => Number(area.split(',')[field]))),
    );
    const divisions = [...divisionNumbers.keys()].map((code) =>
        code ? describeDivision(code, sources) : { names: '', words: '' },
    );
    return {
        areaOfPlace: columnOf(areaOfPlace),
        areas: { districts, regions, countries, zones },
        divisions: { names: divisions.map(({ names }) => names), words: divisions.map(({ words }) => words) },
        zones: [...zoneNumbers.keys()].map((zone) => [zone, standardOffsetMinutes(zone)]),
    };
}

function compileAtlas(sources: Sources): AtlasAsset {
    const fromPole = sources.places.map(({ latArcsec }) => latArcsec + 90 * 3600);
    return {
        ...compileNames(sources),
        ...compileAreas(sources),
        latBands: columnOf(fromPole.map((arcsec) => Math.floor(arcsec / BAND_ARCSEC))),
        latRests: columnOf(fromPole.map((arcsec) => arcsec % BAND_ARCSEC)),
        lons: columnOf(sources.places.map(({ lonArcsec }) => lonArcsec + 180 * 3600)),
    };
}

/** The town that a zone is named after, or else its largest. */
function compileZoneTowns(sources: Sources): ZoneTowns {
    const towns: ZoneTowns = {};
    for (const zone of [...new Set(sources.places.map(({ timeZone }) => timeZone))].sort()) {
        const inZone = sources.places.filter(({ timeZone }) => timeZone === zone);
        const zoneKey = keyOf(path.posix.basename(zone));
        const town = inZone.find((place) => namesOfPlace(place, sources).map(keyOf).includes(zoneKey)) ?? inZone[0];
        const names = packNames(namesOfPlace(town, sources).slice(0, FIRST_OTHER_SLOT));
        towns[zone] = [names, town.latArcsec / 3600, town.lonArcsec / 3600, standardOffsetMinutes(zone)];
    }
    return towns;
}

function save(name: string, content: object): void {
    const json = JSON.stringify(content);
    writeFileSync(path.join(__dirname, '../assets/places', name), json);
    console.log(`${name}: ${Buffer.byteLength(json)} bytes`);
}

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npx tsx scripts/build-atlas.ts <folder>');
const sources = readSources(folder);
save('atlas.json', compileAtlas(sources));
save('zone-towns.json', compileZoneTowns(sources));
