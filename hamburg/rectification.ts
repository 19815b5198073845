/** Tries birth times against dated events, by the solar-arc contacts that each event has to MC and Ascendant. */
import { distanceDeg, signedDeg } from '@/astronomy/angles';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import type { MomentAndPlace } from './cast';
import { FACTORS, type Factor } from './points';
import { solarArcDeg } from './solar-arc';
import type { Task } from './task';
import { isAngle, trackOf, type CastOptions, type Track } from './tracks';

/** The furthest that a birth time is moved, either way. */
export const WIDEST_SHIFT_SECONDS = 7200;
/** An event scores 1 for an exact contact, and nothing from this orb on: two months of arc. */
const SCORING_ORB_DEG = 10 / 60;
/** Contacts are read at both ends of the 90° dial's pointer. */
const CONTACT_STEP_DEG = 45;
/** The sky turns by one minute of arc in this time. */
const SAMPLE_SECONDS = 4;
/** Times nearer to each other than this are one candidate. */
const PEAK_WIDTH_SECONDS = 120;

const ANGLES = FACTORS.filter(isAngle);
const KEYS = [...ANGLES, ...FACTORS.filter((key) => !isAngle(key))];
/** Each angle with every factor after it in `KEYS`. */
const PAIRS = ANGLES.flatMap((_, angle) => KEYS.map((_key, other) => ({ angle, other })).slice(angle + 1));

interface AngleContact {
    directed: Factor;
    natal: Factor;
    /** Positive once the directed point has passed. */
    orbDeg: number;
}

export interface Candidate {
    shiftSeconds: number;
    score: number;
}

export function contactScore(orbDeg: number): number {
    return Math.max(0, 1 - Math.abs(orbDeg) / SCORING_ORB_DEG);
}

/** At one event, every directed angle on a factor and directed factor on an angle, the nearest first. */
export function angleContacts(birth: MomentAndPlace, eventJdUt: number, options: CastOptions = {}): AngleContact[] {
    const lonsDeg = KEYS.map((key) => trackOf(key, birth, options)(birth.jdUt));
    const arcDeg = solarArcDeg(birth.jdUt, eventJdUt);
    const contact = (directed: number, natal: number): AngleContact => ({
        directed: KEYS[directed],
        natal: KEYS[natal],
        orbDeg: signedDeg(lonsDeg[directed] + arcDeg - lonsDeg[natal], CONTACT_STEP_DEG),
    });
    return PAIRS.flatMap(({ angle, other }) => [contact(angle, other), contact(other, angle)]).sort(
        (a, b) => Math.abs(a.orbDeg) - Math.abs(b.orbDeg),
    );
}

/** Of contacts in order, the first that holds the MC and the first that holds the Ascendant. They may be one. */
export function nearestOfEachAngle(contacts: readonly AngleContact[]): AngleContact[] {
    const firsts = ANGLES.map((angle) => contacts.find(({ directed, natal }) => directed === angle || natal === angle));
    return contacts.filter((contact) => firsts.includes(contact));
}

/** Over these few hours, a parabola follows any body or arc to well under a second of arc, and costs far less. */
function parabolaOf(track: Track, centreJdUt: number): Track {
    const reachDays = WIDEST_SHIFT_SECONDS / SECONDS_PER_DAY;
    const centreDeg = track(centreJdUt);
    const beforeDeg = signedDeg(track(centreJdUt - reachDays) - centreDeg);
    const afterDeg = signedDeg(track(centreJdUt + reachDays) - centreDeg);
    return (jdUt) => {
        const share = (jdUt - centreJdUt) / reachDays;
        return centreDeg + (share * (afterDeg - beforeDeg + share * (afterDeg + beforeDeg))) / 2;
    };
}

/** The summed score of each event's nearest contact, for every birth time within the widest shift. */
export function* scoreBirthTimes(
    birth: MomentAndPlace,
    eventsJdUt: readonly number[],
    options: CastOptions = {},
): Task<Candidate> {
    const tracks = KEYS.map((key) => {
        const track = trackOf(key, birth, options);
        return isAngle(key) ? track : parabolaOf(track, birth.jdUt);
    });
    const arcs = eventsJdUt.map((eventJdUt) => parabolaOf((jdUt) => solarArcDeg(jdUt, eventJdUt), birth.jdUt));
    const lonsDeg = new Float64Array(KEYS.length);
    // With gaps and arcs folded about the contact step, one difference serves whichever of the two is directed.
    const gapsDeg = new Float64Array(PAIRS.length);
    const pairCount = PAIRS.length;
    for (
        let shiftSeconds = -WIDEST_SHIFT_SECONDS;
        shiftSeconds <= WIDEST_SHIFT_SECONDS;
        shiftSeconds += SAMPLE_SECONDS
    ) {
        const jdUt = birth.jdUt + shiftSeconds / SECONDS_PER_DAY;
        for (let i = 0; i < tracks.length; i++) lonsDeg[i] = tracks[i](jdUt);
        for (let i = 0; i < pairCount; i++)
            gapsDeg[i] = distanceDeg(lonsDeg[PAIRS[i].angle] - lonsDeg[PAIRS[i].other], CONTACT_STEP_DEG);
        let score = 0;
        for (let event = 0; event < arcs.length; event++) {
            const arcDeg = distanceDeg(arcs[event](jdUt), CONTACT_STEP_DEG);
            let nearestDeg = SCORING_ORB_DEG;
            for (let i = 0; i < pairCount; i++) {
                const orbDeg = gapsDeg[i] - arcDeg;
                if (orbDeg < nearestDeg && -orbDeg < nearestDeg) nearestDeg = Math.abs(orbDeg);
            }
            score += contactScore(nearestDeg);
        }
        yield {
            progress: (shiftSeconds + WIDEST_SHIFT_SECONDS) / (2 * WIDEST_SHIFT_SECONDS),
            found: [{ shiftSeconds, score }],
        };
    }
}

/** The highest separate peaks of a curve, best first. */
export function bestCandidates(curve: readonly Candidate[], count: number): Candidate[] {
    const peaks: Candidate[] = [];
    let rest = curve.filter(({ score }) => score > 0);
    while (peaks.length < count && rest.length > 0) {
        const peak = rest.reduce((best, next) => (next.score > best.score ? next : best));
        peaks.push(peak);
        rest = rest.filter(({ shiftSeconds }) => Math.abs(shiftSeconds - peak.shiftSeconds) > PEAK_WIDTH_SECONDS);
    }
    return peaks;
}
