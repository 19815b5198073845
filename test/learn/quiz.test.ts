import fc from 'fast-check';
import { distanceDeg } from '@/astronomy/angles';
import { wordingOf } from '@/components/learn/question';
import { dealQuiz, itemFromKey, itemKeyOf, MODES, questionAt, shortageOf } from '@/components/learn/quiz';
import { createDictionary } from '@/content/dictionary';
import { TEXTS as en } from '@/content/en/texts';
import { TEXTS as fr } from '@/content/fr/texts';
import { castPositions } from '@/hamburg/cast';
import { pairsOnAxis } from '@/hamburg/axes';
import { indexDial } from '@/hamburg/dial-index';
import { midpointDeg } from '@/hamburg/dials';
import { FACTORS, FAMILY_OF, PERSONAL_POINTS, POINTS } from '@/hamburg/points';
import { TRANSLATORS } from '@/i18n';
import { QUIZ_LEVELS, QUIZ_MODES } from '@/records/learning';
import { identifier, problemsOf } from '@/records/rules';
import { glyphPaint } from '@/theme/glyphs';

const WORDINGS = {
    en: wordingOf(TRANSLATORS.en.t, createDictionary('en', en)),
    fr: wordingOf(TRANSLATORS.fr.t, createDictionary('fr', fr)),
};
const filterOf = (mode, changes = {}) => ({ mode, pointSet: FACTORS, levels: QUIZ_LEVELS, count: 50, ...changes });
const questionsOf = (quiz, language = 'en') =>
    quiz.items.map((_, place) => questionAt(quiz, place, WORDINGS[language]));
const questionFor = (itemKey) => questionAt({ items: [itemFromKey(itemKey)], seed: 1 }, 0, WORDINGS.en);
const distinct = (values) => new Set(values).size;

/** The choices that a solver who sees only the question would accept. */
function acceptable({ item: { mode, subject }, cue, choices }, { entryOf }) {
    if (mode === 'dialReading') {
        const index = indexDial(cue.dial.points, { dial: 90, orbDeg: 1, crossArms: true });
        const found = pairsOnAxis(index, cue.dial.pointerDeg).map(({ points }) =>
            points.map(({ key }) => key).join('/'),
        );
        return choices.filter(({ key }) => found.includes(key));
    }
    if (mode === 'dialArithmetic') {
        const [a, b = 0, c = 0] = subject.split(/\D/).map(Number);
        const [lonDeg, periodDeg] = subject.includes('/') ? [midpointDeg(a, b), 45] : [a + b - c, 90];
        return choices.filter(({ text }) => distanceDeg(Number(text.slice(0, -1)) - lonDeg, periodDeg) === 0);
    }
    if (mode === 'glyph') return choices.filter(({ key }) => glyphPaint(key).d === glyphPaint(cue.glyphs[0]).d);
    const fits = (text, key) =>
        text === entryOf(key).body ||
        text
            .split(/\s[+→] /)
            .every((words, place) => entryOf(key.split(/\W/)[place]).keywords.join(', ').startsWith(words));
    return choices.filter(({ key, text }) =>
        mode === 'planetToDef' ? fits(text, subject) : fits(cue.text ?? cue.title, key),
    );
}

describe.each(QUIZ_MODES)('%s', (mode) => {
    const filters = fc
        .record({
            mode: fc.constant(mode),
            pointSet: fc.oneof(
                fc.shuffledSubarray([...POINTS]),
                fc.subarray([...FACTORS], { minLength: 4, maxLength: 5 }),
            ),
            levels: fc.shuffledSubarray([...QUIZ_LEVELS], { minLength: 1 }),
            count: fc.integer({ min: 5, max: 50 }),
        })
        .filter((filter) => !shortageOf(filter, 0));

    test.each(['en', 'fr'])('gives four distinct choices in %s, one right, in no favoured position', (language) => {
        const rightPlaces = [0, 0, 0, 0];
        const check = (filter, seed) => {
            const quiz = dealQuiz(filter, seed);
            expect(quiz.items).toHaveLength(filter.count);
            expect(new Set(quiz.items.map(({ level }) => level))).toEqual(new Set(filter.levels));
            for (const question of questionsOf(quiz, language)) {
                const { item, choices, right, instruction, cue, reason } = question;
                expect([choices.length, distinct(choices.map(({ text }) => text))]).toEqual([4, 4]);
                expect(acceptable(question, WORDINGS[language])).toEqual([right]);
                expect(JSON.stringify([instruction, cue, choices, reason])).not.toMatch(/undefined|NaN|{{|quiz\./);
                expect(filter.pointSet).toEqual(expect.arrayContaining(MODES[mode].pointsOf(item.subject)));
                expect(problemsOf(identifier, itemKeyOf(item))).toEqual([]);
                expect(itemFromKey(itemKeyOf(item))).toEqual(item);
                rightPlaces[choices.indexOf(right)]++;
            }
        };
        fc.assert(fc.property(filters, fc.noBias(fc.nat()), check), { seed: 7, numRuns: 30 });
        const expected = rightPlaces.reduce((sum, count) => sum + count) / 4;
        const chiSquared = rightPlaces.reduce((sum, count) => sum + (count - expected) ** 2 / expected, 0);
        // Exceeded by chance once in a thousand, at three degrees of freedom.
        expect(chiSquared).toBeLessThan(16.27);
    });

    test('repeats for a seed, and a stored key alone gives its question again', () => {
        const quiz = dealQuiz(filterOf(mode, { pointSet: POINTS }), 11);
        expect(dealQuiz(filterOf(mode, { pointSet: POINTS }), 11)).toEqual(quiz);
        expect(dealQuiz(filterOf(mode, { pointSet: POINTS }), 12).items).not.toEqual(quiz.items);
        for (const { item, cue, right } of questionsOf(quiz)) {
            const again = questionFor(itemKeyOf(item));
            expect([again.cue, again.right, distinct(again.choices)]).toEqual([cue, right, 4]);
        }
    });
});

test.each(['en', 'fr'])('no text or keyword in %s names the entry that it describes', (language) => {
    const { entryOf } = WORDINGS[language];
    const subjects = ['defToPlanet', 'midpoint', 'picture', 'signHouse', 'placement'].flatMap((mode) =>
        MODES[mode].subjects({ points: MODES[mode].offered }),
    );
    const telling = subjects.filter((subject) => {
        const parts = subject.split(/\W/).map(entryOf);
        const text = [entryOf(subject).body, ...parts.flatMap(({ keywords }) => keywords)].join(' ');
        return entryOf(subject).composed || parts.some(({ title }) => text.includes(title));
    });
    expect(subjects).toHaveLength(43 + 231 + 4620 + 24 + 516);
    expect(telling).toEqual([]);
});

test.each([
    ['planetToDef', 6],
    ['midpoint', 15],
    ['signHouse', 24],
])('%s repeats nothing until its pool of %i is spent', (mode, poolSize) => {
    for (let seed = 0; seed < 20; seed++) {
        const subjects = dealQuiz(filterOf(mode, { pointSet: PERSONAL_POINTS }), seed).items.map(
            ({ subject }) => subject,
        );
        for (let start = 0; start < subjects.length; start += poolSize) {
            const round = subjects.slice(start, start + poolSize);
            expect(distinct(round)).toBe(round.length);
            expect(round[0]).not.toBe(subjects[start - 1]);
        }
    }
});

test('a second quiz begins with what the first left out', () => {
    const filter = filterOf('defToPlanet', { levels: ['beginner'], count: 11 });
    const first = dealQuiz(filter, 1).items;
    const second = dealQuiz(filter, 2, { askedBefore: first.map(itemKeyOf) }).items;
    expect(distinct([...first, ...second].map(itemKeyOf))).toBe(22);
});

test.each(['midpoint', 'picture', 'placement'])('wrong %s choices differ by one factor when advanced', (mode) => {
    const changes = (level) =>
        questionsOf(dealQuiz(filterOf(mode, { levels: [level] }), 3)).flatMap(({ choices, right }) => {
            const termsOf = ({ key }) => key.match(/-?\w+/g);
            return choices
                .filter((choice) => choice !== right)
                .map((choice) => termsOf(choice).filter((term) => !termsOf(right).includes(term)).length);
        });
    expect(new Set(changes('advanced'))).toEqual(new Set([1]));
    expect(Math.min(...changes('beginner'))).toBeGreaterThan(1);
});

test.each(['midpoint', 'picture', 'placement', 'dialReading'])(
    'the right %s is not the one that all others resemble',
    (mode) => {
        const standingOut = questionsOf(dealQuiz(filterOf(mode, { levels: ['advanced'] }), 3)).filter(
            ({ choices, right }) => {
                const terms = choices.flatMap(({ key }) => key.split(/\W/));
                const likeness = ({ key }) => terms.filter((term) => key.split(/\W/).includes(term)).length;
                return choices.every((choice) => choice === right || likeness(choice) < likeness(right));
            },
        );
        expect(standingOut).toEqual([]);
    },
);

test('wrong points come from the same family more often at the intermediate level', () => {
    const kin = (level) =>
        questionsOf(dealQuiz(filterOf('defToPlanet', { levels: [level] }), 3)).flatMap(({ choices, right }) =>
            choices.filter(({ key }) => key !== right.key && FAMILY_OF[key] === FAMILY_OF[right.key]),
        ).length;
    expect(kin('beginner')).toBe(0);
    expect(kin('intermediate')).toBeGreaterThan(100);
});

test('the shortage says what to widen', () => {
    const three = ['sun', 'moon', 'mars'];
    for (const mode of QUIZ_MODES.filter((each) => MODES[each].offered.length > 0))
        expect(shortageOf(filterOf(mode, { pointSet: three }), 0)).toEqual({ of: 'points', missing: 1 });
    expect(shortageOf(filterOf('midpoint', { pointSet: [...three, 'ceres'] }), 0)).toEqual({
        of: 'points',
        missing: 1,
    });
    expect(shortageOf(filterOf('glyph', { pointSet: [...three, 'ceres'] }), 0)).toBeUndefined();
    expect(shortageOf(filterOf('signHouse', { pointSet: [] }), 0)).toBeUndefined();
    expect(shortageOf(filterOf('glyph', { levels: [] }), 0)).toEqual({ of: 'levels' });
    const oneAxis = Object.fromEntries(FACTORS.map((key, place) => [key, { lonDeg: (place * 45) % 360 }]));
    expect(shortageOf(filterOf('dialReading'), 0, oneAxis)).toEqual({ of: 'chart' });
});

test('a chart of one’s own is read where its points stand, without a Moon that is in doubt', () => {
    const positions = castPositions({ jdUt: 2448058, lat: 48.85, lon: 2.35, timeUnknown: true });
    const questions = questionsOf(dealQuiz(filterOf('dialReading'), 5, { positions }));
    expect(distinct(questions.map(({ right }) => right.key))).toBe(50);
    for (const question of questions) {
        expect(acceptable(question, WORDINGS.en)).toEqual([question.right]);
        for (const { key, lonDeg } of question.cue.dial.points) {
            expect(key).not.toBe('moon');
            expect(distanceDeg(lonDeg - positions[key].lonDeg, 90)).toBeLessThan(1 / 119);
        }
    }
});

test.each([
    ['beginner|100', '10°', '10° Cancer = 100°, and 100° − 90° = 10°'],
    ['intermediate|100/214', '22°', '(10° + 34°) ÷ 2 = 22°'],
    ['advanced|100+35-170', '55°', '10° + 35° − 80° = −35°, and −35° + 90° = 55°'],
])('the sum %s gives %s, and is explained', (key, answer, lastStep) => {
    const { right, reason } = questionFor(`dialArithmetic|${key}`);
    expect([right.text, reason.at(-1).replace(/\s/g, ' ')]).toEqual([answer, lastStep]);
});

test.each([
    'sun',
    'glyph|expert|sun',
    'glyph|beginner|constructor',
    'midpoint|beginner|moon/sun',
    'placement|beginner|vernalPoint:leo',
    'dialArithmetic|beginner|1/2/3/4',
    'dialReading|beginner|sun:10,moon:20',
])('the key %s gives no question', (itemKey) => {
    expect(itemFromKey(itemKey)).toBeUndefined();
});
