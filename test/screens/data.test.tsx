import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { handOver, pickFile } from '@/services/files';
import FULL_BACKUP from '../fixtures/format-1.json';
import { sampleAaf } from '../sample-aaf';
import { openApp } from './open-app';
import { pressButton } from './press';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let sent;
beforeEach(() => {
    sent = undefined;
    shareAsync.mockImplementation(async (uri) => (sent = { uri, text: await new File(uri).text() }));
});

function offerFile(text) {
    const file = new File(Paths.cache, 'picked');
    file.write(text);
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
    return file;
}

test('a backup is handed to the share sheet, and another is restored', async () => {
    const { reopen } = await openApp('/backup');
    await pressButton('Make a backup');
    expect(screen.getByRole('button', { name: 'Preparing the file…' })).toBeDisabled();
    await waitFor(() => expect(JSON.parse(sent.text).records.charts).toMatchObject([{ name: 'Sample' }]));

    offerFile(JSON.stringify(FULL_BACKUP));
    await pressButton('Choose a backup');
    await pressButton('Restore');
    await screen.findByText('La sauvegarde est restaurée.');
    expect((await reopen()).charts.all()).toHaveLength(7);
});

test('an import that fails keeps its preview, and can be tried again', async () => {
    const { connection, reopen } = await openApp('/import');
    offerFile(sampleAaf(3));
    await pressButton('Choose a file');
    connection.failWhen = (sql) => sql.startsWith('INSERT INTO notes');
    await pressButton('Import 3 charts');
    await screen.findByText(/could not be saved/);
    connection.failWhen = () => false;
    await pressButton('Import 3 charts');
    await screen.findByText('3 charts imported');
    expect((await reopen()).charts.all()).toHaveLength(4);
});

test('a reading is shared, and a share sheet that fails is reported', async () => {
    await openApp('/share/sample');
    await pressButton('Share the reading');
    await waitFor(() => expect(sent.text).toContain('<h1>Sample</h1>'));
    shareAsync.mockRejectedValue(new Error('No sheet'));
    await pressButton('Share the dial');
    await screen.findByText(/could not be made/);
});

test('a shared copy goes at once on iOS, and on Android once the other app has had time to read it', async () => {
    jest.useFakeTimers();
    await handOver({ title: 'a', extension: 'aaf', text: 'b' });
    expect(new File(sent.uri).exists).toBe(Platform.OS === 'android');
    jest.runOnlyPendingTimers();
    expect(new File(sent.uri).exists).toBe(false);
});

test('a file that is too large is not read, and only a temporary copy is ever deleted', async () => {
    const file = Object.defineProperty(offerFile('text'), 'size', { value: 50_000_001 });
    const reading = jest.spyOn(file, 'bytes');
    await expect(pickFile()).rejects.toMatchObject({ code: 'tooLarge' });
    expect(reading).not.toHaveBeenCalled();
    expect(file.exists).toBe(Platform.OS === 'android');
});
