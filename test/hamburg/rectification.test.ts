import fc from 'fast-check';
import { wrapDeg } from '@/astronomy/angles';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { findRoot } from '@/astronomy/roots';
import { castPositions } from '@/hamburg/cast';
import { FACTORS } from '@/hamburg/points';
import { angleContacts, bestCandidates, contactScore, scoreBirthTimes } from '@/hamburg/rectification';
import { solarArcDeg, TROPICAL_YEAR_DAYS } from '@/hamburg/solar-arc';
import { finish } from '@/hamburg/task';
import { momentAt, SEEDED } from './fixtures';

const curveOf = (birth, eventsJdUt) => finish(scoreBirthTimes(birth, eventsJdUt)).items;

const shifted = (birth, seconds) => ({ ...birth, jdUt: birth.jdUt + seconds / SECONDS_PER_DAY });

/** A birth, ten events on its angles' contacts, each moved by up to two weeks, and three on no contact. */
function randomLife(between) {
    const pick = (list) => list[Math.floor(between(0, list.length))];
    const birth = {
        jdUt: between(momentAt('1900-01-01T00:00').jdUt, momentAt('2000-01-01T00:00').jdUt),
        lat: between(-55, 60),
        lon: between(-180, 180),
    };
    const natal = castPositions(birth);
    const atAge = (years) => birth.jdUt + years * TROPICAL_YEAR_DAYS;
    const contactJdUt = () => {
        const angle = pick(['midheaven', 'ascendant']);
        const gapDeg = natal[pick(FACTORS.filter((key) => key !== angle))].lonDeg - natal[angle].lonDeg;
        const arcDeg = wrapDeg(pick([1, -1]) * gapDeg, 45) + pick([0, 45]);
        return findRoot((jdUt) => solarArcDeg(birth.jdUt, jdUt) - arcDeg, birth.jdUt, atAge(100), 0.01);
    };
    const related = Array.from({ length: 10 }, () => contactJdUt() + between(-14, 14));
    return { birth, eventsJdUt: [...related, ...Array.from({ length: 3 }, () => atAge(between(1, 90)))] };
}

test('thirteen events bring back at least eighteen of twenty birth times, from 40 minutes off', () => {
    const draws = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), { seed: SEEDED.seed, numRuns: 2000 });
    const between = (low, high) => low + ((high - low) * draws.pop()) / 2 ** 30;
    const errorsSeconds = Array.from({ length: 20 }, (_, life) => {
        const { birth, eventsJdUt } = randomLife(between);
        const offSeconds = life % 2 ? 2400 : -2400;
        const [best] = bestCandidates(curveOf(shifted(birth, offSeconds), eventsJdUt), 1);
        return Math.abs(offSeconds + best.shiftSeconds);
    });
    expect(errorsSeconds.filter((seconds) => seconds <= 60).length).toBeGreaterThanOrEqual(18);
});

test.each([
    ['1990-06-15T12:30', 48.85],
    ['1800-01-01T00:10', 69.65],
    ['2200-12-31T23:50', -33.87],
])('the curve for %s at latitude %d adds up the contacts that each event lists', (ut, lat) => {
    const birth = momentAt(ut, { lat, lon: 2.35 });
    const eventsJdUt = ['1801-02-03', '2012-09-01', '2019-05-20', '2200-12-31'].map(
        (date) => momentAt(`${date}T12:00`).jdUt,
    );
    for (const { shiftSeconds, score } of curveOf(birth, eventsJdUt).filter((_, sample) => sample % 60 === 0)) {
        const scores = eventsJdUt.map((jdUt) =>
            contactScore(angleContacts(shifted(birth, shiftSeconds), jdUt)[0].orbDeg),
        );
        expect(score).toBeCloseTo(
            scores.reduce((sum, each) => sum + each),
            2,
        );
    }
});

test('candidates are separate peaks, best first', () => {
    const curve = Object.entries({ 0: 3, 4: 5, 8: 4, 400: 0, 800: 2 }).map(([shift, score]) => ({
        shiftSeconds: Number(shift),
        score,
    }));
    expect(bestCandidates(curve, 5).map(({ shiftSeconds }) => shiftSeconds)).toEqual([4, 800]);
});
