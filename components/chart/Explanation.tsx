import type { ReactNode } from 'react';
import { Meaning } from '@/components/dictionary/Meaning';
import { PatternMeaning } from '@/components/dictionary/PatternMeaning';
import { combinationHeadword, placementHeadword } from '@/content/headwords';
import { signOf } from '@/hamburg/degrees';
import { houseOf } from '@/hamburg/houses';
import type { Pattern } from '@/hamburg/pattern';
import { useWorkspace } from './workspace-context';

/** What a pattern means in the open chart, where a point also has a sign and a house. */
export function Explanation({ pattern }: { pattern: Pattern }): ReactNode {
    const { cuspsDeg } = useWorkspace().horoscope;
    if (pattern.kind !== 'point') return <PatternMeaning pattern={pattern} />;
    const [{ key, lonDeg }] = pattern.points;
    const places = [signOf(lonDeg), ...(cuspsDeg ? [houseOf(lonDeg, cuspsDeg)] : [])];
    return <Meaning of={[combinationHeadword([key]), ...places.map((place) => placementHeadword(key, place))]} named />;
}
