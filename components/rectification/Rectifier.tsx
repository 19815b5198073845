/** Tries birth times against a chart's events, and saves the chosen one as a copy. */
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { chartHref } from '@/components/chart/chart-links';
import { copyName } from '@/components/charts/copy-name';
import { eventHref } from '@/components/events/event-links';
import { Button, Heading, List, Screen } from '@/components/ui';
import { useStores } from '@/contexts/stores';
import { useToast } from '@/contexts/toast';
import { WIDEST_SHIFT_SECONDS } from '@/hamburg/rectification';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useWrite } from '@/hooks/use-write';
import { jdUtOf, type Chart, type LifeEvent } from '@/records/chart';
import { movedChart } from '@/records/moment-chart';
import { Agreement } from './Agreement';
import { EventContacts } from './EventContacts';
import { TimeStepper } from './TimeStepper';

export function Rectifier({ chart, events }: { chart: Chart; events: LifeEvent[] }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { charts } = useStores();
    const write = useWrite();
    const toast = useToast();
    const [{ shiftSeconds, tried }, setTrial] = useState({ shiftSeconds: 0, tried: chart });
    const { busy, once } = useTapGuard();

    const tryShift = (wantedSeconds: number): void => {
        const seconds = Math.max(-WIDEST_SHIFT_SECONDS, Math.min(WIDEST_SHIFT_SECONDS, wantedSeconds));
        const moved = movedChart(chart, jdUtOf(chart) + seconds / SECONDS_PER_DAY);
        if (moved) setTrial({ shiftSeconds: seconds, tried: moved });
        else toast(t('common.outOfRange'), 'error');
    };
    const saveCopy = (): Promise<boolean> => {
        const copy = { ...tried, name: copyName(t, chart.name, 'rectification.copyName') };
        return write(charts.duplicate(chart.id, copy, true), ({ id }) => {
            toast(t('rectification.saved'));
            router.replace(chartHref(id));
        });
    };
    return (
        <Screen
            title={t('rectification.title')}
            subtitle={chart.name}
            help={t('rectification.help', { returnObjects: true })}
            footer={
                shiftSeconds !== 0 && (
                    <Button label={t('rectification.save')} onPress={() => once(saveCopy)} disabled={busy} />
                )
            }
            scroll={false}
            plain
        >
            <TimeStepper tried={tried} shiftSeconds={shiftSeconds} onShift={tryShift} />
            <List
                page="data"
                data={events}
                renderItem={({ item }) => <EventContacts tried={tried} event={item} />}
                header={
                    <>
                        <Agreement chart={chart} events={events} shiftSeconds={shiftSeconds} onShift={tryShift} />
                        <Heading>{t('rectification.contacts')}</Heading>
                    </>
                }
                ListFooterComponent={
                    <Button
                        kind="third"
                        icon="plus"
                        label={t('events.add')}
                        onPress={() => router.navigate(eventHref(chart.id))}
                    />
                }
                flush
            />
        </Screen>
    );
}
