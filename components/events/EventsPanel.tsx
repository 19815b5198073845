/** A saved chart's life events, on a timeline. */
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Button, Card, EmptyState, IconButton, Inline, List, Text, TimelineItem } from '@/components/ui';
import { momentText } from '@/i18n/format';
import { hasOwnPoints, type Chart, type LifeEvent } from '@/records/chart';
import { writeOffset, writePlace } from '@/records/write-place';
import { radius, space } from '@/theme';
import { eventHref, eventOnDialHref } from './event-links';
import { useEvents } from './use-events';

export function EventsPanel(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { chart } = useWorkspace();
    const events = useEvents(chart.id);
    const add = (
        <Button
            kind="second"
            icon="plus"
            label={t('events.add')}
            onPress={() => router.navigate(eventHref(chart.id))}
        />
    );
    return events.length === 0 ? (
        <EmptyState icon="calendar" title={t('events.none.title')} text={t('events.none.text')}>
            {add}
        </EmptyState>
    ) : (
        <List data={events} renderItem={({ item }) => <EventItem chart={chart} event={item} />} header={add} flush />
    );
}

function EventItem({ chart, event }: { chart: Chart; event: LifeEvent }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    return (
        <TimelineItem date={momentText(t, event)}>
            <Card role="group" aria-label={event.title} style={styles.card}>
                <Text variant="name">{event.title}</Text>
                {event.place && (
                    <Text variant="caption" tone="quiet">
                        {`${writePlace(event.place)} · ${writeOffset(event.utcOffsetMinutes)}`}
                    </Text>
                )}
                {!!event.note && (
                    <Text variant="small" tone="reading" numberOfLines={6}>
                        {event.note}
                    </Text>
                )}
                <Inline style={styles.actions} wrap>
                    {hasOwnPoints(chart) && (
                        <Button
                            kind="third"
                            icon="crosshair"
                            label={t('events.onDial')}
                            onPress={() => router.navigate(eventOnDialHref(chart, event))}
                        />
                    )}
                    <IconButton
                        icon="edit-2"
                        label={t('events.edit')}
                        onPress={() => router.navigate(eventHref(chart.id, event.id))}
                    />
                </Inline>
            </Card>
        </TimelineItem>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingBottom: space.xs, borderRadius: radius.row },
    actions: { justifyContent: 'space-between' },
});
