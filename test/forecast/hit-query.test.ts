/** The workbench's lists, against a scan that visits every step and knows nothing of the search. */
import { longitudeDeg } from '@/astronomy/ephemeris';
import { jdTtFromUt } from '@/astronomy/time';
import { searchHits } from '@/components/forecast/hit-query';
import { castPositions } from '@/hamburg/cast';
import { FACTORS } from '@/hamburg/points';
import { finish } from '@/hamburg/task';
import { momentChart } from '@/records/moment-chart';
import { momentAt } from '../hamburg/fixtures';

const MOVERS = ['mercury', 'mars', 'saturn', 'hades'];
const skyDeg = (body, jdUt) => longitudeDeg(body, jdTtFromUt(jdUt));

const TARGETS = {
    points: ({ sun, moon, ascendant }) => ({ sun, moon, ascendant }),
    midpoints: ({ sun, moon, ascendant }) => ({
        'moon sun': (sun + moon) / 2,
        'ascendant sun': (sun + ascendant) / 2,
        'ascendant moon': (moon + ascendant) / 2,
    }),
    formula: ({ venus, jupiter, cupido }) => ({ 'cupido jupiter venus': venus + jupiter - cupido }),
};

/** The steps during which a longitude passes a target, or a multiple of `everyDeg` from it. */
function passes(lonsDeg, targetDeg, everyDeg) {
    return lonsDeg.slice(1).flatMap((nextDeg, step) => {
        const pastDeg = lonsDeg[step] - targetDeg;
        const movedDeg = nextDeg - lonsDeg[step] - 360 * Math.round((nextDeg - lonsDeg[step]) / 360);
        return Array(Math.abs(Math.floor((pastDeg + movedDeg) / everyDeg) - Math.floor(pastDeg / everyDeg))).fill(step);
    });
}

describe.each([
    ['1990-06-15T12:30', 48.85, 90, false, 1, 'points', 45],
    ['1800-01-01T00:10', 69.65, 360, true, -2, 'midpoints', 90],
    ['1879-03-14T10:50', -33.87, 22.5, false, 0.5, 'midpoints', 11.25],
    ['1955-10-28T23:59', 0, 90, true, 2, 'formula', 90],
    ['2004-02-29T06:00', 35.68, 5.625, true, -0.5, 'points', 1.40625],
    ['2100-12-01T18:00', -54.8, 1.40625, false, -1, 'formula', 1.40625],
])(
    'born %s at %d°, dial %d, cross arms %s, arc × %d, onto %s',
    (ut, lat, dial, crossArms, arcFactor, targetKind, everyDeg) => {
        const birth = momentAt(ut, { lat, lon: 10 });
        const natal = castPositions(birth);
        const natalDeg = Object.fromEntries(FACTORS.map((key) => [key, natal[key].lonDeg]));
        const chart = momentChart('Sample', birth.jdUt, { lat, lon: 10, utcOffsetMinutes: 0 });
        const subject = { chart, natal, dial, crossArms, arcFactor, enabledPoints: FACTORS, trueNode: false };
        const arcDeg = (jdUt) =>
            (skyDeg('sun', birth.jdUt + (jdUt - birth.jdUt) / 365.24219) - natalDeg.sun + 360) % 360;

        test.each([
            ['directed', 10, 3650, (key, jdUt) => natalDeg[key] + arcFactor * arcDeg(jdUt)],
            ['transit', 1 / 24, 8760, skyDeg],
        ])('%s', (ring, stepDays, steps, lonDegAt) => {
            const fromJdUt = birth.jdUt + 1;
            const scanned = MOVERS.flatMap((key) => {
                const lonsDeg = Array.from({ length: steps + 1 }, (_, step) =>
                    lonDegAt(key, fromJdUt + step * stepDays),
                );
                return Object.entries(TARGETS[targetKind](natalDeg)).flatMap(([target, targetDeg]) =>
                    passes(lonsDeg, targetDeg, everyDeg).map((step) => `${key} on ${target} in step ${step}`),
                );
            });
            const query = {
                ring,
                targetKind,
                movers: { [ring]: MOVERS },
                natalPoints: ['sun', 'moon', 'ascendant'],
                formulaKey: 'venus+jupiter-cupido',
            };
            const { items } = finish(searchHits(subject, query, { fromJdUt, toJdUt: fromJdUt + steps * stepDays }, {}));
            const listed = items.map(({ jdUt, pattern }) => {
                const keys = pattern.points.map(({ key }) => key);
                return `${keys.pop()} on ${keys.sort().join(' ')} in step ${Math.floor((jdUt - fromJdUt) / stepDays)}`;
            });
            expect(scanned.length).toBeGreaterThan(3);
            expect(listed.sort()).toEqual(scanned.sort());
        });
    },
);
