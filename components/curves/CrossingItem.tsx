import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { momentHref } from '@/components/chart/chart-links';
import { ResultRow, TimelineItem } from '@/components/ui';
import type { GraphCrossing } from '@/hamburg/curves';
import { formatWithin } from '@/hamburg/degrees';
import type { Dial } from '@/hamburg/dials';
import { dateText, exactTimeText, pointName } from '@/i18n/format';
import { momentChart } from '@/records/moment-chart';
import type { Place } from '@/records/place';

interface CrossingItemProps {
    crossing: GraphCrossing;
    dial: Dial;
    place: Place;
    /** Off the rail, the row itself gives the date. */
    alone?: boolean;
}

/** A dated crossing, which opens as a chart. */
export function CrossingItem({ crossing, dial, place, alone }: CrossingItemProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { key, otherKey, level } = crossing;
    const points = [key, otherKey];
    const other = pointName(t, otherKey);
    const title = `${pointName(t, key)} = ${level ? t('advancedSearch.natalPoint', { point: other }) : other}`;
    const chart = momentChart(title, crossing.jdUt, place);
    const date = dateText(t, chart.datetimeLocal, alone ? 'shortMonth' : 'month');
    const facts = [
        alone && date,
        exactTimeText(chart),
        crossing.retrograde && t('curves.retrograde'),
        level?.uncertaintyDeg && t('curves.uncertain'),
    ];
    const row = (
        <ResultRow
            glyphs={points}
            title={title}
            detail={facts.filter(Boolean).join(' · ')}
            figure={alone ? undefined : formatWithin(crossing.dialDeg, dial, 'minute')}
            onPress={() => router.navigate(momentHref(chart, { dial, pointerDeg: crossing.dialDeg, points }))}
        />
    );
    return alone ? row : <TimelineItem date={date}>{row}</TimelineItem>;
}
