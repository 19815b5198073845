import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PatternMeaning } from '@/components/dictionary/PatternMeaning';
import { StoresContext } from '@/contexts/stores';
import { makePattern } from '@/hamburg/pattern';
import { TRANSLATORS } from '@/i18n';
import { openStores } from '@/services/storage/stores';
import { ringOf } from '@/test/hamburg/fixtures';
import { openMemoryConnection } from '@/test/stand-ins/database';
import { openApp } from './open-app';
import { failThenDoubleTapSave, press } from './press';

test('a formula is searched for, and its entry opened', async () => {
    await openApp('/search');
    fireEvent.changeText(await screen.findByLabelText('Search the dictionary'), 'Mars en maison 5');
    await press(/^Mars in house 5,/);
    expect(await screen.findByLabelText('Write your own')).toBeOnTheScreen();
});

test('the index leads to the advanced search', async () => {
    await openApp('/search');
    await press('Advanced search');
    expect(await screen.findByLabelText('At the degree of')).toBeOnTheScreen();
});

test('a shelf is narrowed by its factor', async () => {
    await openApp('/entries?shelf=inSign');
    await press('Venus');
    expect(await screen.findByText('Venus in Aries')).toBeOnTheScreen();
});

test('an own text outlives a failed save, and a double tap stores it once', async () => {
    const { connection, reopen } = await openApp('/entry?type=point&entry=sun');
    await press('Write your own');
    fireEvent.changeText(await screen.findByLabelText('Your text'), ' The hearth. ');
    await failThenDoubleTapSave(connection);
    await screen.findByLabelText('Edit your text: Sun');
    expect((await reopen()).interpretations.all()).toMatchObject([
        { targetType: 'point', targetKey: 'sun', lang: 'en', body: 'The hearth.' },
    ]);
});

test('a text in the other language is shown, says so, and leaves room for a second', async () => {
    await openApp('/entry?type=house&entry=5', ({ interpretations }) =>
        interpretations.save({ targetType: 'signHouse', targetKey: '5', lang: 'fr', body: 'Le jeu.' }),
    );
    expect(await screen.findByText('Le jeu.')).toBeOnTheScreen();
    expect(screen.getByText('Your text, in French')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write your own')).toBeOnTheScreen();
});

test('a double tap on a row opens its entry once', async () => {
    await openApp('/entries?shelf=sign');
    const row = await screen.findByLabelText(/^Aries,/);
    for (let tap = 0; tap < 2; tap++) await act(async () => fireEvent.press(row));
    await press('Back');
    expect(await screen.findByLabelText(/^Taurus,/)).toBeOnTheScreen();
});

test('a link to an entry that already has an own text edits that text', async () => {
    await openApp('/interpretation?target=sun', ({ interpretations }) =>
        interpretations.save({ targetType: 'point', targetKey: 'sun', lang: 'en', body: 'The hearth.' }),
    );
    expect(await screen.findByLabelText('Your text')).toHaveDisplayValue('The hearth.');
});

test('a topic is applied to a chart', async () => {
    await openApp('/entry?type=topic&entry=marriage');
    await press(/^Apply to a chart/);
    await press('Sample');
    expect(await screen.findByText(/of 4 formulas occupied/)).toBeOnTheScreen();
});

test.each(['/entry?type=midpoint&entry=sun', '/entries?shelf=x', '/interpretation?id=gone'])(
    '%s leads nowhere',
    async (address) => {
        await openApp(address);
        expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
    },
);

test.each([
    ['aspect', 2, ['Sun/Moon', 'Square']],
    ['midpoint', 3, ['Sun + Moon − Venus']],
    ['picture', 4, ['Sun + Moon − Venus']],
    ['symmetry', 4, ['Sun/Moon', 'Venus/Mars']],
    ['triple', 3, ['Sun + Moon − Venus', 'Sun + Venus − Moon', 'Moon + Venus − Sun']],
])('the meaning of a pattern of kind %s needs no workspace', async (kind, count, titles) => {
    const points = ringOf({ sun: 0, moon: 90, venus: 45, mars: 45 }).slice(0, count);
    render(
        <I18nextProvider i18n={TRANSLATORS.en}>
            <StoresContext value={await openStores({ connection: await openMemoryConnection() })}>
                <PatternMeaning pattern={{ ...makePattern(kind, points, 0, 0), angleDeg: 90 }} />
            </StoresContext>
        </I18nextProvider>,
    );
    expect(await screen.findAllByLabelText(/^Open the entry/)).toHaveLength(titles.length);
    for (const title of titles) expect(screen.getByLabelText(`Open the entry: ${title}`)).toBeOnTheScreen();
});
