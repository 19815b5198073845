/** Where everything on a dial stands, in points about its centre. True and shown angles are kept apart. */
import { RAD_PER_DEG, wrapDeg } from '@/astronomy/angles';
import { drawnAngleDeg, type Dial } from '@/hamburg/dials';
import type { DialPoint } from '@/hamburg/points';
import { dialSize, size } from '@/theme';
import { xyAt, type Xy } from './geometry';
import { spreadAngles } from './spread';

export interface DialRing {
    id: string;
    /** Its name, and the letter or figure that follows its glyphs in a readout: needed among several rings. */
    label?: string;
    mark?: string;
    /** One colour for the whole ring. Without it, each point takes its family's. */
    color?: string;
    points: DialPoint[];
}

export interface DialPlan {
    side: number;
    dial: Dial;
    /** The innermost first. */
    rings: readonly DialRing[];
    /** Drawn on the 360° dial only. */
    cuspsDeg?: readonly number[];
    /** Turns the 360° dial until the first cusp is on the left. */
    turned?: boolean;
}

export interface PlacedGlyph extends Xy {
    point: DialPoint;
    color?: string;
    trueDeg: number;
    shownDeg: number;
    radius: number;
    /** The circle on which its true position is ticked. */
    rimRadius: number;
}

export interface DialModel extends DialPlan {
    turnDeg: number;
    /** The inner edge of the graduated ring. */
    scaleRadius: number;
    /** The inner edge of the glyphs' lanes. */
    fieldRadius: number;
    /** The circle that chords end on: inside the houses, if there are any. */
    hubRadius: number;
    /** The diameter of the circle that each glyph fits in. */
    glyphSize: number;
    glyphs: PlacedGlyph[];
}

/** A lone ring takes a second lane before its first is full, or glyphs would stray far from their ticks. */
const COMFORTABLE_SHARE = 0.8;
const FULL_SHARE = 0.98;
const SMALLEST_FIELD_SHARE = 0.24;

/** The angle at which a longitude is drawn. */
export function angleOn({ dial, turnDeg }: Pick<DialModel, 'dial' | 'turnDeg'>, lonDeg: number): number {
    return wrapDeg(drawnAngleDeg(lonDeg, dial) + turnDeg);
}

interface Lanes {
    rimRadius: number;
    /** Glyphs take the lanes in turn. */
    radii: number[];
    gapsDeg: number[];
}

function fitLanes(count: number, rimRadius: number, glyphSize: number, share: number): Lanes | undefined {
    const outer = rimRadius - glyphSize * (dialSize.leaderShare + 0.5);
    const pitchDeg = (radius: number): number => (2 * Math.asin(glyphSize / 2 / radius)) / RAD_PER_DEG;
    if (count * pitchDeg(outer) <= 360 * share)
        return { rimRadius, radii: [outer], gapsDeg: Array(count).fill(pitchDeg(outer)) };
    const inner = outer - glyphSize;
    // With an odd count, the last glyph and the first share the outer lane.
    const gapsDeg = Array.from({ length: count }, (_, at) => pitchDeg(inner) / (at === count - 1 && count % 2 ? 1 : 2));
    return Math.ceil(count / 2) * pitchDeg(inner) <= 360 * FULL_SHARE
        ? { rimRadius, radii: [outer, inner], gapsDeg }
        : undefined;
}

/** Lanes for every ring, at the largest glyph size that leaves the middle of the dial open. */
function fitRings(
    rings: readonly DialRing[],
    scaleRadius: number,
    glyphSize: number,
): { lanes: Lanes[]; fieldRadius: number; glyphSize: number } {
    const lanes: Lanes[] = [];
    let fieldRadius = scaleRadius;
    for (const { points } of [...rings].reverse()) {
        const fitted = fitLanes(
            points.length,
            fieldRadius,
            glyphSize,
            rings.length > 1 ? FULL_SHARE : COMFORTABLE_SHARE,
        );
        fieldRadius = fitted ? Math.min(...fitted.radii) - glyphSize * (0.5 + dialSize.marginShare) : 0;
        if (!fitted || fieldRadius < scaleRadius * SMALLEST_FIELD_SHARE)
            return fitRings(rings, scaleRadius, glyphSize * 0.97);
        lanes.unshift(fitted);
    }
    return { lanes, fieldRadius, glyphSize };
}

export function layOutDial(plan: DialPlan): DialModel {
    const { side, dial, rings } = plan;
    const cuspsDeg = dial === 360 ? plan.cuspsDeg : undefined;
    const turnDeg = cuspsDeg && plan.turned ? 90 - cuspsDeg[0] : 0;
    const scaleRadius = side / 2 - dialSize.scale;
    const { lanes, fieldRadius, glyphSize } = fitRings(
        rings,
        scaleRadius,
        side < dialSize.narrow ? dialSize.narrowGlyph : dialSize.glyph,
    );
    const glyphs = rings.flatMap(({ points, color }, ring) => {
        const { rimRadius, radii, gapsDeg } = lanes[ring];
        const ordered = points
            .map((point) => ({ point, trueDeg: angleOn({ dial, turnDeg }, point.lonDeg) }))
            .sort((a, b) => a.trueDeg - b.trueDeg);
        return spreadAngles(
            ordered.map(({ trueDeg }) => trueDeg),
            gapsDeg,
        ).map((shownDeg, at) => {
            const radius = radii[at % radii.length];
            return { ...ordered[at], ...xyAt(radius, shownDeg), color, shownDeg, radius, rimRadius };
        });
    });
    const hubRadius = fieldRadius - (cuspsDeg ? dialSize.houses : 0);
    return { ...plan, cuspsDeg, turnDeg, scaleRadius, fieldRadius, hubRadius, glyphSize, glyphs };
}

/** The glyph nearest a tap, if it is within a thumb's reach. */
export function glyphNear({ glyphs }: DialModel, tap: Xy): PlacedGlyph | undefined {
    const distance = ({ x, y }: Xy): number => Math.hypot(x - tap.x, y - tap.y);
    return glyphs.filter((glyph) => distance(glyph) <= size.touch / 2).sort((a, b) => distance(a) - distance(b))[0];
}
