import fc from 'fast-check';
import { distanceDeg, RAD_PER_DEG, wrapDeg } from '@/astronomy/angles';
import { HOUSE_SYSTEMS } from '@/astronomy/bodies';
import { jdUtFromClock } from '@/astronomy/calendar';
import { ascendantDeg, midheavenDeg, orientationOfMidheaven, vertexDeg } from '@/astronomy/chart-angles';
import { housesOf } from '@/astronomy/cusps';
import { orientationAt } from '@/astronomy/earth-orientation';
import { turnAboutX, turnAboutZ } from '@/astronomy/vectors';
import { between, forAll } from './arbitraries';

const anyOrientation = fc.record({ siderealDeg: between(0, 360), obliquityDeg: between(23.41, 23.47) });
const anyLatitude = between(-90, 90);

function seenFrom({ siderealDeg, obliquityDeg }, latDeg, lonDeg) {
    const equatorial = turnAboutX(turnAboutZ([1, 0, 0], lonDeg * RAD_PER_DEG), obliquityDeg * RAD_PER_DEG);
    const [meridian, east, pole] = turnAboutZ(equatorial, -siderealDeg * RAD_PER_DEG);
    const [up, north] = turnAboutZ([meridian, pole, 0], -latDeg * RAD_PER_DEG);
    return { east, up, north };
}

describe('the angles', () => {
    test('of Paris and Montreal on 15 June 1990, and the fixed ones of Paris', () => {
        const jdUt = jdUtFromClock('1990-06-15T12:30:00');
        const paris = orientationAt(jdUt, 2.35);
        expect(vertexDeg(paris, 48.85)).toBeCloseTo(5.9274, 3);
        for (const [orientation, lat, midheaven, ascendant] of [
            [paris, 48.85, 93.1035, 182.4637],
            [orientationAt(jdUt, -73.57), 45.5, 18.9253, 125.4885],
            [{ ...paris, siderealDeg: 2.35 }, 48.85, 2.5611, 116.2554],
        ]) {
            expect(midheavenDeg(orientation)).toBeCloseTo(midheaven, 3);
            expect(ascendantDeg(orientation, lat)).toBeCloseTo(ascendant, 3);
        }
    });

    test('put the Ascendant on the eastern horizon and the Vertex due west, from pole to pole', () => {
        forAll(anyOrientation, fc.oneof(anyLatitude, fc.constantFrom(-90, 0, 90)), (orientation, lat) => {
            const ascendant = seenFrom(orientation, lat, ascendantDeg(orientation, lat));
            const vertex = seenFrom(orientation, lat, vertexDeg(orientation, lat));
            expect(ascendant.up).toBeCloseTo(0, 9);
            expect(ascendant.east).toBeGreaterThan(-1e-9);
            expect(vertex.north).toBeCloseTo(0, 9);
            expect(vertex.east).toBeLessThan(1e-9);
        });
    });

    test('lead from an MC back to its sidereal time', () => {
        forAll(anyOrientation, (orientation) => {
            const found = orientationOfMidheaven(midheavenDeg(orientation), orientation.obliquityDeg);
            expect(distanceDeg(found.siderealDeg - orientation.siderealDeg)).toBeLessThan(1e-9);
        });
    });
});

describe('the houses', () => {
    test('follow one another once round the circle', () => {
        forAll(fc.constantFrom(...HOUSE_SYSTEMS), anyOrientation, anyLatitude, (system, orientation, lat) => {
            const { cuspsDeg } = housesOf(system, orientation, lat);
            const sizes = cuspsDeg.map((cusp, index) => wrapDeg(cuspsDeg[(index + 1) % 12] - cusp));
            expect(sizes.reduce((sum, size) => sum + size)).toBeCloseTo(360, 6);
        });
    });

    test('start exactly on the angles, so that no angle falls in the house before its own', () => {
        forAll(fc.constantFrom(...HOUSE_SYSTEMS), anyOrientation, anyLatitude, (wanted, orientation, lat) => {
            const { system, cuspsDeg } = housesOf(wanted, orientation, lat);
            if (system !== 'meridian') expect(cuspsDeg[0]).toBe(ascendantDeg(orientation, lat));
            if (system !== 'equal') expect(cuspsDeg[9]).toBe(midheavenDeg(orientation));
        });
    });

    test.each([
        ['placidus', 65.999, 'placidus'],
        ['placidus', 66, 'equal'],
        ['koch', -65.999, 'koch'],
        ['koch', -66, 'equal'],
        ['meridian', 89, 'meridian'],
    ])('asked as %s at %d° are %s', (wanted, lat, used) => {
        expect(housesOf(wanted, { siderealDeg: 270, obliquityDeg: 23.47 }, lat).system).toBe(used);
    });

    test('of Tromsø keep its real latitude', () => {
        const orientation = orientationAt(jdUtFromClock('2000-12-21T10:00:00'), 18.96);
        expect(housesOf('placidus', orientation, 69.65).cuspsDeg[0]).toBeCloseTo(47.5055, 3);
    });
});
