/** The fields of a condition. Each kind keeps its own terms while the other is showing. */
import { useState } from 'react';
import { useSavedChart, type SavedChart } from '@/components/chart/use-saved-chart';
import { useTyped, type Typed } from '@/components/form/use-typed';
import { useSettings } from '@/contexts/settings';
import type { Condition } from '@/hamburg/condition';
import type { Dial } from '@/hamburg/dials';
import { SIGN_NAMES } from '@/components/editor/use-typed-positions';
import { readEclipticLongitude, type ZodiacProblem } from '@/records/read-zodiac';
import { useOrbField, type TypedOrb } from './OrbField';
import type { ChosenTerm, ConditionKind } from './search-query';

export interface TypedCondition {
    kind: ConditionKind;
    setKind: (kind: ConditionKind) => void;
    /** A picture's four. A degree has its point, then the natal point that stands for the typed degree, if one does. */
    terms: ChosenTerm[];
    changeTerm: (place: number, changes: Partial<ChosenTerm>) => void;
    degree: Typed<number, ZodiacProblem>;
    orb: TypedOrb;
    dial: Dial;
    setDial: (dial: Dial) => void;
    natal: SavedChart;
    setChartId: (id?: string) => void;
    /** Absent while a field is wrong, or the chart lacks a natal term. */
    value?: Condition;
}

function firstTerms(withChart: boolean): Record<ConditionKind, ChosenTerm[]> {
    return {
        degree: [
            { key: 'mars', natal: false },
            { key: 'sun', natal: withChart },
        ],
        picture: [
            { key: 'sun', natal: withChart },
            { key: 'moon', natal: withChart },
            { key: 'venus', natal: withChart },
            { key: 'jupiter', natal: false },
        ],
    };
}

export function useConditionFields(initialChartId?: string): TypedCondition {
    const [kind, setKind] = useState<ConditionKind>('degree');
    const [chartId, setChartId] = useState(initialChartId);
    const [chosen, setChosen] = useState(firstTerms(!!initialChartId));
    const [dial, setDial] = useState(useSettings().defaultDial);
    const degree = useTyped(
        0,
        (text) => readEclipticLongitude(text, SIGN_NAMES),
        (deg) => `${deg}°`,
    );
    const orb = useOrbField(dial);
    const natal = useSavedChart(
        chartId,
        chosen[kind].filter((term) => term.natal).map(({ key }) => key),
    );

    const terms = chosen[kind]
        .map((term) => ({ ...term, natal: term.natal && !!natal.chart }))
        .filter((term, place) => kind === 'picture' || place === 0 || term.natal);

    function conditionOf(orbDeg: number): Condition | undefined {
        if (terms.some((term) => term.natal && !natal.positions[term.key])) return undefined;
        const placed = terms.map((term) => ({
            key: term.key,
            heldDeg: term.natal ? natal.positions[term.key]?.lonDeg : undefined,
        }));
        if (kind === 'picture') return { terms: placed, dial, orbDeg };
        const targetDeg = placed[1]?.heldDeg ?? degree.value;
        return targetDeg === undefined ? undefined : { terms: [placed[0]], targetDeg, dial, orbDeg };
    }
    function changeTerm(place: number, changes: Partial<ChosenTerm>): void {
        setChosen({
            ...chosen,
            [kind]: chosen[kind].map((term, at) => (at === place ? { ...term, ...changes } : term)),
        });
    }
    const value = orb.value === undefined ? undefined : conditionOf(orb.value);
    return { kind, setKind, terms, changeTerm, degree, orb, dial, setDial, natal, setChartId, value };
}
