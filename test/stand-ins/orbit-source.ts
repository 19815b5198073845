/** An orbit source that holds fixed elements for the 14 small bodies. */
import type { OrbitSource } from '@/services/orbit-source';
import published from '@/test/reference/small-body-elements.json';

interface OrbitSourceStandIn extends OrbitSource {
    /** Can be changed at any time. */
    mode: 'answer' | 'fail';
}

export function createOrbitSourceStandIn(mode: OrbitSourceStandIn['mode'] = 'answer'): OrbitSourceStandIn {
    const standIn: OrbitSourceStandIn = {
        mode,
        async fetch(wanted) {
            if (standIn.mode === 'fail') throw new Error('The orbit service refused');
            for (const { designation, ...elements } of Object.values(published.bodies)) {
                if (designation === wanted) return elements;
            }
            throw new Error(`The orbit service does not know ${wanted}`);
        },
    };
    return standIn;
}
