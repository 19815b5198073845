/** Lunations and eclipses as one dated list, and the personal points that each one touches. */
import { distanceDeg } from '@/astronomy/angles';
import { eclipseAt, type Eclipse, type EclipseKind } from '@/astronomy/eclipses';
import { lunationsBetween, type Lunation } from '@/astronomy/lunations';
import { jdUtFromTt } from '@/astronomy/time';
import { readAxis } from './axes';
import { indexDial } from './dial-index';
import type { Pattern } from './pattern';
import { NATAL_RING, onRing, PERSONAL_POINTS, type Positions } from './points';

/** Eclipses are at most six synodic months apart. */
const ECLIPSE_GAP_DAYS = 180;
/** Covers delta T, and the minutes between a lunation and its eclipse. */
const MARGIN_DAYS = 1;

export interface MoonEvent {
    /** An eclipse at new moon is of the Sun, and at full moon of the Moon. */
    phase: Lunation['phase'];
    /** Present for the greatest phase of an eclipse, which is listed beside its lunation. */
    eclipse?: EclipseKind;
    jdUt: number;
    /** The Sun's at new moon, the Moon's at full moon. */
    lonDeg: number;
}

/** A personal point under the pointer. */
export interface Contact extends Pattern {
    /** The angle to it in the zodiac, a multiple of 45°. */
    angleDeg: number;
}

const ofLunation = ({ phase, jdTt, lonDeg }: Lunation): MoonEvent => ({ phase, jdUt: jdUtFromTt(jdTt), lonDeg });

const ofEclipse = ({ body, kind, jdTt, lonDeg }: Eclipse): MoonEvent => ({
    ...ofLunation({ phase: body === 'sun' ? 'new' : 'full', jdTt, lonDeg }),
    eclipse: kind,
});

/** In order, from the first instant up to but without the second. */
export function moonEventsBetween(fromJdUt: number, toJdUt: number): MoonEvent[] {
    const events = lunationsBetween(fromJdUt - MARGIN_DAYS, toJdUt + MARGIN_DAYS).flatMap((lunation) => {
        const eclipse = eclipseAt(lunation);
        return eclipse ? [ofLunation(lunation), ofEclipse(eclipse)] : [ofLunation(lunation)];
    });
    return events.filter(({ jdUt }) => jdUt >= fromJdUt && jdUt < toJdUt).sort((a, b) => a.jdUt - b.jdUt);
}

export function nextMoonEvents(jdUt: number): { lunation: MoonEvent; eclipse: MoonEvent } {
    const events = moonEventsBetween(jdUt, jdUt + ECLIPSE_GAP_DAYS);
    return {
        lunation: events.filter(({ eclipse }) => !eclipse)[0],
        eclipse: events.filter(({ eclipse }) => eclipse)[0],
    };
}

/** Finds, for any longitude, the personal points under either end of the pointer on the 90° dial, tightest first. */
export function contactFinder(natal: Positions, orbDeg: number): (lonDeg: number) => Contact[] {
    const index = indexDial(onRing(natal, NATAL_RING, PERSONAL_POINTS), { dial: 90, orbDeg });
    return (lonDeg) =>
        readAxis(index, lonDeg).points.map((pattern) => ({
            ...pattern,
            angleDeg: index.armDeg * Math.round(distanceDeg(pattern.points[0].lonDeg - lonDeg) / index.armDeg),
        }));
}
