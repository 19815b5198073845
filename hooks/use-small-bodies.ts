/** Gets the orbits of small bodies, and carries them to the wanted dates without freezing the screen. */
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { SMALL_BODIES, type SmallBody } from '@/astronomy/bodies';
import type { SmallBodyOrbit } from '@/astronomy/small-body-orbit';
import { useOrbitLibrary } from '@/contexts/orbits';
import { useToast } from '@/contexts/toast';
import { isSmallBody, type PointKey } from '@/hamburg/points';
import type { Orbits } from '@/hamburg/small-bodies';
import type { Task } from '@/hamburg/task';
import type { OrbitLibrary } from '@/services/orbit-library';
import { useSlicedTask } from './use-sliced-task';

export interface SmallBodies {
    /** Those that can answer at once for the whole span. */
    orbits: Orbits;
    /** Those without elements. The user has been told, and they are asked for again until they come. */
    missing: SmallBody[];
    /** Some are still on their way. */
    pending: boolean;
}

/** Covers delta T, and the instants on either side that a speed needs. */
const MARGIN_DAYS = 1;

/** The orbit source spaces out the requests that it really sends after an error. */
const ASK_AGAIN_MS = 20_000;

const NONE: SmallBodies = { orbits: {}, missing: [], pending: false };

/** A body that was asked for in vain is there, without an orbit. */
async function askFor(bodies: SmallBody[], orbitOf: OrbitLibrary): Promise<Orbits> {
    const orbits = await Promise.all(bodies.map(orbitOf));
    return Object.fromEntries(bodies.map((body, place) => [body, orbits[place]]));
}

const missingFrom = (known: Orbits, bodies: SmallBody[]): SmallBody[] =>
    bodies.filter((body) => body in known && !known[body]);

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
    const [known, setKnown] = useState<Orbits>({});
    const wanted = points.filter(isSmallBody).join();
    const bodies = useMemo(() => SMALL_BODIES.filter((body) => wanted.split(',').includes(body)), [wanted]);
    const endsJd = useMemo(() => [fromJdUt - MARGIN_DAYS, toJdUt + MARGIN_DAYS], [fromJdUt, toJdUt]);

    const onUnavailable = useEffectEvent(() => toast(t('common.orbitUnavailable'), 'error'));
    useEffect(() => {
        let current = bodies.length > 0;
        void askFor(bodies, orbitOf).then((orbits) => {
            if (!current) return;
            if (missingFrom(orbits, bodies).length > 0) onUnavailable();
            setKnown(orbits);
        });
        return () => {
            current = false;
        };
    }, [bodies, orbitOf]);

    useEffect(() => {
        const missing = missingFrom(known, bodies);
        if (missing.length === 0) return;
        const askAgain = async (): Promise<void> => {
            const found = await askFor(missing, orbitOf);
            if (Object.values(found).some(Boolean)) setKnown((orbits) => ({ ...orbits, ...found }));
        };
        const timer = setInterval(askAgain, ASK_AGAIN_MS);
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && askAgain());
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [bodies, known, orbitOf]);

    useEffect(() => {
        const behind = bodies
            .map((body) => known[body])
            .filter((orbit) => orbit && !endsJd.every((jd) => orbit.covers(jd)));
        if (behind.length > 0) start(carry(behind, endsJd, () => setKnown((orbits) => ({ ...orbits }))));
    }, [bodies, known, endsJd, start]);

    return useMemo(() => {
        if (bodies.length === 0) return NONE;
        const ready = bodies.filter((body) => endsJd.every((jd) => known[body]?.covers(jd)));
        const missing = missingFrom(known, bodies);
        const orbits = Object.fromEntries(ready.map((body) => [body, known[body]]));
        return { orbits, missing, pending: ready.length + missing.length < bodies.length };
    }, [bodies, known, endsJd]);
}
