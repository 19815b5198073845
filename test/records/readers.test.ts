import fc from 'fast-check';
import { formatAngle, formatWithin, SIGNS } from '@/hamburg/degrees';
import { foldText } from '@/records/fold-text';
import { readAngle } from '@/records/read-angle';
import { readLatitude, readLongitude } from '@/records/read-coordinates';
import { readDate } from '@/records/read-date';
import { readOffset } from '@/records/read-offset';
import { readTime } from '@/records/read-time';
import { readWholeNumber } from '@/records/read-whole-number';
import { readEclipticLongitude } from '@/records/read-zodiac';
import { writeLatitude, writeLongitude, writeOffset } from '@/records/write-place';

const FRENCH_SIGNS =
    'Bélier Taureau Gémeaux Cancer Lion Vierge Balance Scorpion Sagittaire Capricorne Verseau Poissons'.split(' ');

const outcome = (reading) => (reading.ok ? reading.value : reading.problem);
const read = {
    date: (text, order = 'unsettled') => outcome(readDate(text, order)),
    time: (text) => outcome(readTime(text)),
    latitude: (text) => outcome(readLatitude(text)),
    longitude: (text) => outcome(readLongitude(text)),
    offset: (text) => outcome(readOffset(text)),
    angle: (text) => outcome(readAngle(text, { min: -360, max: 360 })),
    zodiac: (text) => outcome(readEclipticLongitude(text, [SIGNS, FRENCH_SIGNS])),
    whole: (text) => outcome(readWholeNumber(text, { min: -5, max: 5000 })),
};
const always = (arbitrary, check) =>
    fc.assert(
        fc.property(arbitrary, (value) => void check(value)),
        { seed: 1878, numRuns: 300 },
    );

/** For each reader: an outcome, then the spellings that give it. */
const SPELLINGS = {
    date: [
        [
            '1990-06-15',
            '1990-06-15',
            '1990/6/15',
            '15/06/1990',
            '15.6.1990',
            '15 06 1990',
            '06/15/1990',
            '19900615',
            '15061990',
        ],
        [
            '1990-06-15',
            '15 juin 1990',
            'June 15, 1990',
            ' 15-JUN-1990 ',
            'Friday, the 15th of June 1990',
            'le vendredi 15 juin 1990',
        ],
        ['1990-05-01', '1er mai 1990', 'May 1st, 1990', 'mar. 1 mai 1990'],
        ['2000-02-29', '29 févr. 2000'],
        ['1990-04-04', '4/4/1990'],
        ['ambiguous-date', '03/04/1990', '03041990'],
        ['two-digit-year', '15/06/90', '15 juin 90', "June 15 '90", '150690'],
        ['impossible-date', '29/02/1900', '31 avril 1990', '1990-13-01', '0/6/1990', '13/13/1990'],
        ['year-out-of-range', '31/12/1799', '2201-01-01', '17991231', '1/1/990', '1/1/01990'],
        ['unreadable', '15 jui 1990', 'juin 1990', '1990', '15/06/1990 14:30', 'mai juin 1990'],
    ],
    time: [
        [
            '14:30:00',
            '14:30',
            '14h30',
            '14 H 30',
            '1430',
            '14.30',
            '14,30',
            '14 30',
            '2:30 pm',
            '2.30P.M.',
            '14h30min',
            '2h30 de l’après-midi',
        ],
        ['14:00:00', '14h', '14', '2pm', '14 heures', '2 h du soir'],
        ['14:30:15', '14:30:15', '14h30m15s', '143015', '2:30:15\u202fPM', '14 h 30 min 15 s'],
        ['09:05:00', '905', '9h5', '9:05 am'],
        ['12:00:00', 'midi', 'Noon', '12 pm'],
        ['00:00:00', 'minuit', 'midnight', '12 am', '0h'],
        ['00:10:00', 'minuit 10', '12:10 am', '0h10 du matin'],
        ['impossible-time', '24:00', '14:60', '14:30:60', '14:30 am', '12h du soir'],
        ['unreadable', '14.5', '-3', 'pm', '14:30+2'],
    ],
    latitude: [
        [48.85, '48,85', '48.85°', '48N51', '48°51′N', '48º 51’ nord', 'N 48 51', '+48:51', "48N51'00"],
        [175_890 / 3600, 'N 48 51 30', '48n51:30', "48°51'30''N", '48°51,5′'],
        [-0.5, '-0,5', '−0°30′', '– 0.5', '0S30', '0.5 sud', '-0.5 S'],
        [0, '-0', '0S00'],
        ['out-of-range', '90.01', '91S'],
        ['over-59', '48N85', '48 51 60'],
        ['wrong-axis', '2E20'],
        ['sign-conflict', '-48N', '+48S'],
        ['unreadable', 'N', '48.5 30', '48N51S', '48d51m30s', '48.85, 2.35', '1 2 3 4', '--4'],
    ],
    longitude: [
        [-35 / 60, '0W35', '0O35', '0°35′ Ouest', '-0 35', "000W35'00"],
        [180, '180E'],
        ['out-of-range', '180.5'],
        ['wrong-axis', '48N51'],
    ],
    offset: [
        [120, 'UTC+2', 'utc + 02:00', '2', '+2h', '+0200', 'TU+2', '2 heures'],
        [330, '+5:30', '5,5', '5.50', '5.30', '5h30', '+0530', '5:30E', '5,5 h'],
        [345, '5.75', '5,45'],
        [-180, 'GMT-3', 'UTC−3', '3hw00', '3W'],
        [9.35, '+0:09:21', '0e09:21'],
        [60, '1he00'],
        [-44.5, '-0:44:30'],
        [0, 'UTC', 'Z', 'gmt', '-0'],
        ['out-of-range', '+14:01', '-12:00:01', '120'],
        ['ambiguous-fraction', '5.20', '5,3'],
        ['over-59', '5:75'],
        ['unreadable', 'CET', 'EST', '2N', 'UTC+', '2°'],
    ],
    angle: [
        [12.5, '12,5', '12°30′', '12°30', '12 30', '12:30:00'],
        [45_015 / 3600, '12 30 15'],
        [0.25, '15′', "15'", ',25'],
        [56 / 3600, '56″', '56”', "56''"],
        [0.0625, '3′45″', '3′45'],
        [1.5, '90′'],
        ['out-of-range', '361'],
        ['unreadable', '30′12°', '1e2', '1.2.3', '°'],
    ],
    zodiac: [
        [
            84.15,
            '84.15',
            '84°09′',
            '24 Gem 09',
            '24°09′ Gémeaux',
            'gemini 24,15',
            '24♊\ufe0f09',
            '24 Gém. 09 R',
            '24ge09',
        ],
        [180, '0 Balance', '0 lib'],
        [330, '0 Poissons'],
        [95, '5 Cancer'],
        ['ambiguous-sign', '5 Ca', '5 Li'],
        ['unknown-sign', '5 Ophiuchus'],
        ['past-sign-end', '30 Gem'],
        ['out-of-range', '360', '-1'],
        ['unreadable', 'Gem', '5 Gem Leo'],
    ],
    whole: [
        [12, '12', ' +12 ', '12,0', '012'],
        [1000, '1 000', '1\u202f000'],
        [-5, '−5'],
        ['not-whole', '1,5', '1,000'],
        ['out-of-range', '5001'],
        ['unreadable', '1e3', '1 2', 'douze'],
    ],
};

describe.each(Object.keys(SPELLINGS))('the %s reader', (kind) => {
    const cases = SPELLINGS[kind].flatMap(([expected, ...texts]) => texts.map((text) => [text, expected]));
    test.each([...cases, [' ', 'empty']])('%j gives %s', (text, expected) => expect(read[kind](text)).toBe(expected));

    test('any text gives a finite number, a date, a time or a code', () => {
        const unit = fc.constantFrom(...'0123456789 .,:/-+°′″hnsewpm');
        always(fc.oneof(fc.string({ unit }), fc.string({ unit: 'binary' })), (text) =>
            expect(String(read[kind](text))).not.toMatch(/NaN|Infinity|undefined/),
        );
    });
});

test('the locale settles an ambiguous date, or both readings come back', () => {
    expect(read.date('03/04/1990', 'day-first')).toBe('1990-04-03');
    expect(read.date('03/04/1990', 'month-first')).toBe('1990-03-04');
    expect(read.date('15/06/1990', 'month-first')).toBe('1990-06-15');
    expect(readDate('03/04/1990', 'unsettled')).toMatchObject({ dayFirst: '1990-04-03', monthFirst: '1990-03-04' });
});

test.each([
    ['fr-FR', 'day-first'],
    ['fr-CA', 'unsettled'],
    ['en-GB', 'day-first'],
    ['en-US', 'month-first'],
])('any moment is read as %s writes it', (locale, order) => {
    const format = (options) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }).format;
    const dateWriters = [{}, { dateStyle: 'medium' }, { dateStyle: 'full' }].map(format);
    const writeTime = format({ timeStyle: 'medium' });
    always(
        fc.date({ min: new Date('1800-01-01'), max: new Date('2200-12-31T23:59:59Z'), noInvalidDate: true }),
        (moment) => {
            for (const write of dateWriters)
                expect(read.date(write(moment), order)).toBe(moment.toISOString().slice(0, 10));
            expect(read.time(writeTime(moment))).toBe(moment.toISOString().slice(11, 19));
        },
    );
});

test('angles and positions are read as the app shows them', () => {
    always(fc.integer({ min: 0, max: 360 * 3600 - 1 }), (seconds) => {
        const deg = seconds / 3600;
        expect(read.angle(formatAngle(deg))).toBe(deg);
        expect(read.zodiac(`${formatWithin(deg, 30)} ${FRENCH_SIGNS[Math.floor(deg / 30)]}`)).toBeCloseTo(deg, 10);
    });
});

test('whole numbers are read as French writes them', () => {
    always(fc.integer({ min: -5, max: 5000 }), (count) => expect(read.whole(count.toLocaleString('fr'))).toBe(count));
});

describe('the writers', () => {
    test('leave out empty parts', () => {
        expect([48.85, -33.86785, -1e-9].map(writeLatitude)).toEqual(['48°51′N', '33°52′04.26″S', '0°00′N']);
        expect([-35 / 60, 2.9999999999].map(writeLongitude)).toEqual(['0°35′W', '3°00′E']);
        expect([0, 600, -210, 9.35, 3614 / 60].map(writeOffset)).toEqual([
            'UTC+0',
            'UTC+10',
            'UTC−3:30',
            'UTC+0:09:21',
            'UTC+1:00:14',
        ]);
    });

    test('read back to the same value', () => {
        const steps = (min, max, perUnit) =>
            fc.integer({ min: min * perUnit, max: max * perUnit }).map((count) => count / perUnit);
        always(steps(-90, 90, 3600), (lat) => expect(read.latitude(writeLatitude(lat))).toBe(lat));
        always(steps(-180, 180, 1e5), (lon) => expect(read.longitude(writeLongitude(lon))).toBe(lon));
        always(steps(-720, 840, 60), (minutes) => expect(read.offset(writeOffset(minutes))).toBe(minutes));
    });
});

test('folding is blind to case, accents and joined letters', () => {
    expect(foldText('CŒUR d’Été, Ærø, Straße, Łódź, İzmir, Þór, Đà Nẵng')).toBe(
        "coeur d'ete, aero, strasse, lodz, izmir, thor, da nang",
    );
});
