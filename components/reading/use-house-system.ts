import { useTranslation } from 'react-i18next';
import type { HouseSystem } from '@/astronomy/bodies';
import { useWorkspace } from '@/components/chart/workspace-context';
import type { Option } from '@/components/ui';
import { HAMBURG_SYSTEMS, type HamburgSystem, type HouseCell } from '@/hamburg/houses';

type Column = HouseCell['column'];

interface HouseSystemChoice {
    /** The chart's own system, then the school's, as in the house table. None for a chart without houses. */
    offered: Option<Column>[];
    chosen: Column;
    /** What the chosen column stands for. */
    system: HouseSystem | HamburgSystem;
    cuspsDeg: readonly number[];
    choose: (column: Column) => void;
}

/** The houses being read, which are also those that the 360° dial is turned to. */
export function useHouseSystem(): HouseSystemChoice {
    const { t } = useTranslation();
    const { chart, horoscope, view, changeView } = useWorkspace();
    const own = horoscope.fellBackToEqual ? 'equal' : chart.houseSystem;
    const cuspsOf = { own: horoscope.cuspsDeg, ...horoscope.hamburgCuspsDeg };
    const columns = (['own', ...HAMBURG_SYSTEMS] as const).filter((column) => cuspsOf[column]);
    const chosen = columns.find((column) => column === view.houseView) ?? columns[0] ?? 'own';
    // The school has Meridian houses too, and two columns cannot share a name.
    const ownName = own === 'meridian' ? t('reading.houses.own') : t(`names.houseSystem.${own}`);
    return {
        offered: columns.map((value) => ({
            value,
            label: value === 'own' ? ownName : t(`names.houseSystem.${value}`),
        })),
        chosen,
        system: chosen === 'own' ? own : chosen,
        cuspsDeg: cuspsOf[chosen] ?? [],
        choose: (column) => changeView({ houseView: column === 'own' ? undefined : column }),
    };
}
