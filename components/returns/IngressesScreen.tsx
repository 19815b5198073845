/** The Sun's entries into the four cardinal signs: the school's year and season charts. */
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { momentHref } from '@/components/chart/chart-links';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Card, Column, LinkCard, Screen, Tile, TimelineItem } from '@/components/ui';
import { ingressesOf } from '@/hamburg/returns';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { dateText, exactTimeText } from '@/i18n/format';
import { momentChart } from '@/records/moment-chart';
import { useYearField, YearField } from './YearField';

export function IngressesScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const [place, setPlace] = useState(useDefaultPlace());
    const yearField = useYearField();
    const year = yearField.value;
    return (
        <Screen title={t('returns.ingresses.title')} help={t('returns.ingresses.help', { returnObjects: true })}>
            <Card>
                <YearField field={yearField} />
                <PlacePicker value={place} onChange={setPlace} />
            </Card>
            <Column gap="none">
                {year !== undefined &&
                    ingressesOf(year).map(({ sign, jdUt }) => {
                        const title = t('returns.ingresses.name', { sign: t(`names.sign.${sign}`) });
                        const chart = momentChart(`${title} ${year}`, jdUt, place);
                        return (
                            <TimelineItem key={sign} date={dateText(t, chart.datetimeLocal)}>
                                <LinkCard
                                    picture={<Tile glyphs={[sign]} />}
                                    title={title}
                                    lines={[exactTimeText(chart), t(`returns.ingresses.${sign}`, { next: year + 1 })]}
                                    onPress={() => router.navigate(momentHref(chart))}
                                />
                            </TimelineItem>
                        );
                    })}
            </Column>
        </Screen>
    );
}
