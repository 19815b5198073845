import { withFigures } from '@/components/learn/figures';
import { checkTask, taskOf } from '@/components/learn/lesson-tasks';
import { LESSON_KEYS, LESSON_TEXTS } from '@/content/lessons';
import { TRANSLATORS } from '@/i18n';

/** Each task as its text states it, solved from the longitudes on its dial. */
const SOLUTIONS = {
    personalPoints: ({ moon }) => moon,
    zodiac: () => 4 * 30 + 15,
    planets: ({ saturn }) => saturn,
    transNeptunians: ({ kronos }) => kronos,
    dial90: () => 50,
    aspects: ({ midheaven }) => midheaven - 135,
    midpoints: ({ venus, mars }) => (venus + mars) / 2,
    trees: ({ sun }) => sun,
    pictures: ({ midheaven, venus, neptune }) => midheaven + venus - neptune,
    houses: ({ sun }) => sun - 90,
    fineDials: () => 11,
    solarArcs: ({ sun }) => sun + 27.2,
};

/** `56° − 2 × 22°30′`, in minutes of arc. */
function minutesOf(written) {
    const inMinutes = written.replace(
        /(\d+)°(?:(\d+)′)?/g,
        (_, degrees, minutes = 0) => degrees * 60 + Number(minutes),
    );
    return inMinutes
        .replace(/− /g, '+ -')
        .split(' + ')
        .map((term) => term.split(' '))
        .reduce((sum, [a, operator, b = 1]) => sum + (operator === '÷' ? a / b : a * b), 0);
}

test('the course has the same twelve lessons in both languages', () => {
    expect(LESSON_KEYS).toEqual(Object.keys(SOLUTIONS));
    const slots = (language) => JSON.stringify(LESSON_TEXTS[language]).match(/{{.*?}}|"\w+":/g);
    expect(slots('fr')).toEqual(slots('en'));
});

describe.each(LESSON_KEYS)('%s', (lessonKey) => {
    const task = taskOf(lessonKey);
    const answerDeg = SOLUTIONS[lessonKey](Object.fromEntries(task.points.map(({ key, lonDeg }) => [key, lonDeg])));
    const solves = (pointerDeg) => checkTask(task, pointerDeg).solved;

    test('is solved by its answer, and not by a wrong one or by doing nothing', () => {
        expect(solves(answerDeg)).toBe(true);
        expect([answerDeg - 1.5, answerDeg + 1.5, task.startDeg ?? 0].map(solves)).toEqual([false, false, false]);
        expect(solves(answerDeg + task.dial / 2)).toBe(lessonKey === 'midpoints');
    });

    test.each(['en', 'fr'])('shows figures that add up in %s', (language) => {
        const { task: question, hint, working, outcome } = LESSON_TEXTS[language][lessonKey];
        const fill = (text) => withFigures(TRANSLATORS[language].t, text, task);
        expect([question, hint, outcome, ...working].map(fill).join()).not.toMatch(/NaN|{{|undefined/);
        const equations = working.map(fill).filter((line) => line.includes(' = '));
        expect(equations).not.toEqual([]);
        for (const equation of equations) {
            const [left, right] = equation.replace(/.*: /, '').split(' = ');
            expect(minutesOf(left)).toBe(minutesOf(right));
        }
        expect(Math.abs(task.figuresDeg.orb ?? 0)).toBeLessThan(0.25);
    });
});
