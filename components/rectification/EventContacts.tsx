import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { eventHref } from '@/components/events/event-links';
import { termName } from '@/components/form/typed-formula';
import { Column, Glyph, IconButton, Inline, Text, TimelineItem } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { formatSignedOrb } from '@/hamburg/degrees';
import { angleContacts, contactScore, nearestOfEachAngle } from '@/hamburg/rectification';
import { DIRECTED_RING } from '@/hamburg/solar-arc';
import { dateText, pointName } from '@/i18n/format';
import { jdUtOf, type Chart, type LifeEvent } from '@/records/chart';

/** An event with its nearest contacts to MC and Ascendant. Its dot is filled when it scores. */
export function EventContacts({ tried, event }: { tried: Chart; event: LifeEvent }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { trueNode } = useSettings();
    const contacts = nearestOfEachAngle(angleContacts({ ...tried, jdUt: jdUtOf(tried) }, jdUtOf(event), { trueNode }));
    return (
        <TimelineItem date={dateText(t, event.datetimeLocal)} marked={contactScore(contacts[0].orbDeg) > 0}>
            <Column gap="xs" role="group" aria-label={event.title}>
                <Inline>
                    <Text variant="name" fill>
                        {event.title}
                    </Text>
                    <IconButton
                        icon="edit-2"
                        label={t('events.edit')}
                        onPress={() => router.navigate(eventHref(event.chartId, event.id))}
                    />
                </Inline>
                {contacts.map(({ directed, natal, orbDeg }, at) => (
                    <Inline key={at} gap="xs">
                        <Glyph name={directed} />
                        <Glyph name={natal} />
                        <Text variant="small" tone="reading" fill>
                            {`${termName(t, { key: directed, ring: DIRECTED_RING })} = ${pointName(t, natal)}`}
                        </Text>
                        <Text variant="figure" tone={contactScore(orbDeg) > 0 ? 'gold' : 'quiet'}>
                            {formatSignedOrb(orbDeg)}
                        </Text>
                    </Inline>
                ))}
            </Column>
        </TimelineItem>
    );
}
