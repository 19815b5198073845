import fc from 'fast-check';
import asset from '@/assets/places/zones.json';
import { jdFromUnixMs, jdUtFromClock } from '@/astronomy/calendar';
import { canonicalZone, periodsOf } from '@/records/zone-history';
import { clockAt, jdUtAt, offsetAt, offsetsOfClock } from '@/records/zones';

const placeIn = (timeZone, lon = 0) => ({ lat: 0, lon, timeZone, utcOffsetMinutes: 45 });
const PARIS = placeIn('Europe/Paris', 2.35);

test.each([
    ['Europe/Paris', '1990-06-15', 120, 'summer'],
    ['Europe/Paris', '1990-01-15', 60, 'standard'],
    ['Europe/Paris', '1900-06-15', 9.35, 'named-mean'],
    ['Europe/Paris', '1800-01-01', 20, 'local-mean'],
    ['Europe/Stockholm', '1890-06-15', 3614 / 60, 'named-mean'],
    ['Europe/Dublin', '2000-01-15', 0, 'standard'],
    ['Europe/Dublin', '2000-07-15', 60, 'summer'],
    ['Africa/Casablanca', '2020-05-01', 0, 'standard'],
    ['Australia/Sydney', '2200-12-31', 660, 'summer'],
    ['Asia/Calcutta', '2000-01-01', 330, 'standard'],
    ['UTC', '1850-01-01', 0, 'standard'],
    [undefined, '1990-06-15', 45, 'fixed'],
    ['Mars/Olympus', '1990-06-15', 45, 'fixed'],
    ['constructor', '1990-06-15', 45, 'fixed'],
])('%s on %s keeps %d minutes: %s', (zone, date, utcOffsetMinutes, source) => {
    const [place, noon] = [placeIn(zone, 5), `${date}T12:00:00`];
    expect(offsetsOfClock(place, noon)).toEqual({ status: 'ok', offsets: [{ utcOffsetMinutes, source }] });
    expect(offsetAt(place, jdUtFromClock(noon))).toEqual({ utcOffsetMinutes, source });
});

test.each([
    ['2021-03-28T01:59:59', 'ok'],
    ['2021-03-28T02:00:00', 'skipped'],
    ['2021-03-28T03:00:00', 'ok'],
    ['2021-10-31T01:59:59', 'ok'],
    ['2021-10-31T02:00:00', 'repeated'],
    ['2021-10-31T02:59:59', 'repeated'],
    ['2021-10-31T03:00:00', 'ok'],
])('%s in Paris is %s', (clock, status) => expect(offsetsOfClock(PARIS, clock).status).toBe(status));

test('listed times are right on both sides of a change', () => {
    expect(clockAt(PARIS, jdUtFromClock('2021-10-31T00:59:59'))).toBe('2021-10-31T02:59:59');
    expect(clockAt(PARIS, jdUtFromClock('2021-10-31T01:00:00'))).toBe('2021-10-31T02:00:00');
});

test('a day whose midnight was skipped starts at its first instant', () => {
    const saoPaulo = placeIn('America/Sao_Paulo');
    expect(clockAt(saoPaulo, jdUtAt(saoPaulo, '2017-10-15T00:00:00'))).toBe('2017-10-15T01:00:00');
});

test('every alias leads to a zone', () => {
    expect(Object.keys(asset.aliases).filter((alias) => !(canonicalZone(alias) in asset.zones))).toEqual([]);
});

test('near any change, a clock time leads back to the offset that made it', () => {
    const zones = fc.constantFrom(...Object.keys(asset.zones).filter((zone) => periodsOf(zone).length > 1));
    const property = fc.property(zones, fc.nat(), fc.integer({ min: -7200, max: 7200 }), (zone, pick, shiftSeconds) => {
        const periods = periodsOf(zone);
        const place = placeIn(zone, Math.round(periods[0].offsetSeconds / 240));
        const jdUt = jdFromUnixMs((periods[pick % (periods.length - 1)].endSeconds + shiftSeconds) * 1000);
        const { status, offsets } = offsetsOfClock(place, clockAt(place, jdUt));
        expect(status).not.toBe('skipped');
        expect(offsets).toContainEqual(offsetAt(place, jdUt));
    });
    fc.assert(property, { seed: 1884, numRuns: 2000 });
});
