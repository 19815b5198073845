/** The eclipses and lunations of a range of dates, marked where they touch a chosen chart. */
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartPicker } from '@/components/charts/ChartPicker';
import { useDateRange } from '@/components/form/DateRangeFields';
import { FoldedRange } from '@/components/form/FoldedRange';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Choice, Column, EmptyState, List, Screen, SwitchRow } from '@/components/ui';
import { moonEventsBetween, type MoonEvent } from '@/hamburg/moon-events';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { useToday } from '@/hooks/use-today';
import { hasOwnPoints } from '@/records/chart';
import { monthsFrom, rangeJdUt } from '@/records/date-range';
import { writePlace } from '@/records/write-place';
import { MoonEventItem } from './MoonEventItem';
import { useContacts } from './use-contacts';

const MAX_YEARS = 10;

const FILTERS = ['all', 'eclipses', 'new', 'full'] as const;
type Filter = (typeof FILTERS)[number];

const passes = ({ phase, eclipse }: MoonEvent, filter: Filter): boolean =>
    filter === 'all' || filter === (eclipse ? 'eclipses' : phase);

export function EclipsesScreen(): ReactNode {
    const { t } = useTranslation();
    const [chartId, setChartId] = useState(useLocalSearchParams<{ chart?: string }>().chart);
    const [place, setPlace] = useState(useDefaultPlace());
    const [filter, setFilter] = useState<Filter>('all');
    const [touchingOnly, setTouchingOnly] = useState(false);
    const range = useDateRange(monthsFrom(useToday(), 12), MAX_YEARS);
    const contactsAt = useContacts(chartId);

    const events = range.value ? moonEventsBetween(...rangeJdUt(range.value, place)) : [];
    const items = events
        .filter((event) => passes(event, filter))
        .map((event) => ({ event, contacts: contactsAt?.(event.lonDeg) }))
        .filter(({ contacts }) => !touchingOnly || contacts?.length !== 0);
    const form = (
        <>
            <Column gap="sm">
                <FoldedRange label={t('eclipses.settings', { place: writePlace(place) })} range={range}>
                    <PlacePicker value={place} onChange={setPlace} />
                </FoldedRange>
                <ChartPicker
                    label={t('eclipses.chart')}
                    offered={hasOwnPoints}
                    chosenId={chartId}
                    onChange={setChartId}
                    optional
                />
                {contactsAt && (
                    <SwitchRow label={t('eclipses.touchingOnly')} value={touchingOnly} onChange={setTouchingOnly} />
                )}
            </Column>
            <Choice
                label={t('eclipses.show')}
                options={FILTERS.map((value) => ({ value, label: t(`eclipses.filter.${value}`) }))}
                value={filter}
                onChange={setFilter}
                bare
                scroll
            />
        </>
    );
    return (
        <Screen title={t('eclipses.title')} help={t('eclipses.help', { returnObjects: true })} scroll={false}>
            <List
                page="data"
                header={form}
                data={items}
                keyExtractor={({ event }) => `${event.jdUt} ${event.eclipse}`}
                renderItem={({ item }) => <MoonEventItem {...item} place={place} />}
                ListEmptyComponent={
                    range.value && (
                        <EmptyState icon="moon" title={t('eclipses.none.title')} text={t('eclipses.none.text')} />
                    )
                }
                flush
            />
        </Screen>
    );
}
