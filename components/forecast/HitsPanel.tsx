/** The dates on which moving points reach the natal chart, on a timeline. */
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addDays } from '@/astronomy/calendar';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Button, EmptyState, List, Notice, ProgressBar, Text } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import type { Hit } from '@/hamburg/hits';
import { withRing } from '@/hamburg/moving-rings';
import { useSlicedTask } from '@/hooks/use-sliced-task';
import { useSmallBodies } from '@/hooks/use-small-bodies';
import { dateText } from '@/i18n/format';
import { isCastFromMoment } from '@/records/chart';
import { rangeJdUt } from '@/records/date-range';
import { clocksOfChart, momentChart } from '@/records/moment-chart';
import { clockAt } from '@/records/zones';
import { space } from '@/theme';
import { searchHits, type HitSubject } from './hit-query';
import { HitFilters } from './HitFilters';
import { HitItem } from './HitItem';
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
    const { showDial, showPanel } = useWorkspace();
    const { select } = useSelection();
    const { moment, query, ranges, shownRings, change, changeRange } = useForecast();
    const { items, status, progress, result: cutShort, start } = useSlicedTask<Hit, boolean>();
    const { ring } = query;
    const range = ranges[ring];
    const place = clocksOfChart(moment);
    const [fromJdUt, toJdUt] = rangeJdUt(range, place);
    const { orbits, pending } = useSmallBodies(ring === 'transit' ? subject.enabledPoints : [], fromJdUt, toJdUt);
    useEffect(
        () => start(searchHits(subject, query, { fromJdUt, toJdUt }, orbits)),
        [start, subject, query, fromJdUt, toJdUt, orbits],
    );

    const dayOf = ({ jdUt }: Hit): string => clockAt(place, jdUt).slice(0, 10);
    const dialDay = moment.datetimeLocal.slice(0, 10);
    const lastDay = cutShort ? dayOf(items[items.length - 1]) : range.to;
    const open = ({ jdUt, pattern }: Hit): void => {
        change({ moment: momentChart('', jdUt, place), shownRings: withRing(shownRings, ring) });
        select(pattern);
        showDial?.();
    };
    const listOnward = (): void => {
        changeRange({ from: lastDay, to: range.to });
        showPanel();
    };
    const row = (hit: Hit, dayBefore: string): ReactElement => (
        <HitItem
            hit={hit}
            subject={subject}
            clock={clockAt(place, hit.jdUt)}
            opensDay={dayBefore !== dayOf(hit)}
            marked={dayBefore < dialDay && dialDay <= dayOf(hit)}
            onOpen={() => open(hit)}
        />
    );
    const cutNotice = cutShort ? (
        <Notice text={t('forecast.hits.cutShort', { date: dateText(t, lastDay) })}>
            {lastDay > range.from && <Button kind="third" label={t('forecast.hits.onward')} onPress={listOnward} />}
        </Notice>
    ) : undefined;
    const summary = [
        [range.from, lastDay].map((day) => dateText(t, day, 'shortMonth')).join(' – '),
        status === 'done' && t('forecast.hits.count', { count: items.length }),
    ];
    return (
        <List
            data={items}
            keyExtractor={({ jdUt, pattern }) => `${pattern.id} ${jdUt}`}
            renderItem={({ item, index }) => row(item, index > 0 ? dayOf(items[index - 1]) : addDays(range.from, -1))}
            header={
                <>
                    <HitFilters subject={subject} />
                    <Text variant="small" tone="reading" style={styles.summary}>
                        {summary.filter(Boolean).join(' · ')}
                    </Text>
                    {subject.chart.timeUnknown && isCastFromMoment(subject.chart) && (
                        <Notice text={t(`forecast.hits.rough.${ring}`)} />
                    )}
                    {(status === 'running' || pending) && (
                        <ProgressBar label={t('common.loading')} fraction={progress} />
                    )}
                    {status === 'failed' && <Notice kind="error" text={t('forecast.hits.failed')} />}
                    {status === 'done' && !pending && items.length === 0 && (
                        <EmptyState
                            icon="calendar"
                            title={t('forecast.hits.none.title')}
                            text={t('forecast.hits.none.text')}
                        />
                    )}
                    {cutNotice}
                </>
            }
            ListFooterComponent={cutNotice}
            flush
        />
    );
}

const styles = StyleSheet.create({ summary: { paddingBottom: space.xs } });
