import { findMidpoints } from '@/hamburg/axes';
import { castChart, castPositions } from '@/hamburg/cast';
import { indexDial } from '@/hamburg/dial-index';
import { formatHouseCell, houseTable } from '@/hamburg/houses';
import { findPictures } from '@/hamburg/pictures';
import { BASE_POINTS, onRing } from '@/hamburg/points';
import { directedPositions, solarArcDeg } from '@/hamburg/solar-arc';
import { findTriples } from '@/hamburg/symmetries';
import { isAngle } from '@/hamburg/tracks';
import { expectAngles, keysOf, lonsOf, momentAt } from './fixtures';

const ninetyDial = (moment, wanted) =>
    indexDial(onRing(castPositions(moment), 'natal', wanted), { dial: 90, orbDeg: 1 });

describe('Paris, 15 June 1990, 12:30 UT', () => {
    const birth = momentAt('1990-06-15T12:30');
    const cast = (options?) => lonsOf(castPositions(birth, options));

    test('the points', () => {
        expectAngles(cast(), { sun: 84.1495, moon: 345.6365, midheaven: 93.1035, ascendant: 182.4637 });
        expectAngles(cast(), { node: 309.6968, kronos: 81.3315, vertex: 5.9274, blackMoon: 234.9537 });
    });

    test('the local angles in Montreal, and Brummund’s at the birthplace', () => {
        const localPlace = { lat: 45.5, lon: -73.57 };
        expectAngles(cast({ localPlace }), { localMeridian: 18.9253, localAscendant: 125.4885, midheaven: 93.1035 });
        expectAngles(cast({ brummund: true }), { localMeridian: 2.5611, localAscendant: 116.2554, midheaven: 93.1035 });
    });

    test('the advanced angles at 35', () => {
        const asOfJdUt = momentAt('2025-06-15T12:30').jdUt;
        expectAngles([solarArcDeg(birth.jdUt, asOfJdUt)], [33.3902]);
        expectAngles(cast({ asOfJdUt }), { advancedMeridian: 126.4937, advancedAscendant: 215.8539 });
    });

    test('the one triple', () => {
        expect(findTriples(ninetyDial(birth, BASE_POINTS)).map(keysOf)).toEqual(['neptune apollon vulkanus']);
    });

    test('the first row of the house table', () => {
        const [{ sign, cells }] = houseTable(castChart(birth, 'placidus'));
        expect(sign).toBe('libra');
        expect(Object.fromEntries(cells.map((cell) => [cell.column, formatHouseCell(cell)]))).toEqual({
            own: '2°28′',
            meridian: '3°41′',
            ascendant: '2°28′',
            sun: '12 · 24°09′',
            moon: '3 · 15°38′',
            node: '11 · 9°42′',
            earth: '0°00′',
        });
    });
});

test('the Vernal Point’s tree at the Capricorn ingress of 1998', () => {
    const wanted = BASE_POINTS.filter((key) => !isAngle(key));
    const index = ninetyDial(momentAt('1998-12-22T01:56'), wanted);
    const vernalPoint = index.points.find(({ key }) => key === 'vernalPoint');
    const tree = findMidpoints(index, vernalPoint);
    expect(tree.map(({ points: [a, b], orbDeg }) => `${a.key}/${b.key} ${Math.round(orbDeg * 60)}`)).toEqual([
        'venus/hades 8',
        'pluto/apollon -18',
        'mars/hades 20',
        'mercury/apollon -25',
        'saturn/cupido -27',
        'uranus/admetos -28',
        'node/poseidon -32',
        'moon/node 34',
        'pluto/vulkanus -37',
        'mercury/vulkanus -43',
        'zeus/kronos 54',
    ]);
});

test.each([
    ['1881-02-27', 22, 22],
    ['1914-08-01', 55, 47],
    ['1921-04-11', 62, 23],
])('the arc of Wilhelm II on %s is within 2′ of Witte’s %d°%d′', (date, degrees, minutes) => {
    const arcDeg = solarArcDeg(momentAt('1859-01-27T14:00').jdUt, momentAt(`${date}T12:00`).jdUt);
    expect(Math.abs((arcDeg - degrees) * 60 - minutes)).toBeLessThan(2);
});

test('the picture that the two advanced angles always form is not listed', () => {
    const birth = momentAt('1990-06-15T12:30');
    const positions = castPositions(birth, { asOfJdUt: birth.jdUt + 12_000 });
    const angles = onRing(positions, 'natal', ['midheaven', 'ascendant', 'advancedMeridian', 'advancedAscendant']);
    expect(findPictures(indexDial(angles, { dial: 360, orbDeg: 1 }))).toEqual([]);
    angles[3].lonDeg += 0.5;
    expect(findPictures(indexDial(angles, { dial: 360, orbDeg: 1 }))).toHaveLength(1);
});

test('an advanced angle that is directed again forms no picture with the arc', () => {
    const birth = momentAt('1990-06-15T12:30');
    const asOfJdUt = birth.jdUt + 12_000;
    const natal = castPositions(birth, { asOfJdUt });
    const directed = directedPositions(natal, solarArcDeg(birth.jdUt, asOfJdUt));
    const keys = ['midheaven', 'sun', 'advancedMeridian'];
    const points = [...onRing(natal, 'natal', keys), ...onRing(directed, 'directed', keys)];
    expect(findPictures(indexDial(points, { dial: 360, orbDeg: 0.1 }))).toEqual([]);
});
