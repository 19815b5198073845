/** Chooses the chart that a moment is to be a ring of. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chartFromAddress } from '@/components/chart/chart-links';
import { ChartOptions } from '@/components/charts/ChartPicker';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Card, Screen, Text } from '@/components/ui';
import { momentText } from '@/i18n/format';
import { hasOwnPoints } from '@/records/chart';
import { forecastHref } from './forecast-links';

export function AroundScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const moment = chartFromAddress(useLocalSearchParams<{ moment?: string }>().moment);
    if (!moment) return <DeadEnd reason="chartGone" homeward />;
    return (
        <Screen title={moment.name} subtitle={momentText(t, moment)} help={t('forecast.help', { returnObjects: true })}>
            <Text tone="reading">{t('forecast.around.lead')}</Text>
            <Card>
                <ChartOptions
                    label={t('forecast.around.title')}
                    role="radio"
                    offered={(chart) => chart.id !== moment.id && hasOwnPoints(chart)}
                    chosenIds={[]}
                    onPress={(id) => router.replace(forecastHref(id, moment))}
                />
            </Card>
        </Screen>
    );
}
