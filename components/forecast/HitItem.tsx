import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimelineItem } from '@/components/ui';
import { formatAngle } from '@/hamburg/degrees';
import type { Hit } from '@/hamburg/hits';
import { DIRECTED_RING, solarArcDeg } from '@/hamburg/solar-arc';
import { dateText } from '@/i18n/format';
import { jdUtOf } from '@/records/chart';
import { ContactRow } from './ContactRow';
import type { HitSubject } from './hit-query';

interface HitItemProps {
    hit: Hit;
    subject: HitSubject;
    clock: string;
    /** The first hit of a day carries the date. */
    opensDay: boolean;
    marked: boolean;
    onOpen: () => void;
}

/** A hit on the timeline. A direction has its arc, and a transit its time. */
export function HitItem({ hit, subject, clock, opensDay, marked, onOpen }: HitItemProps): ReactNode {
    const { t } = useTranslation();
    const directed = hit.pattern.points.some(({ ring }) => ring === DIRECTED_RING);
    const date = directed
        ? t('forecast.hits.dateAndArc', {
              date: dateText(t, clock),
              arc: formatAngle(solarArcDeg(jdUtOf(subject.chart), hit.jdUt) * subject.arcFactor, 'minute'),
          })
        : dateText(t, clock);
    return (
        <TimelineItem date={opensDay ? date : undefined} marked={marked}>
            <ContactRow hit={hit} figure={directed ? undefined : clock.slice(11, 16)} onOpen={onOpen} />
        </TimelineItem>
    );
}
