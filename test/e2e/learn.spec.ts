import points from '@/content/en/points.json';
import names from '@/i18n/en/names.json';
import { button, control, expect, expectAccessible, field, screenshot, shown, tab, test } from './fixtures';
import { tapGlyph } from './on-dial';

const verdict = (page) => page.getByRole('status');
const choices = (page) => page.getByRole('radiogroup').getByRole('radio');

async function look(page, name) {
    await screenshot(page, `learn-${name}`);
    await expectAccessible(page);
}

/** Answers a beginner's "planet to definition" question from the dictionary, and gives the point's name. */
async function answer(page, rightly) {
    const asked = await page.getByTestId('cue').innerText();
    const key = Object.keys(names.point).find((each) => names.point[each] === asked);
    const keywords = points[key].keywords.join(', ');
    await expect(choices(page)).toHaveCount(4);
    await choices(page)
        .filter(rightly ? { hasText: keywords } : { hasNotText: keywords })
        .first()
        .click();
    await expect(verdict(page)).toContainText(rightly ? 'Correct' : 'Not quite');
    await expect(verdict(page)).toContainText(`${asked}: ${keywords}.`);
    return asked;
}

test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime('2025-07-01T10:00:00Z');
    await page.goto('/learn');
});

test('a filter that leaves 3 points disables Start and shows a hint', async ({ page }) => {
    await button(page, 'Quiz').click();
    await expect(button(page, 'Start')).toBeEnabled();
    await screenshot(page, 'learn-setup');
    await button(page, 'Point set, 22 points').click();
    for (let family = 0; family < 3; family++) await button(page, 'None').first().click();
    for (const name of ['Sun', 'Moon', 'Mars']) await control(page, 'checkbox', name).click();
    await expect(button(page, 'Start')).toBeDisabled();
    await expect(shown(page, 'Add 1 more to the point set.')).toBeVisible();
    await look(page, 'narrow');
    await control(page, 'checkbox', 'Venus').click();
    await expect(button(page, 'Start')).toBeEnabled();
});

test('ten questions give a score out of 10, a retry, and progress that lasts', async ({ page }) => {
    await button(page, 'Quiz').click();
    await button(page, 'Start').click();
    const asked = [];
    for (let number = 1; number <= 10; number++) {
        await expect(shown(page, `Question ${number} of 10`)).toBeVisible();
        asked.push(await answer(page, number > 2));
        if (number === 1) await look(page, 'question');
        await button(page, number < 10 ? 'Next question' : 'See my score').click();
    }
    expect(new Set(asked).size).toBe(10);
    await expect(control(page, 'img', 'Score: 8 out of 10')).toBeVisible();
    await button(page, `${asked[0]}, See the answer`).click();
    await expect(shown(page, 'Your choice was')).toBeVisible();
    await look(page, 'summary');

    await button(page, 'Retry the mistakes').click();
    expect(await answer(page, true)).toBe(asked[0]);
    await button(page, 'Next question').click();
    expect(await answer(page, false)).toBe(asked[1]);
    await button(page, 'See my score').click();
    await button(page, 'Retry the mistakes').click();
    await expect(shown(page, 'Question 1 of 1')).toBeVisible();
    expect(await answer(page, true)).toBe(asked[1]);
    await button(page, 'See my score').click();
    await expect(shown(page, 'Flawless')).toBeVisible();
    await button(page, 'Back to Learn').click();
    await expect(shown(page, 'Last score: 1/1')).toBeVisible();
    await expect(shown(page, 'Nothing is due today')).toBeVisible();

    await page.clock.setFixedTime('2025-07-02T10:00:00Z');
    await page.reload();
    await expect(shown(page, '2 items are due today')).toBeVisible();
    await button(page, 'Progress').click();
    await expect(shown(page, '8/10')).toBeVisible();
    await screenshot(page, 'learn-scores');
    await tab(page, 'Mastery').click();
    await expect(shown(page, '1 of 3 right')).toBeVisible();
    await look(page, 'mastery');
    await tab(page, 'Review').click();
    await look(page, 'review');
    await button(page, 'Review now').click();
    await expect(shown(page, 'Question 1 of 2')).toBeVisible();
    expect(asked.slice(0, 2)).toContain(await answer(page, true));
});

test('a preset keeps the whole setup, and is renamed and deleted', async ({ page }) => {
    await button(page, 'Quiz').click();
    await control(page, 'radio', 'Pictures').click();
    await control(page, 'checkbox', 'Advanced').click();
    await control(page, 'radio', '20').click();
    await button(page, 'One question more').click();
    await button(page, 'Point set, 22 points').click();
    await control(page, 'checkbox', 'Hades').click();
    await button(page, 'Save as a preset').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Type a name.')).toBeVisible();
    await field(page, 'Name').fill('Evening');
    await button(page, 'Save').click();
    await expect(control(page, 'radio', 'Evening')).toBeChecked();

    await page.reload();
    await control(page, 'radio', 'Evening').click();
    await expect(control(page, 'radio', 'Pictures')).toBeChecked();
    await expect(control(page, 'checkbox', 'Advanced')).toBeChecked();
    await expect(button(page, 'Point set, 21 points')).toBeVisible();
    await look(page, 'presets');
    await button(page, 'Rename Evening').click();
    await field(page, 'Name').fill('Morning');
    await button(page, 'Save').click();
    await button(page, 'Delete Morning').click();
    await button(page, 'Delete').click();
    await expect(shown(page, 'A preset keeps the mode')).toBeVisible();
    await button(page, 'Start').click();
    await expect(shown(page, 'Question 1 of 21')).toBeVisible();
    await screenshot(page, 'learn-picture');
});

test('a lesson helps after a miss, is completed on the dial, and stays so', async ({ page }) => {
    await button(page, 'Begin the course').click();
    await screenshot(page, 'learn-lesson');
    await button(page, 'Try it on the dial').click();
    await button(page, 'Check').click();
    await expect(verdict(page)).toContainText('Look for a crescent');
    await look(page, 'miss');
    await tapGlyph(page, 'moon');
    await expect(field(page, 'Pointer')).toHaveValue('39°43′00″');
    await button(page, 'Check').click();
    await expect(verdict(page)).toContainText('30° + 9°43′ = 39°43′');

    await button(page, 'Next lesson').click();
    await expect(shown(page, 'Lesson 2 of 12')).toBeVisible();
    await tab(page, 'Task').click();
    await field(page, 'Pointer').fill('135');
    await button(page, 'Check').click();
    await expect(verdict(page)).toContainText('Lesson completed');
    await button(page, 'Back').click();

    await button(page, 'Solar arcs').click();
    await tab(page, 'Task').click();
    await button(page, 'Check').click();
    await button(page, 'Check').click();
    await button(page, 'Show me').click();
    await button(page, 'Check').click();
    await expect(verdict(page)).toContainText('Directed Sun = Apollon');
    await screenshot(page, 'learn-solved');
    await button(page, 'Back to Learn').click();
    await expect(control(page, 'img', '3 of 12 lessons completed')).toBeVisible();
    await page.reload();
    await expect(button(page, 'The six personal points, completed')).toBeVisible();
    await look(page, 'tab');
});

test('a generated dial is read, and leaving the quiz asks first', async ({ page }) => {
    await button(page, 'Quiz').click();
    await control(page, 'radio', 'Reading a dial').click();
    await button(page, 'Start').click();
    await expect(page.getByRole('img', { name: /^90° dial\./ })).toBeVisible();
    await look(page, 'reading');
    await choices(page).first().click();
    await expect(verdict(page)).toContainText('÷ 2 =');
    await page.setViewportSize({ width: 1024, height: 768 });
    await screenshot(page, 'learn-wide');
    await button(page, 'Back').click();
    await button(page, 'Leave').click();
    await expect(button(page, 'Begin the course')).toBeVisible();
});

test.describe('in French, by day, on a small phone', () => {
    test.use({ locale: 'fr-FR', colorScheme: 'light', viewport: { width: 320, height: 640 } });

    test('a task is solved and a sum is explained', async ({ page }) => {
        await expect(button(page, 'Commencer le cours')).toBeVisible();
        await screenshot(page, 'learn-fr-tab');
        await button(page, 'Le cadran de 90°').click();
        await button(page, 'Essayer sur le cadran').click();
        await field(page, 'Aiguille').fill('50,2');
        await screenshot(page, 'learn-fr-task');
        await button(page, 'Vérifier').click();
        await button(page, 'S’entraîner par un quiz').click();
        await expect(control(page, 'radio', 'Calcul sur le cadran')).toBeChecked();
        await screenshot(page, 'learn-fr-setup');
        for (const level of ['Débutant', 'Avancé']) await control(page, 'checkbox', level).click();
        await button(page, 'Commencer').click();
        await choices(page).first().click();
        await expect(verdict(page)).toContainText(/\d+° \+ \d+° − \d+° = /);
        await expect(verdict(page)).toBeInViewport({ ratio: 0.9 });
        await look(page, 'fr-question');
    });
});
