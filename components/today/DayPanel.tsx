/** Today's first sub-tab: the axes of the day, and what the Moon does next. */
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { MoonEventItem } from '@/components/eclipses/MoonEventItem';
import { FavouriteContacts } from '@/components/forecast/FavouriteContacts';
import { Column, Heading, Loading } from '@/components/ui';
import { nextMoonEvents } from '@/hamburg/moon-events';
import { jdUtOf } from '@/records/chart';
import { placeOfChart } from '@/records/moment-chart';
import { AxisCard } from './AxisCard';

/** It lets the dial be drawn first. */
export function DayPanel(): ReactNode {
    return useDeferredValue(true, false) ? <DayCards /> : <Loading />;
}

function DayCards(): ReactNode {
    const { t } = useTranslation();
    const { chart } = useWorkspace();
    const { lunation, eclipse } = nextMoonEvents(jdUtOf(chart));
    const place = placeOfChart(chart);
    return (
        <Column>
            <AxisCard rootKey="vernalPoint" />
            <AxisCard rootKey="sun" />
            <FavouriteContacts jdUt={jdUtOf(chart)} place={place} />
            <Heading>{t('today.next')}</Heading>
            <Column gap="none">
                <MoonEventItem event={lunation} place={place} />
                <MoonEventItem event={eclipse} place={place} />
            </Column>
        </Column>
    );
}
