import fc from 'fast-check';
import { findRoot } from '@/astronomy/roots';
import { between, forAll } from './arbitraries';

const SHAPES = [
    (x) => x,
    (x) => -(x ** 9),
    Math.cbrt,
    Math.sign,
    (x) => Math.expm1(30 * x),
    (x) => -Math.atan(1e4 * x),
];

test('finds a root within the tolerance, be the function flat, steep or broken there', () => {
    forAll(fc.constantFrom(...SHAPES), between(-1, 2), (shape, root) => {
        expect(Math.abs(findRoot((x) => shape(x - root), -1, 2, 1e-6) - root)).toBeLessThanOrEqual(1e-6);
    });
});

test('needs few values of a smooth function', () => {
    const valueAt = jest.fn(Math.cos);
    expect(findRoot(valueAt, 1, 2, 1e-9)).toBeCloseTo(Math.PI / 2, 9);
    expect(valueAt.mock.calls.length).toBeLessThanOrEqual(14);
});

test('ends when the tolerance is finer than the numbers', () => {
    expect(findRoot((x) => x * x - 2, 1, 2, 0)).toBeCloseTo(Math.SQRT2, 14);
});

test('refuses bounds without a change of sign', () => {
    expect(() => findRoot(Math.exp, 0, 1, 1e-6)).toThrow('No change of sign');
});
