/** The natal ring and the moving ones, each with its name, letter and colour. */
import { useTranslation } from 'react-i18next';
import type { ChartView } from '@/components/chart/workspace-context';
import type { DialRing } from '@/components/dial/dial-model';
import { ringName } from '@/components/form/typed-formula';
import { usePalette } from '@/contexts/palette';
import { useSettings } from '@/contexts/settings';
import { castPositions } from '@/hamburg/cast';
import { MOVING_RINGS, movingPoints, type MovingRing } from '@/hamburg/moving-rings';
import { NATAL_RING, onRing, type DialPoint, type Positions } from '@/hamburg/points';
import { progressedPositions } from '@/hamburg/progressions';
import { smallBodyPositions } from '@/hamburg/small-bodies';
import { directedPositions, progressedJdUt } from '@/hamburg/solar-arc';
import { useSmallBodies } from '@/hooks/use-small-bodies';
import { jdUtOf, type Chart } from '@/records/chart';
import { RING_CODES, type NamedRing } from '@/records/read-formula';
import type { ForecastState } from './use-forecast-state';

/** Each ring's place in the palette's series. */
const HUES: Record<NamedRing, number> = { natal: 0, directed: 1, transit: 2, progressed: 3 };

export function useForecastRings(chart: Chart, natal: Positions, view: ChartView, forecast: ForecastState): DialRing[] {
    const { t } = useTranslation();
    const { series } = usePalette();
    const { trueNode } = useSettings();
    const { moment, shownRings, wholeArcDeg, arcFactor } = forecast;
    const birth = { ...chart, jdUt: jdUtOf(chart) };
    const jdUt = jdUtOf(moment);
    const skyJdUt = { transit: jdUt, progressed: progressedJdUt(birth.jdUt, jdUt) };
    const { orbits } = useSmallBodies(
        view.enabledPoints,
        Math.min(jdUt, skyJdUt.progressed),
        Math.max(jdUt, skyJdUt.progressed),
    );

    const positionsOf = (ring: MovingRing): Positions => {
        if (ring === 'directed') return directedPositions(natal, wholeArcDeg, arcFactor);
        const sky =
            ring === 'transit'
                ? castPositions({ ...moment, jdUt }, { trueNode })
                : progressedPositions(birth, jdUt, { trueNode });
        return { ...sky, ...smallBodyPositions(orbits, skyJdUt[ring]) };
    };
    const ringOf = (id: NamedRing, points: DialPoint[]): DialRing => ({
        id,
        points,
        label: ringName(t, id),
        mark: RING_CODES[id][0],
        color: series[HUES[id]],
    });
    return [
        ringOf(NATAL_RING, onRing(natal, NATAL_RING, view.enabledPoints)),
        ...MOVING_RINGS.filter((ring) => shownRings.includes(ring)).map((ring) =>
            ringOf(ring, movingPoints(positionsOf(ring), ring, view.enabledPoints)),
        ),
    ];
}
