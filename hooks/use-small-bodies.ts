/** Gets the orbits of small bodies, and carries them to the wanted dates without freezing the screen. */
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SMALL_BODIES, type SmallBody } from '@/astronomy/bodies';
import type { SmallBodyOrbit } from '@/astronomy/small-body-orbit';
import { useOrbitLibrary } from '@/contexts/orbits';
import { useToast } from '@/contexts/toast';
import { isSmallBody, type PointKey } from '@/hamburg/points';
import type { Orbits } from '@/hamburg/small-bodies';
import type { Task } from '@/hamburg/task';
import { useSlicedTask } from './use-sliced-task';

export interface SmallBodies {
    /** Those that can answer at once for the whole span. */
    orbits: Orbits;
    /** Those without elements. The user has been told. */
    missing: SmallBody[];
    /** Some are still on their way. */
    pending: boolean;
}

/** Covers delta T, and the instants on either side that a speed needs. */
const MARGIN_DAYS = 1;

const NONE: SmallBodies = { orbits: {}, missing: [], pending: false };

function* carry(orbits: (SmallBodyOrbit | undefined)[], endsJd: number[], onDone: () => void): Task<never, void> {
    for (const [place, orbit] of orbits.entries()) {
        for (const endJd of endsJd) {
            const slices = orbit?.advanceTo(endJd);
            while (slices && !slices.next().done) yield { progress: place / orbits.length };
        }
    }
    onDone();
}

/** For the small bodies among `points`, from one moment to another. */
export function useSmallBodies(points: readonly PointKey[], fromJdUt: number, toJdUt: number = fromJdUt): SmallBodies {
    const { t } = useTranslation();
    const toast = useToast();
    const orbitOf = useOrbitLibrary();
    const { start } = useSlicedTask<never>();
    // A body that was asked for in vain is here, without an orbit.
    const [known, setKnown] = useState<Orbits>({});
    const wanted = points.filter(isSmallBody).join();
    const bodies = useMemo(() => SMALL_BODIES.filter((body) => wanted.split(',').includes(body)), [wanted]);
    const endsJd = useMemo(() => [fromJdUt - MARGIN_DAYS, toJdUt + MARGIN_DAYS], [fromJdUt, toJdUt]);

    const onUnavailable = useEffectEvent(() => toast(t('common.orbitUnavailable'), 'error'));
    useEffect(() => {
        let current = bodies.length > 0;
        void Promise.all(bodies.map(orbitOf)).then((orbits) => {
            if (!current) return;
            if (orbits.includes(undefined)) onUnavailable();
            setKnown(Object.fromEntries(bodies.map((body, place) => [body, orbits[place]])));
        });
        return () => {
            current = false;
        };
    }, [bodies, orbitOf]);

    useEffect(() => {
        const behind = bodies
            .map((body) => known[body])
            .filter((orbit) => orbit && !endsJd.every((jd) => orbit.covers(jd)));
        if (behind.length > 0) start(carry(behind, endsJd, () => setKnown((orbits) => ({ ...orbits }))));
    }, [bodies, known, endsJd, start]);

    return useMemo(() => {
        if (bodies.length === 0) return NONE;
        const ready = bodies.filter((body) => endsJd.every((jd) => known[body]?.covers(jd)));
        const missing = bodies.filter((body) => body in known && !known[body]);
        const orbits = Object.fromEntries(ready.map((body) => [body, known[body]]));
        return { orbits, missing, pending: ready.length + missing.length < bodies.length };
    }, [bodies, known, endsJd]);
}
