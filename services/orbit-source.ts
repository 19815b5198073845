/** Orbital elements from a service in the format of JPL's Small-Body Database API 1.3. See docs/places.md. */
import type { OrbitalElements, SmallBody } from '@/astronomy/bodies';
import { ELEMENTS_RULE } from '@/records/cached-orbit';
import { isObject, validated } from '@/records/rules';
import { getJson } from './http';

export interface OrbitSource {
    /** Rejects unless a whole, plausible set of elements came back. */
    fetch(designation: string): Promise<OrbitalElements>;
}

/** Minor Planet Center numbers. Names are ambiguous, so the service is asked by number. */
export const DESIGNATIONS: Record<SmallBody, string> = {
    ceres: '1',
    pallas: '2',
    juno: '3',
    vesta: '4',
    hygiea: '10',
    diana: '78',
    chiron: '2060',
    pholus: '5145',
    nessus: '7066',
    chariklo: '10199',
    sedna: '90377',
    haumea: '136108',
    eris: '136199',
    makemake: '136472',
};

interface OrbitSourceOptions {
    url: string | undefined;
    /** How the service's operator can reach the app's publisher. */
    contact: string | undefined;
    version: string;
    timeoutMs?: number;
}

const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 300_000;

const fieldsOf = (value: unknown): Record<string, unknown> => (isObject(value) ? value : {});

function readNumber(value: unknown): number {
    if (typeof value === 'number') return value;
    return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}

function readElements(orbit: unknown): OrbitalElements {
    const { epoch, elements } = fieldsOf(orbit);
    const listed = Array.isArray(elements) ? elements.map(fieldsOf) : [];
    const pick = (name: string): number => readNumber(listed.find((element) => element.name === name)?.value);
    return validated(ELEMENTS_RULE, {
        epoch: readNumber(epoch),
        e: pick('e'),
        a: pick('a'),
        i: pick('i'),
        om: pick('om'),
        w: pick('w'),
        ma: pick('ma'),
    });
}

/** The service asks to be told who calls. A browser sets this header itself and lets no page change it. */
function identify(version: string, contact: string | undefined): Record<string, string> {
    if (process.env.EXPO_OS === 'web') return {};
    return { 'User-Agent': contact ? `Octant/${version} (${contact})` : `Octant/${version}` };
}

/** Sends one request at a time. After an error, calls fail at once for a pause that doubles with each further error. */
export function createOrbitSource({ url, contact, version, timeoutMs }: OrbitSourceOptions): OrbitSource {
    const headers = identify(version, contact);
    let queue: Promise<unknown> = Promise.resolve();
    let pauseMs = FIRST_PAUSE_MS;
    let pausedUntilMs = 0;

    /** Gives nothing for a body that the service does not know: that is an answer, and no reason to pause. */
    async function request(des: string): Promise<OrbitalElements | undefined> {
        if (!url) throw new Error('The orbit service has no address');
        if (Date.now() < pausedUntilMs) throw new Error('The orbit service is paused after an error');
        try {
            const { orbit, message } = fieldsOf(
                await getJson(url, { params: { des, 'full-prec': '1' }, headers, timeoutMs }),
            );
            const elements = !orbit && typeof message === 'string' ? undefined : readElements(orbit);
            pauseMs = FIRST_PAUSE_MS;
            return elements;
        } catch (error) {
            pausedUntilMs = Date.now() + pauseMs;
            pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
            throw error;
        }
    }

    return {
        async fetch(designation) {
            const turn = queue.then(() => request(designation));
            queue = turn.catch(() => undefined);
            const elements = await turn;
            if (!elements) throw new Error(`The orbit service does not know ${designation}`);
            return elements;
        },
    };
}
