import fc from 'fast-check';
import { formatAngle, formatOrb, formatSignedOrb, formatWithin, signOf } from '@/hamburg/degrees';
import { SEEDED } from './fixtures';

test('a sign starts at its 0°', () => {
    expect([0, 29.9999, 30, -1, 360].map(signOf)).toEqual(['aries', 'aries', 'taurus', 'pisces', 'aries']);
});

test.each([
    [33.3902, 'second', '33°23′25″'],
    [-0.58333, 'minute', '−0°35′'],
    [9.99999, 'second', '10°00′00″'],
    [-0.00001, 'second', '0°00′00″'],
])('%d° to the %s is %s', (deg, precision, expected) => {
    expect(formatAngle(deg, precision)).toBe(expected);
});

test('a place in a sign or on a dial is right to a second, and never reaches the end', () => {
    const lon = fc.double({ min: 0, max: 360, maxExcluded: true, noNaN: true });
    const property = fc.property(lon, fc.constantFrom(30, 90, 5.625, 1.40625), (lonDeg, spanDeg) => {
        const [degrees, minutes, seconds] = formatWithin(lonDeg, spanDeg).match(/\d+/g).map(Number);
        const shownDeg = degrees + minutes / 60 + seconds / 3600;
        expect(Math.max(minutes, seconds)).toBeLessThan(60);
        expect(shownDeg).toBeLessThan(spanDeg);
        expect(Math.abs(shownDeg - (lonDeg % spanDeg)) * 3600).toBeLessThan(1.000001);
    });
    fc.assert(property, SEEDED);
});

test('an orb drops its empty parts', () => {
    expect([2, 1.5, 0.9999, 0.3051, 0.05, 0.01].map(formatOrb)).toEqual(['2°', '1°30′', '1°', '18′', '3′', '36″']);
    expect([0.3, -0.015625, -1e-9].map(formatSignedOrb)).toEqual(['+18′', '−56″', '0″']);
});
