import { distanceDeg } from '@/astronomy/angles';
import { clockFromJdUt, jdUtFromClock } from '@/astronomy/calendar';
import { castPositions } from '@/hamburg/cast';
import { contactFinder, moonEventsBetween, nextMoonEvents } from '@/hamburg/moon-events';
import { PERSONAL_POINTS } from '@/hamburg/points';
import { anyJd, between, FIRST_JD, forAll, LAST_JD } from '@/test/astronomy/arbitraries';

const summary = ({ jdUt, phase, eclipse }) => [clockFromJdUt(jdUt).slice(0, 16), phase, eclipse];

test('March 2025 lists each eclipse beside its lunation, in order', () => {
    const events = moonEventsBetween(jdUtFromClock('2025-03-01T00:00:00'), jdUtFromClock('2025-04-01T00:00:00'));
    expect(events.map(summary)).toEqual([
        ['2025-03-14T06:54', 'full', undefined],
        ['2025-03-14T06:58', 'full', 'total'],
        ['2025-03-29T10:47', 'new', 'partial'],
        ['2025-03-29T10:57', 'new', undefined],
    ]);
});

test('just after any eclipse from 1800 to 2200, the next one is found', () => {
    const eclipses = moonEventsBetween(FIRST_JD, LAST_JD + 180).filter(({ eclipse }) => eclipse);
    const next = eclipses.slice(0, -1).map(({ jdUt }) => nextMoonEvents(jdUt + 0.001).eclipse);
    expect(next).toEqual(eclipses.slice(1));
});

test('a contact carries its angle in the zodiac, and planets make none', () => {
    const contactsAt = contactFinder({ sun: { lonDeg: 359.8 }, moon: { lonDeg: 135 }, mars: { lonDeg: 90 } }, 1);
    expect(contactsAt(90.1).map(({ points, angleDeg }) => [points[0].key, angleDeg])).toEqual([
        ['moon', 45],
        ['sun', 90],
    ]);
});

test('the contacts are the personal points within orb of a multiple of 45°', () => {
    forAll(anyJd, between(0, 360), between(0.1, 5), (jdUt, lonDeg, orbDeg) => {
        const natal = castPositions({ jdUt, lat: 48.85, lon: 2.35 });
        const found = contactFinder(natal, orbDeg)(lonDeg).map(({ points }) => points[0].key);
        const wanted = PERSONAL_POINTS.filter((key) => distanceDeg(natal[key].lonDeg - lonDeg, 45) <= orbDeg);
        expect(found.sort()).toEqual(wanted.sort());
    });
});
