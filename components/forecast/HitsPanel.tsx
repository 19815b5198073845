/** The dates on which moving points reach the natal chart, on a timeline. */
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Button, EmptyState, List, Notice, ProgressBar, Text, TimelineItem } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { formatAngle } from '@/hamburg/degrees';
import type { Hit } from '@/hamburg/hits';
import { withRing } from '@/hamburg/moving-rings';
import { solarArcDeg } from '@/hamburg/solar-arc';
import { useSlicedTask } from '@/hooks/use-sliced-task';
import { useSmallBodies } from '@/hooks/use-small-bodies';
import { dateText, DIAL_NAMES } from '@/i18n/format';
import { jdUtOf } from '@/records/chart';
import { rangeJdUt } from '@/records/date-range';
import { clocksOfChart, momentChart } from '@/records/moment-chart';
import { clockAt } from '@/records/zones';
import { ContactRow } from './ContactRow';
import { searchHits, type HitSubject } from './hit-query';
import { HitFilters } from './HitFilters';
import { useForecast } from './use-forecast-state';

/** It keeps its identity while the date is stepped, so that the list is not searched again. */
function useHitSubject(): HitSubject {
    const {
        chart,
        horoscope: { positions: natal },
        view: { dial, crossArms, enabledPoints },
    } = useWorkspace();
    const { arcFactor } = useForecast();
    const { trueNode } = useSettings();
    return useMemo(
        () => ({ chart, natal, dial, crossArms, enabledPoints, arcFactor, trueNode }),
        [chart, natal, dial, crossArms, enabledPoints, arcFactor, trueNode],
    );
}

export function HitsPanel(): ReactNode {
    const { t } = useTranslation();
    const subject = useHitSubject();
    const { showDial } = useWorkspace();
    const { select } = useSelection();
    const { moment, query, shownRings, change } = useForecast();
    const { items, status, progress, result: cutShort, start } = useSlicedTask<Hit, boolean>();
    const { ring, ranges } = query;
    const place = clocksOfChart(moment);
    const [fromJdUt, toJdUt] = rangeJdUt(ranges[ring], place);
    const { orbits, pending } = useSmallBodies(ring === 'transit' ? subject.enabledPoints : [], fromJdUt, toJdUt);
    useEffect(
        () => start(searchHits(subject, query, { fromJdUt, toJdUt }, orbits)),
        [start, subject, query, fromJdUt, toJdUt, orbits],
    );

    const dayOf = ({ jdUt }: Hit): string => clockAt(place, jdUt).slice(0, 10);
    const open = ({ jdUt, pattern }: Hit): void => {
        change({ moment: momentChart('', jdUt, place), shownRings: withRing(shownRings, ring) });
        select(pattern);
        showDial?.();
    };
    const listOnward = (): void => {
        const from = dayOf(items[items.length - 1]);
        change({ query: { ...query, ranges: { ...ranges, [ring]: { ...ranges[ring], from } } } });
    };
    const row = (hit: Hit, before?: Hit): ReactElement => {
        const clock = clockAt(place, hit.jdUt);
        const arcDeg = solarArcDeg(jdUtOf(subject.chart), hit.jdUt) * subject.arcFactor;
        const opensDay = !before || dayOf(before) !== dayOf(hit);
        return (
            <TimelineItem
                date={opensDay ? dateText(t, clock) : undefined}
                marked={moment.datetimeLocal.startsWith(dayOf(hit))}
            >
                <ContactRow
                    hit={hit}
                    figure={ring === 'transit' ? clock.slice(11, 16) : undefined}
                    detail={
                        ring === 'directed' ? t('forecast.hits.arc', { arc: formatAngle(arcDeg, 'minute') }) : undefined
                    }
                    onOpen={() => open(hit)}
                />
            </TimelineItem>
        );
    };
    return (
        <List
            data={items}
            keyExtractor={({ jdUt, pattern }) => `${pattern.id} ${jdUt}`}
            renderItem={({ item, index }) => row(item, items[index - 1])}
            header={
                <>
                    <HitFilters subject={subject} />
                    {(status === 'running' || pending) && (
                        <ProgressBar label={t('common.loading')} fraction={progress} />
                    )}
                    {status === 'failed' && <Notice kind="error" text={t('forecast.hits.failed')} />}
                    {status === 'done' && items.length === 0 && (
                        <EmptyState
                            icon="calendar"
                            title={t('forecast.hits.none.title')}
                            text={t('forecast.hits.none.text')}
                        />
                    )}
                    {cutShort && (
                        <Notice text={t('forecast.hits.cutShort', { number: items.length })}>
                            <Button kind="third" label={t('forecast.hits.onward')} onPress={listOnward} />
                        </Notice>
                    )}
                    {cutShort === false && items.length > 0 && (
                        <Text variant="caption" tone="quiet">
                            {t('forecast.hits.count', { count: items.length, dial: DIAL_NAMES[subject.dial] })}
                        </Text>
                    )}
                </>
            }
            flush
        />
    );
}
