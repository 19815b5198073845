import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { LESSON_TEXTS } from '@/content/lessons';
import { TRANSLATORS } from '@/i18n';
import { hasSubTabs, ROUTES } from '../e2e/routes';
import FULL_BACKUP from '../fixtures/format-1.json';
import { openApp } from './open-app';

const { t } = TRANSLATORS.en;

const HEADINGS = {
    '(tabs)/index': t('shell.tabs.index'),
    '(tabs)/learn': t('shell.tabs.learn'),
    '(tabs)/search': t('dictionary.title'),
    '(tabs)/settings': t('shell.tabs.settings'),
    '(tabs)/today': t('shell.tabs.today'),
    '+not-found': t('shell.notFound.title'),
    about: t('about.title'),
    'advanced-search': t('advancedSearch.title'),
    around: 'Sample',
    backup: t('data.backup.title'),
    'chart/[id]/[panel]': 'Opening',
    curves: t('curves.title'),
    eclipses: t('eclipses.title'),
    editor: t('chart.edit'),
    entries: t('dictionary.shelf.inSign'),
    entry: 'Sun',
    ephemeris: t('ephemeris.title'),
    event: t('events.new'),
    'forecast/[id]/[panel]': 'Opening',
    group: t('groups.edit'),
    import: t('data.import.title'),
    ingresses: t('returns.ingresses.title'),
    interpretation: t('dictionary.own.title'),
    'lesson/[id]': LESSON_TEXTS.en.dial90.title,
    progress: t('learn.progress.title'),
    quiz: t('quiz.new'),
    'rectify/[id]': t('rectification.title'),
    'returns/[id]': t('returns.title'),
    'share/[id]': t('share.title'),
};

test('every route has a heading to be known by', () => {
    expect(Object.keys(HEADINGS).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(ROUTES))('%s draws its own screen, and each of its sub-tabs', async (file, address) => {
    await openApp(address, (stores) => stores.write(() => ({ put: FULL_BACKUP.records })));
    const expectOwnScreen = async () => {
        expect((await screen.findAllByRole('heading', { name: HEADINGS[file] }))[0]).toBeOnTheScreen();
        expect(screen.queryByText(t('shell.crash.title'))).toBeNull();
    };
    await expectOwnScreen();
    if (!hasSubTabs(file)) return;
    const subTabs = () => within(screen.getByLabelText('Readings')).getAllByRole('tab');
    for (let place = 1; place < subTabs().length; place++) {
        await act(async () => fireEvent.press(subTabs()[place]));
        await expectOwnScreen();
        expect(subTabs()[place]).toBeSelected();
    }
});
