/** Today's card for the favourite chart. */
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedChart } from '@/components/chart/use-saved-chart';
import { ChartPicker } from '@/components/charts/ChartPicker';
import { Button, Card, Column, Text } from '@/components/ui';
import { useSettings, useSettingsStore } from '@/contexts/settings';
import { dayContacts } from '@/hamburg/day-contacts';
import { formatSignedOrb } from '@/hamburg/degrees';
import type { Hit } from '@/hamburg/hits';
import type { Positions } from '@/hamburg/points';
import { useWrite } from '@/hooks/use-write';
import { isCastFromMoment, hasOwnPoints, jdUtOf, type Chart } from '@/records/chart';
import { rangeJdUt } from '@/records/date-range';
import { momentChart } from '@/records/moment-chart';
import type { Place } from '@/records/place';
import { clockAt } from '@/records/zones';
import { ContactRow } from './ContactRow';
import { forecastHref } from './forecast-links';

interface DayProps {
    jdUt: number;
    place: Place;
}

export function FavouriteContacts(day: DayProps): ReactNode {
    const { t } = useTranslation();
    const settings = useSettingsStore();
    const write = useWrite();
    const { chart, positions, orbDeg } = useSavedChart(useSettings().favouriteChartId);
    return (
        <Column gap="sm">
            <Card label={t('forecast.favourite.title')}>
                <ChartPicker
                    label={t('forecast.favourite.chart')}
                    offered={hasOwnPoints}
                    chosenId={chart?.id}
                    onChange={(id) => write(settings.update({ favouriteChartId: id }))}
                    optional={!!chart}
                />
                {!chart && (
                    <Text variant="small" tone="reading">
                        {t('forecast.favourite.offer')}
                    </Text>
                )}
            </Card>
            {chart && <Contacts key={chart.id} chart={chart} natal={positions} orbDeg={orbDeg} {...day} />}
        </Column>
    );
}

interface ContactsProps extends DayProps {
    chart: Chart;
    natal: Positions;
    orbDeg: number;
}

function Contacts({ chart, natal, orbDeg, jdUt, place }: ContactsProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { trueNode } = useSettings();
    const date = clockAt(place, jdUt).slice(0, 10);
    const [fromJdUt, toJdUt] = rangeJdUt({ from: date, to: date }, place);
    const birthJdUt = isCastFromMoment(chart) ? jdUtOf(chart) : undefined;
    const { exact, near } = dayContacts(
        { natal, birthJdUt, orbDeg },
        { ...place, jdUt, fromJdUt, toJdUt },
        { trueNode },
    );

    const openAt = (atJdUt: number, axisDeg?: number): void =>
        router.navigate(forecastHref(chart.id, momentChart(t('forecast.title'), atJdUt, place), axisDeg));
    const row = (hit: Hit, figure: string): ReactNode => (
        <ContactRow
            key={`${hit.pattern.id} ${exact.indexOf(hit)}`}
            hit={hit}
            figure={figure}
            onOpen={() => openAt(hit.jdUt, hit.pattern.axisDeg)}
        />
    );
    return (
        <>
            {exact.map((hit) => row(hit, clockAt(place, hit.jdUt).slice(11, 16)))}
            {near.map((hit) => row(hit, formatSignedOrb(hit.pattern.orbDeg)))}
            <Text variant="caption" tone="quiet">
                {t(exact.length + near.length > 0 ? 'forecast.favourite.legend' : 'forecast.favourite.quiet')}
            </Text>
            <Button kind="third" icon="trending-up" label={t('forecast.favourite.open')} onPress={() => openAt(jdUt)} />
        </>
    );
}
