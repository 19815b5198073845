import { jdUtFromClock } from '@/astronomy/calendar';
import { dayAxis } from '@/components/today/day-axis';
import { castPositions } from '@/hamburg/cast';
import { indexDial } from '@/hamburg/dial-index';
import { FACTORS, NATAL_RING, onRing } from '@/hamburg/points';

test.each([0, 60, -75])('the world’s axis at the Capricorn ingress of 1998 is the same at longitude %d', (lon) => {
    const points = onRing(
        castPositions({ jdUt: jdUtFromClock('1998-12-22T01:56:00'), lat: 50, lon }),
        NATAL_RING,
        FACTORS,
    );
    const root = points.find(({ key }) => key === 'vernalPoint');
    const found = dayAxis(indexDial(points, { dial: 90, orbDeg: 1 }), root).map((pattern) =>
        pattern.points.map(({ key }) => key).join(' '),
    );
    expect(found.slice(0, 3)).toEqual(['vernalPoint sun', 'venus hades vernalPoint', 'pluto apollon vernalPoint']);
    expect(found).toHaveLength(12);
});
