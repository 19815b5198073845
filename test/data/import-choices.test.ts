import { filterCounts, filterEntries, isTaken, toggled, withDoubt } from '@/components/data/import-choices';
import { readChartFile } from '@/records/chart-files/read-chart-file';
import { mendEntry } from '@/records/chart-files/review';

const record = (name, date = '1.2.1990') => `#A93:*,${name},f,${date},12:00,Paris,F\n#B93:*,48n51,2e21,1he00,0\n`;
const { entries } = readChartFile(record('Zoé') + record('Zoé') + record('Zo\ufffd') + record('L\ufffda', '?'), []);
const taken = (choices, among = entries) => among.map((entry) => isTaken(entry, choices));

test('only sound records are taken unasked, and no word takes a faulty one', () => {
    expect(taken(new Map())).toEqual([true, false, false, false]);
    expect(taken(entries.reduce(toggled, new Map()))).toEqual([false, true, true, false]);
});

test('one doubt is accepted in many records, and taken back', () => {
    const doubtful = filterEntries(entries, 'undecodableLetters');
    const accepted = withDoubt(new Map(), doubtful, 'undecodableLetters', true);
    expect(taken(accepted)).toEqual([true, false, true, false]);
    expect(taken(withDoubt(accepted, doubtful, 'undecodableLetters', false))).toEqual(taken(new Map()));
});

test('an accepted record that becomes a duplicate needs a new word', () => {
    const accepted = toggled(new Map(), entries[2]);
    expect(taken(accepted, mendEntry(entries, 1, { name: 'Zo\ufffd' }, []))).toEqual([false, true, false, false]);
});

test('each filter is counted', () => {
    expect(Object.fromEntries(filterCounts(entries))).toEqual({
        all: 4,
        flagged: 3,
        duplicateInFile: 1,
        undecodableLetters: 2,
        unreadableDate: 1,
    });
});
