/** Writes charts as AAF, with no byte-order mark and only the blocks that every reader accepts. */
import { twoDigits } from '@/astronomy/calendar';
import { isCastFromMoment, jdUtOf, type Chart } from '../chart';
import { FIELD_COMMA, UNKNOWN } from './aaf-record';
import { oneLine } from './notation';

const field = (text: string): string => oneLine(text).replaceAll(',', FIELD_COMMA) || UNKNOWN;

function sexagesimal(value: number, positive: string, negative: string): string {
    const seconds = Math.round(Math.abs(value) * 3600);
    const side = value < 0 ? negative : positive;
    const toMinutes = `${Math.floor(seconds / 3600)}${side}${twoDigits(Math.floor(seconds / 60) % 60)}`;
    return seconds % 60 ? `${toMinutes}:${twoDigits(seconds % 60)}` : toMinutes;
}

function placeAndCountry(placeName = ''): string[] {
    const [, place = placeName, country = ''] = /^(.*\S), (.+)$/.exec(oneLine(placeName)) ?? [];
    return [field(place), field(country)];
}

function recordOf(chart: Chart): string {
    const [date, time] = chart.datetimeLocal.split('T');
    const civil = [
        UNKNOWN,
        field(chart.name),
        chart.kind === 'natal' ? UNKNOWN : 'e',
        date.split('-').reverse().map(Number).join('.'),
        chart.timeUnknown ? UNKNOWN : time,
        ...placeAndCountry(chart.placeName),
    ];
    const astronomical = [
        chart.timeUnknown ? UNKNOWN : jdUtOf(chart).toFixed(6),
        sexagesimal(chart.lat, 'n', 's'),
        sexagesimal(chart.lon, 'e', 'w'),
        // A chart keeps only its whole offset, so daylight time stays within the zone.
        sexagesimal(chart.utcOffsetMinutes / 60, 'he', 'hw'),
        '0',
    ];
    return `#A93:${civil.join()}\r\n#B93:${astronomical.join()}\r\n`;
}

/** AAF holds a moment and a place, so group and custom charts are left out. */
export function writeAaf(charts: readonly Chart[]): string {
    return charts.filter(isCastFromMoment).map(recordOf).join('');
}
