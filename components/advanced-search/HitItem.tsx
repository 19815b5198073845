import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { momentHref } from '@/components/chart/chart-links';
import { ResultRow, TimelineItem } from '@/components/ui';
import { axisOfConditionDeg } from '@/hamburg/condition';
import { formatOrb } from '@/hamburg/degrees';
import type { Pass } from '@/hamburg/search';
import { dateText, exactTimeText } from '@/i18n/format';
import { momentChart } from '@/records/moment-chart';
import { clockAt } from '@/records/zones';
import type { SearchQuery } from './search-query';

/** One pass, dated by its closest moment, which opens as a chart. */
export function HitItem({ pass, query }: { pass: Pass; query: SearchQuery }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { title, condition, sky, place, span } = query;
    const { entryJdUt, exitJdUt, timesExact } = pass;
    const chart = momentChart(title, pass.closestJdUt, place);
    const points = condition.terms.map(({ key }) => key);

    function open(): void {
        const pointerDeg = axisOfConditionDeg(condition, sky, pass.closestJdUt);
        router.navigate(momentHref(chart, { dial: condition.dial, pointerDeg, points }));
    }
    function when(jdUt: number): string {
        const [date, time] = clockAt(place, jdUt).split('T');
        return chart.datetimeLocal.startsWith(date) ? time : `${dateText(t, date, 'shortMonth')} · ${time.slice(0, 5)}`;
    }
    const lines = [
        entryJdUt === span.fromJdUt
            ? t('advancedSearch.hit.alreadyIn')
            : t('advancedSearch.hit.entry', { when: when(entryJdUt) }),
        exitJdUt === span.toJdUt
            ? t('advancedSearch.hit.stillIn')
            : t('advancedSearch.hit.exit', { when: when(exitJdUt) }),
    ];
    const closest = { time: exactTimeText(chart), orb: formatOrb(pass.closestDeg), count: timesExact };
    return (
        <TimelineItem date={dateText(t, chart.datetimeLocal)}>
            <ResultRow
                glyphs={points}
                title={t('advancedSearch.hit.closest', closest)}
                detail={lines.join('\n')}
                onPress={open}
            />
        </TimelineItem>
    );
}
