import { act, renderHook } from '@testing-library/react-native';
import { useSelectionState } from '@/components/chart/use-selection-state';
import { usePointer } from '@/components/dial/pointer';
import { findMidpoints } from '@/hamburg/axes';
import { indexDial } from '@/hamburg/dial-index';
import { onRing } from '@/hamburg/points';

const POINTS = onRing({ sun: { lonDeg: 10 }, moon: { lonDeg: 30 }, mars: { lonDeg: 20.2 } });
const START = { points: POINTS, dial: 90, orbDeg: 1, edition: 'first' };

test.each([
    ['outlives a finer dial whose orb still holds it', { dial: 22.5, orbDeg: 0.25 }, true],
    ['goes with an orb that is too tight', { dial: 5.625, orbDeg: 0.0625 }, false],
    ['goes with one of its points', { points: POINTS.slice(1) }, false],
    ['goes when the chart is edited', { edition: 'second' }, false],
])('a selected midpoint %s', (_, change, kept) => {
    const { result, rerender } = renderHook(
        ({ points, edition, ...view }) => useSelectionState(indexDial(points, view), usePointer(0), edition),
        { initialProps: START },
    );
    const [midpoint] = findMidpoints(indexDial(POINTS, START));
    act(() => result.current.select(midpoint));
    expect(result.current.selected.kind).toBe('midpoint');
    rerender({ ...START, ...change });
    expect(result.current.selected).toBe(kept ? midpoint : undefined);
});
