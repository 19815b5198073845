/** Computes a chart of any kind under the user's settings and the chart's own view. */
import { useMemo } from 'react';
import { useSettings } from '@/contexts/settings';
import { useStored } from '@/contexts/stores';
import { castComposite } from '@/hamburg/composite';
import type { Horoscope } from '@/hamburg/horoscope';
import { useSmallBodies, type SmallBodies } from '@/hooks/use-small-bodies';
import { useToday } from '@/hooks/use-today';
import { castRecord } from '@/records/cast-record';
import { jdUtOf, type Chart } from '@/records/chart';
import type { ChartView } from './workspace-context';

export interface Member {
    chart: Chart;
    horoscope: Horoscope;
}

/** For a group it is the composite of its members. Any other chart is its own only member. */
export interface ChartHoroscope extends Horoscope {
    members: Member[];
    smallBodies: SmallBodies;
}

export function useHoroscope(chart: Chart, view: ChartView): ChartHoroscope {
    const { trueNode, brummund, defaultPlace } = useSettings();
    const today = useToday();
    const { asOfDate = today, localPlace = defaultPlace, enabledPoints } = view;

    const stored = useStored(({ charts }) => (chart.memberIds.length > 0 ? charts.all() : undefined));
    const charts = useMemo(
        () => (stored ? chart.memberIds.flatMap((id) => stored.find((member) => member.id === id) ?? []) : [chart]),
        [chart, stored],
    );
    const momentsJdUt = charts.map(jdUtOf);
    const orbiting = charts.some(({ kind }) => kind !== 'custom') ? enabledPoints : [];
    const smallBodies = useSmallBodies(orbiting, Math.min(...momentsJdUt), Math.max(...momentsJdUt));

    return useMemo(() => {
        const casting = {
            houseSystem: chart.houseSystem,
            trueNode,
            brummund,
            localPlace,
            asOfDate,
            orbits: smallBodies.orbits,
        };
        const members = charts.map((member) => ({ chart: member, horoscope: castRecord(member, casting) }));
        const horoscopes = members.map(({ horoscope }) => horoscope);
        return { ...(members.length > 1 ? castComposite(horoscopes) : horoscopes[0]), members, smallBodies };
    }, [charts, chart.houseSystem, trueNode, brummund, localPlace, asOfDate, smallBodies]);
}
