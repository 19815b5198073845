import { findAspects } from '@/hamburg/aspects';
import { findMidpoints, neighbourAxisDeg, readAxis, sortedMidpoints } from '@/hamburg/axes';
import { expectedByChance } from '@/hamburg/chance';
import { indexDial } from '@/hamburg/dial-index';
import { isUncertain } from '@/hamburg/pattern';
import { findPictures } from '@/hamburg/pictures';
import { onRing } from '@/hamburg/points';
import { findSymmetries, groupByAxis } from '@/hamburg/symmetries';
import { keysOf, ringOf } from './fixtures';

const NINETY = { dial: 90, orbDeg: 1 };

describe('aspects', () => {
    test.each([
        [90, 145.5, 135, 0.5],
        [90, 280.25, 90, -0.25],
        [90, 32.5, 22.5, 0],
        [360, 130.5, 120, 0.5],
        [5.625, 21.3, 11.25, 0.05],
    ])('on the %d° dial, 10° and %d° make %d°', (dial, mars, angleDeg, orbDeg) => {
        expect(findAspects(indexDial(ringOf({ sun: 10, mars }), { dial, orbDeg: 0.5 }))).toMatchObject([
            { angleDeg, orbDeg: expect.closeTo(orbDeg, 9), axisDeg: 10, motion: undefined },
        ]);
    });

    test('a natal point stands still for a transit, and two people’s points do not move against each other', () => {
        const motion = (moonRing, saturnRing) => {
            const moon = onRing({ moon: { lonDeg: 10, speedDegPerDay: 13 } }, moonRing);
            const saturn = onRing({ saturn: { lonDeg: 99.5, speedDegPerDay: 0.1 } }, saturnRing);
            return findAspects(indexDial([...moon, ...saturn], NINETY))[0].motion;
        };
        expect(motion('natal', 'natal')).toBe('separating');
        expect(motion('natal', 'transit')).toBe('applying');
        expect(motion('transit', 'natal')).toBe('separating');
        expect(motion('one', 'other')).toBeUndefined();
    });
});

test('personal points come first and slow bodies last, each tier by orb', () => {
    const lons = { sun: 1, mars: 1.9, moon: 5, zeus: 4.5, venus: 10, pluto: 10.2, hades: 15, neptune: 15.1 };
    expect(findAspects(indexDial(ringOf(lons), NINETY)).map(keysOf)).toEqual([
        'moon zeus',
        'sun mars',
        'venus pluto',
        'neptune hades',
    ]);
});

test('the South Node and angles that only repeat stay out', () => {
    const angles = { midheaven: 10, localMeridian: 10, advancedMeridian: 40, ascendant: 95, advancedAscendant: 95.001 };
    const natal = ringOf({ ...angles, node: 25, southNode: 205 });
    const index = indexDial([...natal, ...ringOf({ localMeridian: 10 }, 'transit')], NINETY);
    expect(index.points.map(({ id }) => id)).toEqual([
        'natal:midheaven',
        'natal:ascendant',
        'natal:node',
        'transit:localMeridian',
        'natal:advancedMeridian',
    ]);
    const southNode = natal.find(({ key }) => key === 'southNode');
    expect([...findMidpoints(index, southNode), ...findPictures(index, southNode)]).toEqual([]);
    expect(expectedByChance(index, 'midpoint', southNode)).toBe(0);
});

test('an advanced angle that stands on the directed one takes no part in patterns', () => {
    const natal = ringOf({ sun: 130.5, midheaven: 10, advancedMeridian: 40 });
    const aspectsWith = (ring) =>
        findAspects(indexDial([...natal, ...ring], NINETY)).map(({ points }) => points.map(({ id }) => id).sort());
    const advancedToSun = ['natal:advancedMeridian', 'natal:sun'];
    expect(aspectsWith(ringOf({ midheaven: 40 }, 'directed'))).toEqual([['directed:midheaven', 'natal:sun']]);
    expect(aspectsWith(ringOf({ midheaven: 25 }, 'directed'))).toEqual([advancedToSun]);
    expect(aspectsWith(ringOf({ midheaven: 40 }, 'transit'))).toContainEqual(advancedToSun);
});

test('a Vernal Point that rings share counts once, but a directed one is a point of its own', () => {
    const rings = [
        ringOf({ vernalPoint: 0 }, 'transit'),
        ringOf({ vernalPoint: 33 }, 'directed'),
        ringOf({ vernalPoint: 0 }),
    ];
    expect(indexDial(rings.flat(), NINETY).points.map(({ ring }) => ring)).toEqual(['natal', 'directed']);
});

test('a picture that any arc would give is not listed', () => {
    const picturesWith = (ring) =>
        findPictures(indexDial([...ringOf({ sun: 10, mars: 17 }), ...ringOf({ sun: 43, mars: 50 }, ring)], NINETY));
    expect(picturesWith('directed')).toEqual([]);
    expect(picturesWith('transit').map(keysOf)).toEqual(['sun mars sun mars']);
});

test('results tell when they use a Moon without a time', () => {
    const points = onRing({ sun: { lonDeg: 0 }, moon: { lonDeg: 90, uncertaintyDeg: 7 }, mars: { lonDeg: 180 } });
    const aspects = findAspects(indexDial(points, NINETY));
    expect(aspects.filter(isUncertain).map(keysOf)).toEqual(['sun moon', 'moon mars']);
});

test('all midpoints are listed in their order on the dial', () => {
    const listed = sortedMidpoints(indexDial(ringOf({ sun: 350, moon: 30, mars: 160 }), NINETY));
    expect(listed.map((pair) => [keysOf(pair), pair.axisDeg])).toEqual([
        ['moon mars', 95],
        ['sun moon', 10],
        ['sun mars', 75],
    ]);
});

test('axes do not chain', () => {
    const lons = { sun: 93, moon: 107, venus: 70.9, mars: 130.9, zeus: 30.8, kronos: 172.8 };
    const index = indexDial(ringOf(lons), { dial: 360, orbDeg: 1 });
    expect(groupByAxis(index, findSymmetries(index)).map(({ pairs }) => pairs.map(keysOf))).toEqual([
        ['sun moon', 'venus mars'],
        ['zeus kronos', 'venus mars'],
    ]);
});

test('the pointer can stop at points alone, and stays put on an empty dial', () => {
    const index = indexDial(ringOf({ sun: 10, moon: 20 }), NINETY);
    expect(neighbourAxisDeg(index, 10, 1)).toBeCloseTo(15, 9);
    expect(neighbourAxisDeg(index, 10, 1, 'points')).toBeCloseTo(20, 9);
    expect(neighbourAxisDeg(indexDial([], NINETY), 10, -1)).toBe(10);
    expect(readAxis(indexDial([], NINETY), 10)).toEqual({ points: [], midpoints: [] });
});
