import { formatOrb } from '@/hamburg/degrees';
import { dialPositionDeg, DIALS, drawnAngleDeg, midpointDeg, orbScale } from '@/hamburg/dials';

test('100° stands at the 10° mark of the 90° dial, 40° round the circle', () => {
    expect([dialPositionDeg(100, 90), drawnAngleDeg(100, 90), drawnAngleDeg(100, 360)]).toEqual([10, 40, 100]);
});

test('an orb of 1° narrows on the three fine dials', () => {
    expect(DIALS.map((dial) => formatOrb(orbScale(dial)))).toEqual(['1°', '1°', '15′', '3′45″', '56″']);
});

test.each([
    [10, 50, 30],
    [350, 30, 10],
    [100, 300, 20],
    [355, 5, 0],
])('the midpoint of %d° and %d° is %d°, on the shorter arc', (first, second, expected) => {
    expect([midpointDeg(first, second), midpointDeg(second, first)]).toEqual([expected, expected]);
});
