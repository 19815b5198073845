import fc from 'fast-check';
import { distanceDeg } from '@/astronomy/angles';
import { HOUSE_SYSTEMS } from '@/astronomy/bodies';
import { castChart, castPositions } from '@/hamburg/cast';
import { castComposite, compositeDeg } from '@/hamburg/composite';
import { castCustom } from '@/hamburg/custom';
import { houseOf, houseTable } from '@/hamburg/houses';
import { isSmallBody, POINTS } from '@/hamburg/points';
import { progressedPositions } from '@/hamburg/progressions';
import { ARC_FACTORS, directedPositions, solarArcDeg } from '@/hamburg/solar-arc';
import { isAngle, trackOf } from '@/hamburg/tracks';
import { unbiasedBetween } from '@/test/astronomy/arbitraries';
import { expectAngles, lonsOf, momentAt, SEEDED, turnOf } from './fixtures';

const BIRTH = momentAt('1990-06-15T12:30');
const UNTIMED = { ...BIRTH, timeUnknown: true };
const AT_35 = momentAt('2025-06-15T12:30').jdUt;

const moments = fc.record({
    jdUt: unbiasedBetween(2378497, 2524900),
    lat: unbiasedBetween(-80, 80),
    lon: unbiasedBetween(-180, 180),
});
const systems = fc.constantFrom(...HOUSE_SYSTEMS);

describe('a cast chart', () => {
    test('has every point but the small bodies, each where its own track puts it', () => {
        const options = { trueNode: true, localPlace: { lat: -33.9, lon: 151.2 }, asOfJdUt: AT_35 };
        const keys = POINTS.filter((key) => !isSmallBody(key));
        const tracked = Object.fromEntries(keys.map((key) => [key, trackOf(key, BIRTH, options)(BIRTH.jdUt)]));
        expect(lonsOf(castPositions(BIRTH, options))).toEqual(tracked);
    });

    test('moves both nodes when the true node is chosen', () => {
        const { node, southNode } = lonsOf(castPositions(BIRTH, { trueNode: true }));
        expect(distanceDeg(node - castPositions(BIRTH).node.lonDeg)).toBeGreaterThan(1);
        expectAngles([southNode], [node + 180]);
    });

    test('tells how far a minute moves the MC', () => {
        const [before, after] = [BIRTH, momentAt('1990-06-15T12:31')].map((moment) => castPositions(moment).midheaven);
        expect(before.speedDegPerDay / 1440).toBeCloseTo(after.lonDeg - before.lonDeg, 4);
    });

    test('without a time has no angles and no houses, and a Moon whose range covers the day', () => {
        const chart = castChart(UNTIMED, 'placidus', { brummund: true, asOfJdUt: AT_35 });
        expect([...Object.keys(chart.positions).filter(isAngle), ...houseTable(chart)]).toEqual([]);
        const { lonDeg, uncertaintyDeg } = chart.positions.moon;
        const ends = ['1990-06-15T00:30', '1990-06-16T00:30'].map((ut) => castPositions(momentAt(ut)).moon.lonDeg);
        expect(uncertaintyDeg).toBeCloseTo(Math.max(lonDeg - ends[0], ends[1] - lonDeg), 6);
    });

    test('has its MC in the tenth Meridian house and its Ascendant in the first of the others', () => {
        const property = fc.property(moments, systems, (moment, system) => {
            const natal = castChart(moment, system);
            for (const { positions, cuspsDeg } of [natal, castCustom(lonsOf(natal.positions), system, moment.jdUt)]) {
                const [key, house] = system === 'meridian' ? ['midheaven', 10] : ['ascendant', 1];
                expect(houseOf(positions[key].lonDeg, cuspsDeg)).toBe(house);
            }
        });
        fc.assert(property, { ...SEEDED, numRuns: 1000 });
    });
});

describe('directions and progressions', () => {
    test('the arc is signed, and passes a half turn and a whole one', () => {
        const [first, middle, last] = [1800, 2000, 2200].map((year) => momentAt(`${year}-01-01T00:00`).jdUt);
        expect(solarArcDeg(first, first)).toBe(0);
        expect(solarArcDeg(first, middle)).toBeCloseTo(197, -1);
        expect(solarArcDeg(last, first)).toBeCloseTo(-395, -1);
    });

    test('every point is directed by the same multiple of the arc, keeping its range and losing its speed', () => {
        const natal = { vernalPoint: { lonDeg: 0 }, moon: { lonDeg: 350, speedDegPerDay: 13, uncertaintyDeg: 7 } };
        const directed = ARC_FACTORS.map((factor) => directedPositions(natal, 30, factor));
        expect(directed.map(({ vernalPoint }) => vernalPoint.lonDeg)).toEqual([30, 330, 15, 345, 60, 300]);
        expect(directed[0].moon).toEqual({ lonDeg: 20, uncertaintyDeg: 7 });
    });

    test('the progressed Ascendant is the one that rises when the progressed MC culminates', () => {
        const progressed = progressedPositions(BIRTH, AT_35);
        expectAngles(lonsOf(progressed), { midheaven: 126.4937, sun: 84.1495 + 33.3902 });
        let moment = momentAt('1990-07-20T12:30');
        for (let round = 0; round < 3; round++) {
            const { lonDeg, speedDegPerDay } = castPositions(moment).midheaven;
            moment = { ...moment, jdUt: moment.jdUt + (progressed.midheaven.lonDeg - lonDeg) / speedDegPerDay };
        }
        const { ascendant, vertex } = lonsOf(castPositions(moment));
        expectAngles(lonsOf(progressed), { ascendant, vertex });
        expect(progressed.moon.uncertaintyDeg).toBeUndefined();
    });

    test('without a time no angle progresses, and the Moon keeps a range', () => {
        const progressed = progressedPositions(UNTIMED, AT_35);
        expect(Object.keys(progressed).filter(isAngle)).toEqual([]);
        expect(progressed.moon.uncertaintyDeg).toBeGreaterThan(5);
    });
});

describe('a composite', () => {
    test.each([
        [[350, 20], 5],
        [[10, 20, 60], 30],
        [[350, 10, 30], 10],
    ])('of %j is %d°', (lonsDeg, expected) => {
        expect(compositeDeg(lonsDeg)).toBeCloseTo(expected, 9);
    });

    test('of any group has its houses in order, on its angles, each cusp a mean of the members’', () => {
        const property = fc.property(fc.array(moments, { minLength: 2, maxLength: 12 }), systems, (group, system) => {
            const members = group.map((moment) => castChart(moment, system));
            const { positions, cuspsDeg, hamburgCuspsDeg, fellBackToEqual } = castComposite(members);
            const { midheaven, ascendant, localAscendant, node, southNode } = lonsOf(positions);
            for (const cusps of [cuspsDeg, ...Object.values(hamburgCuspsDeg)]) expect(turnOf(cusps)).toBeCloseTo(360);
            expectAngles([midheaven], [compositeDeg(members.map((member) => member.positions.midheaven.lonDeg))]);
            expectAngles([hamburgCuspsDeg.meridian[9], localAscendant, southNode], [midheaven, ascendant, node + 180]);
            if (system !== 'meridian') expectAngles(cuspsDeg, [ascendant]);

            const used = group.map((moment) => castChart(moment, fellBackToEqual ? 'equal' : system).cuspsDeg);
            const sumsDeg = cuspsDeg.map((_, place) => used.reduce((sum, cusps) => sum + cusps[place], 0));
            expectAngles(
                sumsDeg,
                cuspsDeg.map((cuspDeg) => cuspDeg * group.length),
            );
        });
        fc.assert(property, SEEDED);
    });

    test('with a member of unknown time has no angles, no houses and half of its Moon’s range', () => {
        const members = [UNTIMED, momentAt('2000-01-01T12:00')].map((moment) => castChart(moment, 'koch'));
        const chart = castComposite(members);
        expect([...Object.keys(chart.positions).filter(isAngle), ...houseTable(chart)]).toEqual([]);
        expect(chart.positions.moon.uncertaintyDeg).toBe(members[0].positions.moon.uncertaintyDeg / 2);
    });
});

describe('a custom chart', () => {
    const columnsOf = (chart) => houseTable(chart)[0].cells.map(({ column }) => column);

    test('has only the typed points, 0° among them, and those that follow', () => {
        const { positions } = castCustom({ sun: 0, node: 200, mars: undefined }, 'equal', BIRTH.jdUt);
        expect(lonsOf(positions)).toEqual({ vernalPoint: 0, sun: 0, node: 200, southNode: 20 });
    });

    test.each([
        [{ sun: 10 }, 'placidus', ['sun', 'earth'], false],
        [{ midheaven: 10 }, 'meridian', ['own', 'meridian', 'earth'], false],
        [{ ascendant: 10 }, 'equal', ['own', 'ascendant', 'earth'], false],
        [{ ascendant: 10 }, 'koch', ['own', 'ascendant', 'earth'], true],
        [{ ascendant: 10, midheaven: 100 }, 'placidus', ['own', 'meridian', 'ascendant', 'earth'], true],
        [{ ascendant: 0, midheaven: 270 }, 'placidus', ['own', 'meridian', 'ascendant', 'earth'], true],
    ])('from %j in %s has the houses %j', (lonsDeg, system, columns, fellBackToEqual) => {
        const chart = castCustom(lonsDeg, system, BIRTH.jdUt);
        expect([columnsOf(chart), chart.fellBackToEqual]).toEqual([columns, fellBackToEqual]);
    });

    test('copied from any chart has that chart’s houses', () => {
        const property = fc.property(moments, systems, (moment, system) => {
            const original = castChart(moment, system);
            const copy = castCustom(lonsOf(original.positions), system, moment.jdUt);
            expectAngles(copy.cuspsDeg, original.cuspsDeg);
            expect(copy.fellBackToEqual).toBe(original.fellBackToEqual);
        });
        fc.assert(property, SEEDED);
    });
});
