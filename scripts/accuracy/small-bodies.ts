/** Longitudes reached from the elements in the same folder's small-body-elements.json. */
import type { OrbitalElements } from '@/astronomy/bodies';
import { SmallBodyOrbit } from '@/astronomy/small-body-orbit';
import type { Limit } from './support/tally';
import { readReference, type Check } from './support/topics';

interface Case {
    jdTt: number;
    longitudes: Record<string, number>;
}

export const check: Check<Case, { arcsec: Limit }> = ({ cases, tolerance }, tally, folder) => {
    const { bodies } = readReference<{ bodies: Record<string, OrbitalElements> }>(folder, 'small-body-elements');
    const orbits = new Map(Object.entries(bodies).map(([body, elements]) => [body, new SmallBodyOrbit(elements)]));
    for (const { jdTt, longitudes } of cases) {
        for (const [body, expected] of Object.entries(longitudes)) {
            tally.angle(body, orbits.get(body)?.longitudeDeg(jdTt), expected, tolerance.arcsec, `JD ${jdTt}`);
        }
    }
};
