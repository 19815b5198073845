/** Eclipses of the Sun and the Moon, from the geometry of their shadow cones. Vectors are geocentric, in kilometres. */
import { RAD_PER_DEG } from './angles';
import { precessToDate } from './apparent';
import { MINUTES_PER_DAY } from './calendar';
import { KM_PER_AU } from './constants';
import { trueObliquityDeg } from './earth-orientation';
import { longitudeDeg } from './ephemeris';
import { EARTH_ORBIT } from './heliocentric';
import { lunationsBetween, type Lunation } from './lunations';
import { findRoot } from './roots';
import { lazySeries } from './series';
import { addScaled, dot, norm, ORIGIN, subtract, turnAboutX, turnAboutZ, type Vector } from './vectors';

/** IAU 1976, which makes 959.63″ at one au. */
const SUN_RADIUS_KM = 696_000;
/** WGS 84. */
const EARTH_RADIUS_KM = 6378.137;
const EARTH_FLATTENING = 1 / 298.257;
/** IAU 1982: the mean over the mountains and valleys of the limb. */
const MOON_RADIUS_KM = 0.2725076 * EARTH_RADIUS_KM;
/** Danjon's rule: with its air, and less its flattening, the Earth casts the shadow of a globe 1% larger. */
const SHADING_EARTH_RADIUS_KM = 1.01 * EARTH_RADIUS_KM;

/** No lunation further from the ecliptic makes an eclipse. */
const LATITUDE_LIMIT_DEG = 1.65;
/** Greatest eclipse is this near the lunation, and the ends of the central line this near greatest eclipse. */
const REACH_DAYS = 0.1;
const MINUTE_DAYS = 1 / MINUTES_PER_DAY;

const moonLatitudeDeg = lazySeries(() => require('@/assets/ephemeris/moon-latitude.json'));
const moonDistanceKm = lazySeries(() => require('@/assets/ephemeris/moon-distance.json'));

export type EclipseKind = 'total' | 'annular' | 'hybrid' | 'partial' | 'penumbral';

export interface Eclipse {
    body: 'sun' | 'moon';
    kind: EclipseKind;
    /** Greatest eclipse: the shadow's axis passes closest to the centre of the Earth, or of the Moon. */
    jdTt: number;
    /** Of the eclipsed body, at that moment. */
    lonDeg: number;
}

/** A shadow, in the plane through the centre of the body that it falls on. */
interface Shadow {
    /** From the shadow's axis to that centre. */
    offset: Vector;
    penumbraKm: number;
    /** Negative beyond the tip of the cone, where a ring of Sun shows. */
    umbraKm: number;
    /** How much the umbra's radius grows with each kilometre towards the Sun. */
    taper: number;
}

type ShadowAt = (jdTt: number) => Shadow;

function castShadow(sun: Vector, caster: Vector, casterRadiusKm: number, target: Vector): Shadow {
    const axis = subtract(caster, sun);
    const sunKm = norm(axis);
    const toTarget = subtract(target, caster);
    const depth = dot(toTarget, axis) / (sunKm * sunKm);
    return {
        offset: addScaled(toTarget, axis, -depth),
        penumbraKm: casterRadiusKm + depth * (SUN_RADIUS_KM + casterRadiusKm),
        umbraKm: casterRadiusKm - depth * (SUN_RADIUS_KM - casterRadiusKm),
        taper: (SUN_RADIUS_KM - casterRadiusKm) / sunKm,
    };
}

function shadowAround(lunation: Lunation): ShadowAt {
    // The Sun's distance and latitude hardly change in the hours of an eclipse.
    const earth = precessToDate(EARTH_ORBIT.positionAt(lunation.jdTt), lunation.jdTt);
    const sunAtEquinox: Vector = [norm(earth) * KM_PER_AU, 0, -earth[2] * KM_PER_AU];
    return (jdTt) => {
        const lat = moonLatitudeDeg().valueAt(jdTt) * RAD_PER_DEG;
        const km = moonDistanceKm().valueAt(jdTt);
        const moon = turnAboutZ([km * Math.cos(lat), 0, km * Math.sin(lat)], longitudeDeg('moon', jdTt) * RAD_PER_DEG);
        const sun = turnAboutZ(sunAtEquinox, longitudeDeg('sun', jdTt) * RAD_PER_DEG);
        return lunation.phase === 'new'
            ? castShadow(sun, moon, MOON_RADIUS_KM, ORIGIN)
            : castShadow(sun, ORIGIN, SHADING_EARTH_RADIUS_KM, moon);
    };
}

function lunarKind({ offset, penumbraKm, umbraKm }: Shadow): EclipseKind | undefined {
    const missKm = norm(offset);
    if (missKm + MOON_RADIUS_KM < umbraKm) return 'total';
    if (missKm - MOON_RADIUS_KM < umbraKm) return 'partial';
    return missKm - MOON_RADIUS_KM < penumbraKm ? 'penumbral' : undefined;
}

/** How far the shadow's axis passes outside the flattened Earth: negative where it strikes the ground. */
function clearanceKm({ offset }: Shadow, obliquityRad: number): number {
    const missKm = norm(offset);
    const sinLatitude = turnAboutX(offset, obliquityRad)[2] / missKm;
    return missKm - EARTH_RADIUS_KM * (1 - EARTH_FLATTENING * sinLatitude ** 2);
}

function solarKind(shadowAt: ShadowAt, greatestJd: number): EclipseKind | undefined {
    const obliquityRad = trueObliquityDeg(greatestJd) * RAD_PER_DEG;
    const shadow = shadowAt(greatestJd);
    const gapKm = clearanceKm(shadow, obliquityRad);
    if (gapKm > shadow.penumbraKm) return undefined;
    if (gapKm > Math.abs(shadow.umbraKm)) return 'partial';
    if (gapKm >= 0) return shadow.umbraKm > 0 ? 'total' : 'annular';

    // The ground is nearest the Moon in the middle of the central line, and furthest at its two ends.
    const missKm = norm(shadow.offset);
    const bulgeKm = Math.sqrt((missKm - gapKm) ** 2 - missKm ** 2);
    if (shadow.umbraKm + shadow.taper * bulgeKm < 0) return 'annular';
    const gapAt = (jdTt: number) => clearanceKm(shadowAt(jdTt), obliquityRad);
    const ends = [greatestJd - REACH_DAYS, greatestJd].map((jd) => findRoot(gapAt, jd, jd + REACH_DAYS, MINUTE_DAYS));
    return ends.every((jdTt) => shadowAt(jdTt).umbraKm > 0) ? 'total' : 'hybrid';
}

/** The eclipse that goes with a lunation, if there is one. */
export function eclipseAt(lunation: Lunation): Eclipse | undefined {
    if (Math.abs(moonLatitudeDeg().valueAt(lunation.jdTt)) > LATITUDE_LIMIT_DEG) return undefined;
    const shadowAt = shadowAround(lunation);
    // The square of the miss is almost a parabola, so its slope is almost straight, and its root far within tolerance.
    const squaredMissAt = (jd: number) => norm(shadowAt(jd).offset) ** 2;
    const slopeAt = (jd: number) => squaredMissAt(jd + MINUTE_DAYS) - squaredMissAt(jd - MINUTE_DAYS);
    const jdTt = findRoot(slopeAt, lunation.jdTt - REACH_DAYS, lunation.jdTt + REACH_DAYS, MINUTE_DAYS);
    const body = lunation.phase === 'new' ? 'sun' : 'moon';
    const kind = body === 'sun' ? solarKind(shadowAt, jdTt) : lunarKind(shadowAt(jdTt));
    return kind && { body, kind, jdTt, lonDeg: longitudeDeg(body, jdTt) };
}

/** In order, those that are greatest from the first instant up to but without the second. */
export function eclipsesBetween(fromJdTt: number, toJdTt: number): Eclipse[] {
    return lunationsBetween(fromJdTt - REACH_DAYS, toJdTt + REACH_DAYS)
        .flatMap((lunation) => eclipseAt(lunation) ?? [])
        .filter(({ jdTt }) => jdTt >= fromJdTt && jdTt < toJdTt);
}
