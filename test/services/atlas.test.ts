import fc from 'fast-check';
import { canonicalZone } from '@/records/zone-history';
import { ATLAS_ASSET } from '@/services/atlas/asset';
import { loadAtlas } from '@/services/atlas/atlas';
import { coordinatesOf, namesOf } from '@/services/atlas/format';
import { separationDeg } from '@/services/atlas/nearest';
import { suggestPlace } from '@/services/atlas/suggest-place';
import { createPlaceLookupStandIn } from '@/test/stand-ins/place-lookup';

const PLACE_COUNT = ATLAS_ASSET.latBands.digits.length;

let atlas;
beforeAll(async () => {
    atlas = await loadAtlas();
});

describe('the search', () => {
    test.each([
        ['Londres', /^London, England, United Kingdom$/],
        ['muenchen', /^Munich, Bavaria, Germany$/],
        ['MÜNCHEN', /^Munich/],
        ['Duesseldorf', /^Düsseldorf/],
        ['St Etienne', /^Saint-Étienne, Loire, /],
        ['st. gallen', /Gallen.*Switzerland$/],
        ['Stut', /^Stuttgart/],
        ['Paris', /^Paris, Île-de-France, France$/],
        ['Paris 14e arrondissement', /^Paris, Île-de-France/],
        ['69003 Lyon', /^Lyon, Rhône/],
        ['Paris, TX', /^Paris, Texas, United States$/],
        ['paris texas usa', /^Paris, Texas/],
        ['Jackson, MI', /Michigan/],
        ['London ON', /Ontario/],
        ['Valence 26', /Drôme/],
        ['Frankfurt, Allemagne', /^Frankfurt am Main/],
        ['Washington, D.C.', /District of Columbia/],
        ['Königsberg', /^Kaliningrad/],
        ['Kesswil', /^Kesswil, Thurgau, Switzerland$/],
        ['Havre, France', /^Le Havre/],
        ['l isle sur la sorgue', /Sorgue, Vaucluse/],
        ['newyork', /^New York/],
        ['lodz', /^Łódź/],
        ['Saigon', /^Ho Chi Minh City, Ho Chi Minh/],
    ])('puts the right place first for %s', (text, name) =>
        expect(atlas.search(text, 'en')[0].place.name).toMatch(name),
    );

    test('answers in French, with coordinates and zone', () => {
        expect(atlas.search('Londres', 'fr')[0]).toEqual({
            town: 'Londres',
            area: 'Angleterre, Royaume-Uni',
            place: {
                name: 'Londres, Angleterre, Royaume-Uni',
                lat: expect.closeTo(51.51),
                lon: expect.closeTo(-0.126),
                timeZone: 'Europe/London',
                utcOffsetMinutes: 0,
            },
        });
    });

    test('says which other name matched', () => {
        expect(atlas.search('konigsberg', 'en')[0].otherName).toBe('Königsberg');
    });

    test('lists a place once, however many of its names match', () => {
        expect(atlas.search('mun', 'en').filter(({ town }) => town === 'Munich')).toHaveLength(1);
    });

    test('finds nothing for text that names nothing', () => {
        for (const text of ['', ' ,;| ', 'zzzzzz', 'Paris, Atlantis', 'a '.repeat(5000)])
            expect(atlas.search(text, 'en')).toEqual([]);
    });

    test('finds any place again by the name under which it is stored', () => {
        const property = fc.property(fc.nat(PLACE_COUNT - 1), fc.constantFrom('en', 'fr'), (number, lang) => {
            const { name } = atlas.nearest(coordinatesOf(ATLAS_ASSET, number), lang).place;
            expect(atlas.search(name, lang).map(({ place }) => place.name)).toContain(name);
        });
        fc.assert(property, { seed: 1923, numRuns: 300 });
    });
});

test('the atlas is whole, and all its zones have a history', () => {
    expect(PLACE_COUNT).toBeGreaterThan(199_000);
    expect(namesOf(ATLAS_ASSET, PLACE_COUNT - 1)[0]).not.toBe('');
    expect(ATLAS_ASSET.zones.filter(([zone]) => canonicalZone(zone) !== zone)).toEqual([]);
});

test('the nearest place is the one that a full scan finds', () => {
    const all = Array.from({ length: PLACE_COUNT }, (_, place) => coordinatesOf(ATLAS_ASSET, place));
    const degrees = (max) => fc.integer({ min: -100 * max, max: 100 * max }).map((hundredths) => hundredths / 100);
    const property = fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (point) => {
        const leastDeg = all.reduce((least, place) => Math.min(least, separationDeg(point, place)), Infinity);
        expect(separationDeg(point, atlas.nearest(point, 'en').place)).toBe(leastDeg);
    });
    fc.assert(property, { seed: 1925, numRuns: 20, examples: [[{ lat: -16.8, lon: -179.99 }]] });
});

describe("the endpoint's places", () => {
    const joined = async (text) => atlas.join(atlas.search(text, 'fr'), await createPlaceLookupStandIn().search(text));

    test.each(['Paris', 'London', 'Montreal'])('do not repeat %s', async (text) => {
        expect(await joined(text)).toEqual(atlas.search(text, 'fr'));
    });

    test('are given the zone that they lack', async () => {
        expect(await joined('Pic du Midi')).toMatchObject([
            { town: 'Pic du Midi', area: 'France', place: { timeZone: 'Europe/Paris' } },
        ]);
    });

    test('are listed once, and an unknown zone is replaced', () => {
        const hut = { name: 'Hörnlihütte', lat: 45.98, lon: 7.68, utcOffsetMinutes: 60, timeZone: 'Alpine Time' };
        expect(atlas.join([], [hut, hut])).toMatchObject([
            { place: { timeZone: atlas.nearest(hut, 'en').place.timeZone } },
        ]);
    });
});

test.each([
    ['Europe/Brussels', 'Bruxelles', 'Europe/Brussels'],
    ['America/New_York', 'New York', 'America/New_York'],
    ['Asia/Calcutta', 'Calcutta', 'Asia/Kolkata'],
    ['UTC', 'Greenwich', 'Etc/UTC'],
    [null, 'Greenwich', 'Etc/UTC'],
])('a device in %s is offered %s', (deviceZone, name, timeZone) => {
    expect(suggestPlace(deviceZone, 'fr')).toMatchObject({ name, timeZone });
});
