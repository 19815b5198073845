import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { momentHref } from '@/components/chart/chart-links';
import { LinkCard, TimelineItem } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { formatOrb } from '@/hamburg/degrees';
import type { Contact, MoonEvent } from '@/hamburg/moon-events';
import { isUncertain } from '@/hamburg/pattern';
import { dateText, exactTimeText, longitudeText, pointName } from '@/i18n/format';
import { momentChart } from '@/records/moment-chart';
import type { Place } from '@/records/place';
import { MoonEventPicture } from './MoonPicture';

interface MoonEventItemProps {
    event: MoonEvent;
    place: Place;
    contacts?: readonly Contact[];
}

/** A lunation or an eclipse on the rail. A tap opens its chart. */
export function MoonEventItem({ event, place, contacts = [] }: MoonEventItemProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { defaultDial } = useSettings();
    const { phase, eclipse, jdUt, lonDeg } = event;
    const title = eclipse
        ? t(`eclipses.eclipse.${phase}`, { kind: t(`eclipses.kind.${eclipse}`) })
        : t(`eclipses.lunation.${phase}`);
    const chart = momentChart(title, jdUt, place);
    const contactText = (contact: Contact): string =>
        t('eclipses.contact', {
            point: pointName(t, contact.points[0].key),
            angle: contact.angleDeg,
            orb: formatOrb(contact.orbDeg),
        }) + (isUncertain(contact) ? ` · ${t('reading.uncertain')}` : '');
    return (
        <TimelineItem date={dateText(t, chart.datetimeLocal)} marked={contacts.length > 0}>
            <LinkCard
                picture={<MoonEventPicture event={event} />}
                title={title}
                lines={[exactTimeText(chart), longitudeText(t, lonDeg)]}
                highlights={contacts.map(contactText)}
                onPress={() =>
                    router.navigate(momentHref(chart, { dial: defaultDial, pointerDeg: lonDeg, points: [] }))
                }
            />
        </TimelineItem>
    );
}
