import { Tally } from '@/scripts/accuracy/support/tally';

test('reports the worst error of a quantity, across 0° too, against its own limit', () => {
    const tally = new Tally();
    const limit = { default: 1, moon: 8 };
    tally.angle('moon', 359.999, 0.001, limit, 'first');
    tally.angle('moon', 10, 10.001, limit, 'second');
    expect(tally.summary()).toEqual([expect.stringMatching(/^moon +worst 7.2″, limit 8″ \(first\)$/)]);
    expect(tally.failures()).toEqual([]);
});

test.each([
    ['an error over the limit', (tally) => tally.angle('sun', 10, 10.001, { default: 1 }, 'case')],
    ['an absent angle', (tally) => tally.angle('sun', undefined, 0, 1, 'case')],
    ['a missing moment', (tally) => tally.moments('new', [1], [1, 2], 1, 'case')],
    ['an extra moment', (tally) => tally.moments('new', [1, 2], [1], 1, 'case')],
    ['a late moment', (tally) => tally.moments('new', [1.001], [1], 1, 'case')],
    ['another kind', (tally) => tally.equal('kind', 'total', 'hybrid', 'case')],
    ['a check that compares nothing', () => {}],
])('fails on %s', (_, check) => {
    const tally = new Tally();
    check(tally);
    expect(tally.failures()).toHaveLength(1);
});
