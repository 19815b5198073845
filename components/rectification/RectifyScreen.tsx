/** Opens rectification for a chart that has what it needs: a time, and events. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { editHref } from '@/components/editor/editor-links';
import { eventHref } from '@/components/events/event-links';
import { useEvents } from '@/components/events/use-events';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { isCastFromMoment } from '@/records/chart';
import { Rectifier } from './Rectifier';

export function RectifyScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { id } = useLocalSearchParams<{ id: string }>();
    const chart = useStored(({ charts }) => charts.get(id));
    const events = useEvents(id);
    if (!chart || !isCastFromMoment(chart)) return <DeadEnd reason={chart ? 'notFound' : 'chartGone'} homeward />;
    if (!chart.timeUnknown && events.length > 0) return <Rectifier chart={chart} events={events} />;

    const lack = chart.timeUnknown ? 'noTime' : 'noEvents';
    return (
        <Screen
            title={t('rectification.title')}
            subtitle={chart.name}
            help={t('rectification.help', { returnObjects: true })}
        >
            <EmptyState title={t(`rectification.${lack}.title`)} text={t(`rectification.${lack}.text`)}>
                <Button
                    label={t(chart.timeUnknown ? 'chart.edit' : 'events.add')}
                    onPress={() => router.navigate(chart.timeUnknown ? editHref(chart) : eventHref(id))}
                />
            </EmptyState>
        </Screen>
    );
}
