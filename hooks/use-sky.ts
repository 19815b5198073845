/** The moving sky over a place, under the same settings as a chart that opens from it. */
import { useMemo } from 'react';
import { jdTtFromUt } from '@/astronomy/time';
import { useSettings } from '@/contexts/settings';
import type { Sky } from '@/hamburg/condition';
import type { PointKey } from '@/hamburg/points';
import type { Span } from '@/hamburg/scan';
import type { Place } from '@/records/place';
import { jdUtAt } from '@/records/zones';
import { useSmallBodies, type SmallBodies } from './use-small-bodies';
import { useToday } from './use-today';

/** The small bodies among `points` are made ready for the span. */
export function useSky(place: Place, points: readonly PointKey[], span?: Span): { sky: Sky; smallBodies: SmallBodies } {
    const { trueNode, brummund, defaultPlace } = useSettings();
    const asOfJdUt = jdUtAt(place, `${useToday()}T12:00:00`);
    const smallBodies = useSmallBodies(points, span?.fromJdUt ?? asOfJdUt, span?.toJdUt);
    const { orbits } = smallBodies;
    const sky = useMemo(() => {
        const tracks = Object.entries(orbits).map(([body, orbit]) => [
            body,
            (jdUt: number) => orbit.longitudeDeg(jdTtFromUt(jdUt)),
        ]);
        const options = { trueNode, brummund, localPlace: defaultPlace, asOfJdUt };
        return { place, options, smallBodies: Object.fromEntries(tracks) };
    }, [place, trueNode, brummund, defaultPlace, asOfJdUt, orbits]);
    return { sky, smallBodies };
}
