import { useRouter } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSupportedDate } from '@/astronomy/calendar';
import { chartHref } from '@/components/chart/chart-links';
import { Button, Card, Column, Glyph, Inline, Notice, Text } from '@/components/ui';
import { useStored, useStores } from '@/contexts/stores';
import { useToast } from '@/contexts/toast';
import type { Luminary } from '@/hamburg/returns';
import { trackOf, type CastPoint } from '@/hamburg/tracks';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useWrite } from '@/hooks/use-write';
import { dateText, exactTimeText, longitudeText, pointName } from '@/i18n/format';
import { jdUtOf, type Chart } from '@/records/chart';
import { isSameReturn } from './return-charts';

interface ReturnCardProps {
    chart: Chart;
    body: Luminary;
    /** It has the screen's gold button. */
    first: boolean;
}

/** The moment of a return. Opening it saves it, unless it is saved already. */
export function ReturnCard({ chart, body, first }: ReturnCardProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { charts } = useStores();
    const write = useWrite();
    const toast = useToast();
    const { busy, oneAtATime } = useTapGuard();
    const saved = useStored((stores) => stores.charts.all()).find((other) => isSameReturn(other, chart));
    const date = dateText(t, chart.datetimeLocal);
    const keys: CastPoint[] = chart.timeUnknown ? [body] : [body, 'midheaven', 'ascendant'];

    const saveAndOpen = (): Promise<boolean> =>
        write(charts.save({ ...chart, id: undefined }), ({ id }) => {
            toast(t('chart.saved'));
            router.navigate(chartHref(id));
        });
    const open = (): void => {
        if (saved) router.navigate(chartHref(saved.id));
        else void oneAtATime(saveAndOpen);
    };
    if (!isSupportedDate(chart.datetimeLocal)) {
        return <Notice kind="error" text={`${t('common.outOfRange')}. ${t('returns.fallsOn', { date })}`} />;
    }
    return (
        <Card>
            <Column gap="none">
                <Text variant="title">{date}</Text>
                <Text variant="figure" tone="gold">
                    {chart.timeUnknown ? t('names.timeUnknown') : exactTimeText(chart)}
                </Text>
            </Column>
            <Column gap="xs">
                {keys.map((key) => (
                    <Inline key={key}>
                        <Glyph name={key} />
                        <Text variant="small" tone="reading" fill>
                            {pointName(t, key)}
                        </Text>
                        <Text variant="figure">{longitudeText(t, trackOf(key, chart)(jdUtOf(chart)), 'minute')}</Text>
                    </Inline>
                ))}
            </Column>
            <Button
                kind={first ? 'main' : 'second'}
                label={t(saved ? 'returns.openSaved' : 'returns.saveAndOpen')}
                disabled={busy}
                onPress={open}
            />
        </Card>
    );
}
