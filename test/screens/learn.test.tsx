import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as haptics from 'expo-haptics';
import { Keyboard, Platform } from 'react-native';
import { openApp } from './open-app';
import { pressButton, pressRole } from './press';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => undefined),
    performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const MISSED = { itemKey: 'glyph|beginner|mars', box: 0, dueDate: '2025-07-01', rightCount: 0, wrongCount: 1 };

afterEach(() => jest.clearAllMocks());

test('the review asks a missed item, taps lightly, and keeps a score that failed to save', async () => {
    const { connection, reopen } = await openApp('/learn', (stores) => stores.reviewCards.save(MISSED));
    await pressButton('Review');
    connection.failWhen = (sql) => sql.startsWith('INSERT');
    await pressRole('radio', 'Mars');
    expect(haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    expect(haptics.impactAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
    await pressButton('See my score');
    await screen.findByText('This score has not been saved.');

    connection.failWhen = () => false;
    await pressButton('Try again');
    await waitFor(async () => expect((await reopen()).quizResults.all()).toMatchObject([{ score: 1, total: 1 }]));
    expect((await reopen()).reviewCards.all()).toMatchObject([{ box: 1, dueDate: '2025-07-02', rightCount: 1 }]);
});

test('a dial is read on one of the user’s charts', async () => {
    await openApp('/quiz');
    await pressRole('radio', 'Reading a dial');
    await pressButton(/One of your charts/);
    await pressRole('radio', 'Sample');
    await pressButton(/Point set/);
    for (const none of screen.getAllByRole('button', { name: 'None' }).slice(1)) fireEvent.press(none);
    await pressButton('Start');
    expect(await screen.findByLabelText(/90° dial\..*Sun 84°09′/)).toBeOnTheScreen();
});

test('a degree that is still being typed counts when a lesson’s task is checked', async () => {
    const { reopen } = await openApp('/lesson/dial90');
    await pressButton('Try it on the dial');
    fireEvent.changeText(screen.getByLabelText('Pointer'), '50');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    const listening = jest.spyOn(Keyboard, 'addListener');
    await pressButton('Check');
    fireEvent(screen.getByLabelText('Pointer'), 'blur');
    await act(async () => listening.mock.lastCall[1]());
    expect(await screen.findByText('230° − 2 × 90° = 50°')).toBeOnTheScreen();
    await waitFor(async () => expect((await reopen()).completedLessons.get('dial90')).toBeDefined());
});

test('progress shows the mastery of each point', async () => {
    await openApp('/progress', async (stores) => {
        await stores.reviewCards.save(MISSED);
        await stores.quizResults.save({ mode: 'glyph', score: 4, total: 5, missedKeys: [MISSED.itemKey] });
    });
    await screen.findByText('4/5');
    await pressRole('tab', 'Mastery');
    expect(await screen.findByText('0 of 1 right')).toBeOnTheScreen();
});
