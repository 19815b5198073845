/** What stands above Today's dial: the moment, the Moon as it looks, the place and the sky's tools. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MoonPhase } from '@/components/eclipses/MoonPicture';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Headline, Inline } from '@/components/ui';
import { useSettings, useSettingsStore } from '@/contexts/settings';
import type { Positions } from '@/hamburg/points';
import { useWrite } from '@/hooks/use-write';
import { dateText } from '@/i18n/format';
import type { Chart } from '@/records/chart';
import { placeOfChart } from '@/records/moment-chart';
import { size } from '@/theme';
import { SkyTools } from './SkyTools';

function TodayHeadline({ chart: { datetimeLocal } }: { chart: Chart }): ReactNode {
    const { t } = useTranslation();
    return (
        <Headline
            title={t('shell.tabs.today')}
            lead={`${dateText(t, datetimeLocal)} · ${datetimeLocal.slice(11, 16)}`}
        />
    );
}

export function TodayHeader({ chart, positions: { sun, moon } }: { chart: Chart; positions: Positions }): ReactNode {
    const { t } = useTranslation();
    const { defaultPlace } = useSettings();
    const settings = useSettingsStore();
    const write = useWrite();
    return (
        <>
            <Inline wrap style={styles.headline}>
                <TodayHeadline chart={chart} />
                {sun && moon && (
                    <MoonPhase elongationDeg={(chart.lat < 0 ? -1 : 1) * (moon.lonDeg - sun.lonDeg)} side={size.moon} />
                )}
            </Inline>
            <PlacePicker
                label={t(defaultPlace ? 'today.place.chosen' : 'today.place.suggested')}
                value={placeOfChart(chart)}
                onChange={(place) => write(settings.update({ defaultPlace: place }))}
            />
            <SkyTools />
        </>
    );
}

const styles = StyleSheet.create({ headline: { justifyContent: 'space-between' } });
