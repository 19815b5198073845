import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { momentHref } from '@/components/chart/chart-links';
import { ResultRow, TimelineItem } from '@/components/ui';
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
    const { title, condition, place, span } = query;
    const { entryJdUt, exitJdUt, timesExact } = pass;
    const chart = momentChart(title, pass.closestJdUt, place);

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
                glyphs={condition.terms.map(({ key }) => key)}
                title={t('advancedSearch.hit.closest', closest)}
                detail={lines.join('\n')}
                onPress={() => router.push(momentHref(chart))}
            />
        </TimelineItem>
    );
}
