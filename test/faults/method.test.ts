/** Mistakes that astrology programs are prone to, each with the right answer. */
import { distanceDeg } from '@/astronomy/angles';
import { clockFromJdUt, jdFromUnixMs, jdUtFromClock } from '@/astronomy/calendar';
import { findAspects } from '@/hamburg/aspects';
import { castChart, castPositions } from '@/hamburg/cast';
import { castComposite } from '@/hamburg/composite';
import { formatWithin, signOf } from '@/hamburg/degrees';
import { indexDial } from '@/hamburg/dial-index';
import { midpointDeg } from '@/hamburg/dials';
import { houseOf } from '@/hamburg/houses';
import { onRing } from '@/hamburg/points';
import { expectAngles, lonsOf, momentAt, ringOf, turnOf } from '../hamburg/fixtures';

const NOON_2000 = momentAt('2000-01-01T12:00');
const aspectsOf = (points) => findAspects(indexDial(points, { dial: 360, orbDeg: 2 }));

test('an early hour east of Greenwich falls on the day before in UT', () => {
    const jdUt = jdUtFromClock('2000-01-01T03:00:00', 330);
    expect(clockFromJdUt(jdUt)).toBe('1999-12-31T21:30:00');
    expectAngles(lonsOf(castPositions({ jdUt, lat: 28.61, lon: 77.21 })), { moon: 216.0316 });
});

test('the chart of the day is cast from the instant alone, at a longitude of zero too', () => {
    const jdUt = jdFromUnixMs(Date.UTC(2025, 6, 1, 12));
    expectAngles(lonsOf(castPositions({ jdUt, lat: 51.5, lon: 0 })), { ascendant: 186.9083 });
});

test('rounding never carries a longitude into the next sign', () => {
    const lonDeg = 359.9999525;
    expect(signOf(lonDeg)).toBe('pisces');
    expect([formatWithin(lonDeg, 30), formatWithin(lonDeg, 30, 'minute')]).toEqual(['29°59′59″', '29°59′']);
});

test('two points on either side of 0° Aries are conjunct, with their midpoint between them', () => {
    const [saturn, neptune] = [359.5653, 0.4037];
    expect(distanceDeg(saturn - neptune)).toBeCloseTo(0.8384, 9);
    expect(midpointDeg(saturn, neptune)).toBeCloseTo(359.9845, 9);
    expect(aspectsOf(ringOf({ saturn, neptune }))).toMatchObject([{ angleDeg: 0, orbDeg: expect.closeTo(0.8384, 9) }]);
});

test('a house that straddles 0° Aries holds its points', () => {
    const { positions, cuspsDeg } = castChart(NOON_2000, 'placidus');
    const { jupiter, vernalPoint, sun } = lonsOf(positions);
    expectAngles([jupiter], [25.2531]);
    expect([jupiter, vernalPoint, sun].map((lonDeg) => houseOf(lonDeg, cuspsDeg))).toEqual([12, 12, 9]);
});

test.each(['placidus', 'koch'])('in the Arctic, %s gives way to Equal houses at the true latitude', (system) => {
    const chart = castChart(momentAt('2000-12-21T10:00', { lat: 69.65, lon: 18.96 }), system);
    expect(chart.fellBackToEqual).toBe(true);
    expectAngles(lonsOf(chart.positions), { ascendant: 47.5055 });
    expectAngles(chart.cuspsDeg, [47.5055, 77.5055, 107.5055, 137.5055]);
});

test('the houses of a composite of nearly opposite charts go round once', () => {
    const members = [NOON_2000, momentAt('2000-01-01T01:00')].map((moment) => castChart(moment, 'placidus'));
    expect(turnOf(castComposite(members).cuspsDeg)).toBeCloseTo(360, 9);
});

test('a retrograde Mercury applies to the Sun from ahead', () => {
    const positions = castPositions(momentAt('2025-03-24T00:00'));
    expect(positions.mercury.speedDegPerDay).toBeLessThan(0);
    expect(aspectsOf(onRing(positions, 'natal', ['sun', 'mercury']))).toMatchObject([
        { angleDeg: 0, motion: 'applying' },
    ]);
});
