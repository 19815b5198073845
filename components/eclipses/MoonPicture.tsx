/** The Moon at any phase, or an eclipse, on a round patch of night sky. It keeps the night's colours by day. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RAD_PER_DEG } from '@/astronomy/angles';
import type { EclipseKind } from '@/astronomy/eclipses';
import type { MoonEvent } from '@/hamburg/moon-events';
import { NIGHT, opacity, size } from '@/theme';

/** In a box from −50 to 50. */
const SKY_RADIUS = 50;
const RADIUS = 32;
const CORONA_RADIUS = 42;
const COPPER = NIGHT.family.personal;

/** The radii of the bright ring, and of the Moon within it. */
const CENTRAL_RADII: Partial<Record<EclipseKind, [number, number]>> = {
    total: [34, RADIUS],
    hybrid: [33, 30],
    annular: [RADIUS, 26],
};

const arc = (halfWidth: number, clockwise: boolean, x: number, y: number): string =>
    `A${halfWidth.toFixed(2)} ${RADIUS} 0 0 ${Number(clockwise)} ${x} ${y.toFixed(2)}`;

/** Down the bright limb, and back up the terminator. */
function litPath(elongationDeg: number): string {
    const onTheRight = Math.sin(elongationDeg * RAD_PER_DEG) >= 0;
    const bulge = RADIUS * Math.cos(elongationDeg * RAD_PER_DEG);
    const gibbous = bulge < 0;
    return `M0 ${-RADIUS}${arc(RADIUS, onTheRight, 0, RADIUS)}${arc(Math.abs(bulge), onTheRight === gibbous, 0, -RADIUS)}`;
}

/** What a disc of the same size hides when its centre is on the limb. */
const BITE_HEIGHT = (RADIUS * Math.sqrt(3)) / 2;
const BITE = `M${RADIUS / 2} ${-BITE_HEIGHT}${[1, -1].map((side) => arc(RADIUS, true, RADIUS / 2, side * BITE_HEIGHT)).join('')}`;

function Sky({ side, children }: { side: number; children: ReactNode }): ReactNode {
    return (
        <Svg aria-hidden width={side} height={side} viewBox="-50 -50 100 100" style={styles.sky}>
            <Circle r={SKY_RADIUS} fill={NIGHT.glow} />
            {children}
        </Svg>
    );
}

/** `elongationDeg` is how far the Moon is ahead of the Sun; negate it for the southern sky. */
export function MoonPhase({ elongationDeg, side }: { elongationDeg: number; side: number }): ReactNode {
    return (
        <Sky side={side}>
            <Circle r={RADIUS} fill={NIGHT.page} stroke={NIGHT.edge} />
            <Path d={litPath(elongationDeg)} fill={NIGHT.text} />
        </Sky>
    );
}

export function MoonEventPicture({ event: { phase, eclipse } }: { event: MoonEvent }): ReactNode {
    if (!eclipse) return <MoonPhase elongationDeg={phase === 'new' ? 0 : 180} side={size.field} />;
    return (
        <Sky side={size.field}>{phase === 'new' ? <HiddenSun kind={eclipse} /> : <ShadedMoon kind={eclipse} />}</Sky>
    );
}

function HiddenSun({ kind }: { kind: EclipseKind }): ReactNode {
    const [ringRadius = RADIUS, moonRadius] = CENTRAL_RADII[kind] ?? [];
    return (
        <>
            <Circle r={CORONA_RADIUS} fill={NIGHT.goldSoft} />
            <Circle r={ringRadius} fill={NIGHT.gold} />
            {moonRadius ? <Circle r={moonRadius} fill={NIGHT.page} /> : <Path d={BITE} fill={NIGHT.page} />}
        </>
    );
}

function ShadedMoon({ kind }: { kind: EclipseKind }): ReactNode {
    if (kind === 'total') return <Circle r={RADIUS} fill={COPPER} />;
    return (
        <>
            <Circle r={RADIUS} fill={NIGHT.text} />
            {kind === 'partial' ? (
                <Path d={BITE} fill={COPPER} />
            ) : (
                <Path d={BITE} fill={NIGHT.edge} opacity={opacity.faint} />
            )}
        </>
    );
}

const styles = StyleSheet.create({ sky: { flexShrink: 0 } });
