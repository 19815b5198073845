import fc from 'fast-check';
import { distanceDeg, signedDeg, wrapDeg } from '@/astronomy/angles';

test.each([
    [370, 360, 10],
    [-10, 360, 350],
    [-360, 360, 0],
    [-1e-20, 360, 0],
    [100, 22.5, 10],
])('%d° wraps within %d° to %d°', (deg, modulusDeg, expected) => {
    expect(wrapDeg(deg, modulusDeg)).toBe(expected);
});

test('an angle is measured from the nearest multiple', () => {
    expect([signedDeg(359), signedDeg(-359), signedDeg(180), signedDeg(134, 45)]).toEqual([-1, 1, -180, -1]);
    expect(distanceDeg(-91, 90)).toBe(1);
});

test('wrapping stays in range and moves by whole turns', () => {
    const anyDeg = fc.double({ min: -1e5, max: 1e5, noNaN: true });
    const property = fc.property(anyDeg, fc.constantFrom(360, 90, 1.40625), (deg, modulusDeg) => {
        const wrapped = wrapDeg(deg, modulusDeg);
        expect(wrapped).toBeGreaterThanOrEqual(0);
        expect(wrapped).toBeLessThan(modulusDeg);
        expect(distanceDeg(wrapped - deg, modulusDeg)).toBeLessThan(1e-9);
        expect(distanceDeg(deg, modulusDeg)).toBeCloseTo(Math.min(wrapped, modulusDeg - wrapped), 9);
    });
    fc.assert(property, { seed: 1878 });
});
