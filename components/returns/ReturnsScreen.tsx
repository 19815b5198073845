/** A chart's solar return for a year, or its lunar returns for a month, at any place. */
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/components/places/PlacePicker';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Button, Card, EmptyState, Notice, Screen, Track } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { useStored } from '@/contexts/stores';
import type { Luminary } from '@/hamburg/returns';
import { useToday } from '@/hooks/use-today';
import { dateText } from '@/i18n/format';
import { isCastFromMoment, jdUtOf, type Chart } from '@/records/chart';
import { placeOfChart } from '@/records/moment-chart';
import { returnCharts } from './return-charts';
import { ReturnCard } from './ReturnCard';
import { useYearField, YearField } from './YearField';

const LUMINARIES = ['sun', 'moon'] as const;
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

export function ReturnsScreen(): ReactNode {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const parent = useStored(({ charts }) => charts.get(id));
    if (!parent) return <DeadEnd reason="chartGone" homeward />;
    return (
        <Screen title={t('returns.title')} subtitle={parent.name} help={t('returns.help', { returnObjects: true })}>
            {isCastFromMoment(parent) ? (
                <Returns parent={parent} />
            ) : (
                <EmptyState icon="rotate-cw" title={t('returns.noBirth.title')} text={t('returns.noBirth.text')} />
            )}
        </Screen>
    );
}

function Returns({ parent }: { parent: Chart }): ReactNode {
    const { t } = useTranslation();
    const { defaultPlace } = useSettings();
    const localPlace = useStored(({ chartSettings }) => chartSettings.get(parent.id))?.localPlace;
    const [place, setPlace] = useState(localPlace ?? defaultPlace ?? placeOfChart(parent));
    const [chosenBody, setBody] = useState<Luminary>('sun');
    const [month, setMonth] = useState(Number(useToday().slice(5, 7)));
    const yearField = useYearField();
    const year = yearField.value;
    const body = parent.timeUnknown ? 'sun' : chosenBody;

    const nameAt = (clock: string): string =>
        t(`returns.name.${body}`, { name: parent.name, year, date: dateText(t, clock, 'shortMonth') });
    const found = year ? returnCharts(parent, { body, year, month, place }, nameAt) : [];
    return (
        <>
            {parent.timeUnknown ? (
                <Notice text={t('returns.timeUnknown')} />
            ) : (
                <Track
                    label={t('returns.title')}
                    options={LUMINARIES.map((value) => ({ value, label: t(`returns.kind.${value}`) }))}
                    value={body}
                    onChange={setBody}
                />
            )}
            <Card>
                <YearField field={yearField} />
                {body === 'moon' && (
                    <Track
                        label={t('returns.month')}
                        options={MONTHS.map((value) => ({ value, label: t(`names.shortMonth.${value}`) }))}
                        value={month}
                        onChange={setMonth}
                    />
                )}
                <PlacePicker value={place} onChange={setPlace} />
                {(place.lat !== parent.lat || place.lon !== parent.lon) && (
                    <Button
                        kind="third"
                        label={t('returns.useBirthplace')}
                        onPress={() => setPlace(placeOfChart(parent))}
                    />
                )}
            </Card>
            {found.some((chart) => jdUtOf(chart) < jdUtOf(parent) - 1) && <Notice text={t('returns.beforeBirth')} />}
            {found.map((chart, rank) => (
                <ReturnCard key={rank} chart={chart} body={body} first={rank === 0} />
            ))}
        </>
    );
}
