/** The offset of a typed clock time. It follows the place and the date, unless it is typed; it is never assumed. */
import { useState } from 'react';
import { writeOffset } from '@/records/write-place';
import { canonicalZone } from '@/records/zone-history';
import { offsetsOfClock, type ClockOffsets, type OffsetSource } from '@/records/zones';
import { useOffsetField, type TypedOffset } from './OffsetField';
import type { Spot } from './use-place-fields';

export interface ClockOffset {
    /** The box, with the offset in force. */
    field: TypedOffset;
    /** `fixed` is a stored offset that its zone does not give. */
    source?: OffsetSource | 'typed';
    /** What the zone says; absent without a zone or a date. */
    zone?: ClockOffsets;
    /** Says which of a repeated or skipped time's offsets was meant. */
    answer: (utcOffsetMinutes: number) => void;
    followZone: () => void;
}

export interface StoredOffset {
    utcOffsetMinutes: number;
    /** When absent, an offset that the zone does not give counts as typed. */
    offsetTyped?: boolean;
}

function zoneOffsets(spot?: Spot, clock?: string): ClockOffsets | undefined {
    const zone = spot && clock ? offsetsOfClock({ ...spot, utcOffsetMinutes: NaN }, clock) : undefined;
    return zone?.offsets[0].source === 'fixed' ? undefined : zone;
}

export function useClockOffset(spot: Spot | undefined, clock: string | undefined, stored?: StoredOffset): ClockOffset {
    const zone = zoneOffsets(spot, clock);
    const sourceOf = (minutes?: number): OffsetSource | undefined =>
        zone?.offsets.find(({ utcOffsetMinutes }) => utcOffsetMinutes === minutes)?.source;
    const storedAsTyped = !zone || (stored?.offsetTyped ?? !sourceOf(stored?.utcOffsetMinutes));
    const own = useOffsetField(storedAsTyped ? stored?.utcOffsetMinutes : undefined);
    const [emptied, setEmptied] = useState(false);

    // An answer, like a stored offset, holds for the clock time and the place that it was given for.
    const question = [clock, spot?.timeZone, spot?.lon].join();
    const [answered, setAnswered] = useState({
        question,
        minutes: storedAsTyped ? undefined : stored?.utcOffsetMinutes,
    });
    const zoneMinutes =
        (answered.question === question ? answered.minutes : undefined) ??
        (zone?.status === 'ok' ? zone.offsets[0].utcOffsetMinutes : undefined);

    const followed: Partial<TypedOffset> = {
        text: zoneMinutes === undefined || emptied ? '' : writeOffset(zoneMinutes),
        value: zoneMinutes,
        shownProblem: canonicalZone(spot?.timeZone) ? undefined : own.shownProblem,
    };
    const typed = own.problem !== 'empty';
    return {
        field: {
            ...own,
            ...(!typed && followed),
            type(text) {
                setEmptied(text.trim() === '');
                own.type(text);
            },
            leave() {
                setEmptied(false);
                own.leave();
            },
            check: () => own.check() ?? (typed ? undefined : zoneMinutes),
        },
        source: typed ? 'typed' : zoneMinutes === undefined ? undefined : (sourceOf(zoneMinutes) ?? 'fixed'),
        zone,
        answer: (minutes) => setAnswered({ question, minutes }),
        followZone: () => own.set(undefined),
    };
}
