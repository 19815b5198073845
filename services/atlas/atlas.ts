/** The built-in atlas: every GeoNames place of 500 people or more, searched offline. */
import type { Coordinates } from '@/astronomy/bodies';
import type { Language } from '@/records/settings';
import { canonicalZone } from '@/records/zone-history';
import type { FoundPlace } from '@/services/place-lookup';
import { coordinatesOf, nameIn, namesOf, numberAt, type AtlasAsset } from './format';
import { keyOf } from './keys';
import { nearestPlace, separationDeg } from './nearest';
import { findPlaces } from './search';

/** A row of the place picker. */
export interface PlaceMatch {
    /** `Paris` */
    town: string;
    /** `Texas, United States` */
    area: string;
    /** The name that was matched, when the town is shown under another: `Königsberg` for Kaliningrad. */
    otherName?: string;
    /** What to store. Its name is the town with its area. */
    place: FoundPlace;
}

export interface Atlas {
    search(text: string, lang: Language): PlaceMatch[];
    nearest(point: Coordinates, lang: Language): PlaceMatch;
    /** The atlas's matches, then the endpoint's places that are not among them, each with a zone. */
    join(matches: PlaceMatch[], fromEndpoint: FoundPlace[]): PlaceMatch[];
}

const MAX_FROM_ENDPOINT = 10;
/** About 1 km, and 20 km: two sources seldom agree on where the centre of a city is. */
const SAME_SPOT_DEG = 0.01;
const SAME_TOWN_DEG = 0.18;

function zoneOf({ zones, areas, areaOfPlace }: AtlasAsset, place: number): AtlasAsset['zones'][number] {
    return zones[numberAt(areas.zones, numberAt(areaOfPlace, place))];
}

const listOnce = (names: string[]): string => [...new Set(names)].filter(Boolean).join(', ');

function describe(asset: AtlasAsset, place: number, lang: Language, matchedSlot?: number): PlaceMatch {
    const names = namesOf(asset, place);
    const town = nameIn(lang, names);
    const { districts, regions, countries } = asset.areas;
    const [district, region, country] = [districts, regions, countries].map((column) =>
        nameIn(lang, asset.divisions.names[numberAt(column, numberAt(asset.areaOfPlace, place))].split('|')),
    );
    const area = listOnce([district === town ? '' : district, region, country]);
    const matched = matchedSlot === undefined ? town : names[matchedSlot];
    const [timeZone, utcOffsetMinutes] = zoneOf(asset, place);
    return {
        town,
        area,
        otherName: keyOf(town).includes(keyOf(matched)) ? undefined : matched,
        place: {
            name: listOnce([town, district, region, country]),
            ...coordinatesOf(asset, place),
            timeZone,
            utcOffsetMinutes,
        },
    };
}

function isSame(one: PlaceMatch, other: PlaceMatch): boolean {
    const sharesName = [one.town, one.otherName].some((name) => name && keyOf(name) === keyOf(other.town));
    return separationDeg(one.place, other.place) < (sharesName ? SAME_TOWN_DEG : SAME_SPOT_DEG);
}

function join(asset: AtlasAsset, matches: PlaceMatch[], fromEndpoint: FoundPlace[]): PlaceMatch[] {
    const joined = [...matches];
    for (const place of fromEndpoint.slice(0, MAX_FROM_ENDPOINT)) {
        const [town, ...areaParts] = place.name.split(/\s*,\s*/);
        const match = { town, area: areaParts.join(', '), place };
        if (joined.some((listed) => isSame(listed, match))) continue;
        const timeZone = canonicalZone(place.timeZone) ?? zoneOf(asset, nearestPlace(asset, place))[0];
        joined.push({ ...match, place: { ...place, timeZone } });
    }
    return joined;
}

/** The first call loads the data. On the web that is a download, which can fail and be tried again. */
export async function loadAtlas(): Promise<Atlas> {
    const { ATLAS_ASSET: asset } = await import('./asset');
    return {
        search: (text, lang) =>
            findPlaces(asset, text, lang).map(({ place, slot }) => describe(asset, place, lang, slot)),
        nearest: (point, lang) => describe(asset, nearestPlace(asset, point), lang),
        join: (matches, fromEndpoint) => join(asset, matches, fromEndpoint),
    };
}
