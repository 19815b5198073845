/** AAF and Quick*Chart files: the charts that each gives, and how many of its records are flagged. */
import { jdFromUnixMs } from '@/astronomy/calendar';
import { jdUtOf } from '@/records/chart';
import { readChartFile } from '@/records/chart-files/read-chart-file';
import { importOf } from '@/records/chart-files/review';
import type { Check } from './support/topics';

interface Case {
    format: string;
    text: string;
    charts: { name: string; utc: string; lat: number; lon: number; timeUnknown: boolean }[];
    flagged: number;
}

export const check: Check<Case, { seconds: number; degrees: number }> = ({ tolerance, cases }, tally) => {
    cases.forEach((expected, caseIndex) => {
        const where = `file ${caseIndex + 1}`;
        const { format, entries } = readChartFile(new TextEncoder().encode(expected.text), []);
        const sound = entries.filter(({ problems }) => problems.length === 0);
        const charts = sound.flatMap((entry) => importOf(entry, 'meridian')?.chart ?? []);
        const expectedJds = expected.charts.map(({ utc }) => jdFromUnixMs(Date.parse(utc)));

        tally.equal('format', format, expected.format, where);
        tally.equal('flagged', entries.length - sound.length, expected.flagged, where);
        tally.moments('moment', charts.map(jdUtOf), expectedJds, tolerance.seconds, where);
        expected.charts.slice(0, charts.length).forEach(({ name, timeUnknown, lat, lon }, index) => {
            tally.equal('name', charts[index].name, name, where);
            tally.equal('timeUnknown', charts[index].timeUnknown, timeUnknown, name);
            tally.measure('lat', charts[index].lat - lat, tolerance.degrees, '°', name);
            tally.measure('lon', charts[index].lon - lon, tolerance.degrees, '°', name);
        });
    });
};
