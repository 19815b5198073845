/** What the editor holds, and the chart that it comes to. */
import { useState } from 'react';
import type { HouseSystem } from '@/astronomy/bodies';
import { jdFromUnixMs } from '@/astronomy/calendar';
import { useMomentFields, type PlacedMoment, type TypedMoment } from '@/components/form/use-moment-fields';
import { useServices } from '@/contexts/services';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { CHART_FIELDS, type Chart, type ChartKind } from '@/records/chart';
import { momentChart, placeOfChart } from '@/records/moment-chart';
import { problemsOf, type FieldProblemCode } from '@/records/rules';
import { useTypedPositions, type TypedPositions } from './use-typed-positions';

interface Choices {
    name: string;
    kind: ChartKind;
    houseSystem: HouseSystem;
}

interface ChartFormState extends Choices {
    change: (choices: Partial<Choices>) => void;
    nameProblem?: FieldProblemCode;
    moment: TypedMoment;
    positions: TypedPositions;
    /** Absent until every field is sound. */
    value: Chart | undefined;
    edited: boolean;
}

function atMoment(chart: Chart, { place: { name, lat, lon, timeZone }, ...clock }: PlacedMoment): Chart {
    return { ...chart, ...clock, placeName: name, lat, lon, timeZone };
}

export function useChartForm(given?: Chart): ChartFormState {
    const { now } = useServices();
    const here = useDefaultPlace();
    // A custom chart is asked for no date or place, and so keeps those of its making.
    const [base] = useState<Chart>(() => given ?? { ...momentChart('', jdFromUnixMs(now()), here), kind: 'natal' });
    const [choices, setChoices] = useState<Partial<Choices>>({});
    const moment = useMomentFields(given, given && placeOfChart(given));
    const positions = useTypedPositions(given?.customPositions);

    const { name, kind, houseSystem } = { ...base, ...choices };
    const custom = kind === 'custom';
    const chart = {
        ...base,
        name: name.trim(),
        kind,
        houseSystem,
        customPositions: custom ? positions.value : undefined,
    };
    const nameProblem = problemsOf(CHART_FIELDS.name, chart.name).at(0)?.code;
    const sound = !nameProblem && (custom ? positions.value : moment.value);
    const chosenAnew = name !== base.name || kind !== base.kind || houseSystem !== base.houseSystem;
    return {
        name,
        kind,
        houseSystem,
        change: (changed) => setChoices({ ...choices, ...changed }),
        nameProblem,
        moment,
        positions,
        value: sound ? (moment.value ? atMoment(chart, moment.value) : chart) : undefined,
        edited: chosenAnew || moment.edited || positions.edited,
    };
}
