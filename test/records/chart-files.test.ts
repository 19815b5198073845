import fc from 'fast-check';
import { jdUtOf } from '@/records/chart';
import { readChartFile } from '@/records/chart-files/read-chart-file';
import { importOf, mendEntry } from '@/records/chart-files/review';
import { writeAaf } from '@/records/chart-files/write-aaf';
import { FileError } from '@/records/file-text';
import { openDevice, PARIS_BIRTH } from '../services/sample-data';

const AAF = '#A93:Sample,Zêta,f,15.6.1990,14:30,Paris,F\n#B93:*,48n51,2e21,1he00,1\n';
const QCK = "Zêta Sample           JUN 15, 199002:30:00 PM CED-02:00002E21'00 48N51'00 Paris, F                 \n";
const FIELDS = {
    name: 'Zêta Sample',
    kind: 'natal',
    date: '1990-06-15',
    time: '14:30:00',
    timeUnknown: false,
    utcOffsetMinutes: 120,
    placeName: 'Paris, F',
    lat: 48.85,
    lon: 2.35,
};

const entriesOf = (content, stored = []) => readChartFile(content, stored).entries;
const understood = (content) => entriesOf(content).map(({ fields, problems }) => ({ fields, problems }));

describe.each([
    ['aaf', AAF],
    ['qck', QCK],
])('%s', (format, text) => {
    test.each([
        ['as it is', text],
        ['with a byte-order mark and CRLF', `\ufeff${text.replaceAll('\n', '\r\n')}`],
        ['with CR alone and blank lines', text.replaceAll('\n', '\r\r')],
        ['indented', text.replace(/^/gm, '\t ')],
        ['with squeezed spaces', text.replace(/ +/g, ' ')],
        ['with no-break spaces', text.replaceAll(' ', '\u00a0')],
        ['with curly apostrophes', text.replaceAll("'", '’')],
        ['with split accents', text.normalize('NFD')],
    ])('%s', (_, content) => {
        expect(understood(content)).toEqual([{ fields: FIELDS, problems: [] }]);
    });

    test('a title and a footer are reported, and change no record', () => {
        expect(readChartFile(`My charts\n\n${text}Total: 1`, [])).toMatchObject({
            format,
            entries: [{ line: 3, fields: FIELDS, problems: [] }],
            ignoredLines: [1, text.split('\n').length + 2],
        });
    });

    test('letters in another encoding are flagged, and can be mended', () => {
        const entries = entriesOf(Buffer.from(text, 'latin1'));
        expect(entries).toMatchObject([
            { fields: { ...FIELDS, name: 'Z\ufffdta Sample' }, problems: ['undecodableLetters'] },
        ]);
        expect(mendEntry(entries, 1, { name: 'Zêta' }, [])).toMatchObject([{ fields: { name: 'Zêta' }, problems: [] }]);
    });

    test('too many charts are refused', () => {
        expect(() => entriesOf(text.repeat(50_001))).toThrow('tooManyCharts');
    });
});

function expectAfterEdit(text, from, to, fields, problems) {
    expect(understood(text.replace(from, to))).toEqual([{ fields: { ...FIELDS, ...fields }, problems }]);
}

test.each([
    ['1he00,1', '5:30E,0', { utcOffsetMinutes: 330 }, []],
    ['1he00,1', '0e21:48,m', { utcOffsetMinutes: 21.8 }, []],
    ['1he00,1', '5hw00,W', { utcOffsetMinutes: -240 }, []],
    ['1he00,1', '0he00,2', {}, []],
    ['1he00,1', '1he,h', { utcOffsetMinutes: 90 }, []],
    ['1he00,1', '*,L', { utcOffsetMinutes: 9.4 }, []],
    ['1he00,1', '*,0', { utcOffsetMinutes: undefined }, ['missingZone']],
    ['1he00,1', '1he00,x', { utcOffsetMinutes: undefined }, ['missingZone']],
    ['1he00,1', '1he00', { utcOffsetMinutes: undefined }, ['missingZone']],
    ['1he00,1', '19he00,0', { utcOffsetMinutes: undefined }, ['missingZone']],
    [':*', ':0.00000', {}, []],
    [':*', ':2448058.0208', {}, []],
    [':*', ':2448058.020590', { utcOffsetMinutes: 120.35 }, []],
    [':*', ':2448058.0625', {}, ['julianDayDisagrees']],
    [':*', ':soon', {}, ['julianDayDisagrees']],
    ['15.6.1990', '2.6.1990J', {}, []],
    ['15.6.1990', '29.2.1900j', { date: '1900-03-13' }, []],
    ['15.6.1990', '21.12.1799j', { date: '1800-01-01' }, []],
    ['15.6.1990', '1990-06-15', {}, []],
    ['15.6.1990', '5/6/1990', { date: undefined }, ['unreadableDate']],
    ['15.6.1990', '29.2.1900g', { date: undefined }, ['unreadableDate']],
    ['15.6.1990', '15.6.90', { date: '0090-06-15' }, ['dateOutOfRange']],
    ['14:30', '14h30:15', { time: '14:30:15' }, []],
    ['14:30', '*', { time: undefined, timeUnknown: true }, []],
    ['14:30', '25:30', { time: undefined }, ['unreadableTime']],
    ['48n51', '48n61', { lat: undefined }, ['missingCoordinates']],
    ['2e21', '2o21', { lon: undefined }, ['missingCoordinates']],
    ['2e21', '-2.35', { lon: undefined }, ['missingCoordinates']],
    [',f,', ',O,', { kind: 'event' }, []],
    ['Sample,Zêta', 'Zêta Sample', {}, []],
    ['Sample,Zêta', '*,*', { name: undefined }, ['missingName']],
    ['Sample,Zêta', `*,${'a'.repeat(81)}`, { name: 'a'.repeat(81) }, ['nameTooLong']],
    ['Paris,', 'Paris, 14e,\n', { placeName: 'Paris, 14e, F' }, []],
    [',1he00', ',\n1he00', {}, []],
    [/$/, '#COM:One\ntwo, three\n#SRC:Skipped\ntoo\n#com:Four', { note: 'One\ntwo, three\nFour' }, []],
    [/$/, '#SUB1:Wedding\n#B93:*,1n00,1e00,0he00,0\n#COM:Skipped', {}, []],
])('AAF with %s as %j', (from, to, fields, problems) => expectAfterEdit(AAF, from, to, fields, problems));

test.each([
    ['02:30:00 PM', '00:30:00 PM', { time: '12:30:00' }, []],
    ['02:30:00 PM', '12:30:00 AM', { time: '00:30:00' }, []],
    ['02:30:00 PM', ' 2:30:00 pm', {}, []],
    [' PM', '   ', { time: undefined }, ['unreadableTime']],
    ['CED-02:00', '   +03:30', { utcOffsetMinutes: -210 }, []],
    ['CED-02:00', 'LMT-00:09', { utcOffsetMinutes: 9.4 }, []],
    ['-02:00', '      ', { utcOffsetMinutes: undefined }, ['missingZone']],
    ['JUN 15', 'JUN 31', { date: undefined }, ['unreadableDate']],
    ["002E21'00", '         ', { lon: undefined }, ['missingCoordinates']],
    ["48N51'00", '        ', { lat: undefined }, ['missingCoordinates']],
    ['Zêta Sample           ', 'On MAY 1, 1999 10:00:00', { name: 'On MAY 1, 1999 10:00:00' }, []],
])('Quick*Chart with %s as %j', (from, to, fields, problems) => expectAfterEdit(QCK, from, to, fields, problems));

test('a block that lost its #A93 is shown, and leaves its neighbour alone', () => {
    const [first, second] = entriesOf(`${AAF}#B93:*,1n00,1e00,0he00,0`);
    expect(first.fields).toEqual(FIELDS);
    expect(second).toMatchObject({ line: 3, problems: ['missingName', 'unreadableDate', 'unreadableTime'] });
    expect(importOf(second, 'koch')).toBeUndefined();
});

test('a Julian day that disagrees offers its own offset, and a choice settles it', () => {
    const entries = entriesOf(AAF.replace(':*', ':2448058.0625'));
    expect(entries[0].julianDayOffsetMinutes).toBe(60);
    expect(mendEntry(entries, 1, { name: 'Other' }, [])[0].problems).toEqual(['julianDayDisagrees']);
    expect(mendEntry(entries, 1, { utcOffsetMinutes: 60 }, [])[0].problems).toEqual([]);
});

test('duplicates are flagged, and twins are not', () => {
    const text = AAF + AAF + AAF.replace('Zêta', 'Eta');
    const problemsOf = (stored) => entriesOf(text, stored).map(({ problems }) => problems);
    expect(problemsOf([])).toEqual([[], ['duplicateInFile'], []]);
    expect(problemsOf([{ ...PARIS_BIRTH, name: 'SAMPLE, Zeta' }])).toEqual([
        ['duplicateOfStored'],
        ['duplicateOfStored'],
        [],
    ]);
});

test.each([
    ['empty', () => '\n'],
    ['foreign', () => 'name,date\nAlpha,1990-06-15'],
    ['tooLarge', () => new Uint8Array(50_000_001)],
])('a file is refused as %s', (code, content) => {
    expect(() => entriesOf(content())).toThrow(code);
});

test('a damaged file gives entries that are flagged or can be stored', async () => {
    const damage = fc.tuple(
        fc.constantFrom(AAF, QCK),
        fc.nat(99),
        fc.nat(12),
        fc.string({ unit: 'binary-ascii', maxLength: 4 }),
    );
    const entries = fc.sample(damage, { seed: 4, numRuns: 1500 }).flatMap(([text, at, cut, noise]) => {
        const found = entriesOf(`${text.slice(0, at)}${noise}${text.slice(at + cut)}\n${text}`);
        expect(found.at(-1).fields).toEqual(FIELDS);
        return found;
    });
    expect(entries.filter((entry) => !importOf(entry, 'koch') && entry.problems.length === 0)).toEqual([]);
    const { stores } = await openDevice();
    await stores.charts.importAll(entries.flatMap((entry) => importOf(entry, 'koch') ?? []));
    expect(stores.charts.all().length).toBeGreaterThan(1500);
});

test('random bytes are refused', () => {
    fc.assert(
        fc.property(fc.uint8Array(), (bytes) => void expect(() => entriesOf(bytes)).toThrow(FileError)),
        { seed: 5 },
    );
});

describe('export', () => {
    test('writes two blocks a chart, and leaves out those that AAF cannot hold', () => {
        const others = [
            { ...PARIS_BIRTH, kind: 'group' },
            { ...PARIS_BIRTH, kind: 'custom' },
        ];
        expect(writeAaf([{ ...PARIS_BIRTH, placeName: 'Paris, France' }, ...others])).toBe(
            '#A93:*,Alpha,*,15.6.1990,14:30:00,Paris,France\r\n#B93:2448058.020833,48n51,2e21,2he00,0\r\n',
        );
    });

    test('round-trips, whatever the names hold', () => {
        const pieces = [
            'a',
            'é',
            '🌙',
            ',',
            ', ',
            ' ',
            '\n',
            '\r',
            '\u2028',
            '#A93:',
            '#B93:',
            '#:',
            '1.1.2000',
            '"',
            ';',
        ];
        const words = fc
            .string({ unit: fc.constantFrom(...pieces), maxLength: 9 })
            .filter((text) => text.trim() !== '');
        const within = (max, steps) =>
            fc.integer({ min: -max * steps, max: max * steps }).map((value) => value / steps);
        const charts = fc.record({
            name: words,
            placeName: fc.option(words, { nil: undefined }),
            kind: fc.constantFrom('natal', 'event'),
            datetimeLocal: fc
                .date({ min: new Date('1800-01-01'), max: new Date('2200-12-31'), noInvalidDate: true })
                .map((date) => date.toISOString().slice(0, 19)),
            timeUnknown: fc.boolean(),
            utcOffsetMinutes: within(956, 60),
            lat: within(90, 1e5),
            lon: within(180, 1e5),
        });
        const spaced = (text) => text?.replace(/\s+/g, ' ').trim();
        fc.assert(
            fc.property(charts, (original) => {
                const entries = entriesOf(writeAaf([original]));
                expect(entries).toMatchObject([{ problems: [] }]);
                const { chart } = importOf(entries[0], 'koch');
                const { kind, timeUnknown, name, placeName } = original;
                expect(chart).toMatchObject({ kind, timeUnknown, name: spaced(name), placeName: spaced(placeName) });
                expect(jdUtOf(chart)).toBeCloseTo(jdUtOf(original), 7);
                expect(Math.max(Math.abs(chart.lat - original.lat), Math.abs(chart.lon - original.lon))).toBeLessThan(
                    0.501 / 3600,
                );
            }),
            { seed: 6, numRuns: 500 },
        );
    });
});
