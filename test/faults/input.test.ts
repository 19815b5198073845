/** Typed input and zones that are easy to get wrong, followed from the text to the chart. */
import { jdUtFromClock, clockFromJdUt } from '@/astronomy/calendar';
import { ascendantDeg, midheavenDeg } from '@/astronomy/chart-angles';
import { orientationAt } from '@/astronomy/earth-orientation';
import { longitudeDeg } from '@/astronomy/ephemeris';
import { jdTtFromUt } from '@/astronomy/time';
import { readLatitude, readLongitude } from '@/records/read-coordinates';
import { readDate } from '@/records/read-date';
import { readOffset } from '@/records/read-offset';
import { readTime } from '@/records/read-time';
import { jdUtAt, offsetsOfClock } from '@/records/zones';

const NOON_2000 = jdUtFromClock('2000-01-01T12:00:00');

const typedClock = (date, time) => `${readDate(date, 'day-first').value}T${readTime(time).value}`;
const typedInFrance = (lat, lon) => ({
    lat: readLatitude(lat).value,
    lon: readLongitude(lon).value,
    timeZone: 'Europe/Paris',
    utcOffsetMinutes: 60,
});
const ascendantAt = (jdUt, { lat, lon }) => ascendantDeg(orientationAt(jdUt, lon), lat);

/** The expected values have four decimals, and the engine is allowed 0.2″. */
const expectDeg = (actual, expected) => expect(Math.abs(actual - expected)).toBeLessThan(0.00005 + 0.2 / 3600);

test('a decimal comma keeps its decimals', () => {
    expectDeg(ascendantAt(NOON_2000, typedInFrance('48,85', '2,35')), 26.7638);
});

test('a longitude of zero degrees west stays west', () => {
    const bordeaux = typedInFrance('44N50', '0W35');
    expect(bordeaux.lon).toBeCloseTo(-0.58333, 5);
    expectDeg(ascendantAt(NOON_2000, bordeaux), 18.6366);
});

test('a half-hour offset can lead to the day before in UT', () => {
    const jdUt = jdUtFromClock(typedClock('2000-01-01', '03:00'), readOffset('+5:30').value);
    expect(clockFromJdUt(jdUt)).toBe('1999-12-31T21:30:00');
    expectDeg(longitudeDeg('moon', jdTtFromUt(jdUt)), 216.0316);
});

test('a repeated clock time offers both charts', () => {
    const [paris, clock] = [typedInFrance('48.85', '2.35'), typedClock('31/10/2021', '2h30')];
    const { status, offsets } = offsetsOfClock(paris, clock);
    expect(status).toBe('repeated');
    expect(offsets.map(({ utcOffsetMinutes }) => utcOffsetMinutes)).toEqual([120, 60]);
    const [first, second] = offsets.map(({ utcOffsetMinutes }) => jdUtFromClock(clock, utcOffsetMinutes));
    expectDeg(ascendantAt(first, paris), 150.5228);
    expectDeg(ascendantAt(second, paris), 161.4017);
});

test("before legal time, Brest keeps its own mean time and not Paris's", () => {
    const [brest, clock] = [typedInFrance('48.39 N', '4.49 W'), typedClock('15 juin 1885', 'midi')];
    expect(offsetsOfClock(brest, clock).offsets).toMatchObject([{ source: 'local-mean' }]);
    expectDeg(midheavenDeg(orientationAt(jdUtAt(brest, clock), brest.lon)), 84.4431);
});
