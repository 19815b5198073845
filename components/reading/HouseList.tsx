/** The twelve houses of the chosen system, each with the points that stand in it. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Meaning } from '@/components/dictionary/Meaning';
import { Choice, Column, List, ResultRow } from '@/components/ui';
import { HOUSES, placementHeadword } from '@/content/headwords';
import { formatWithin, signOf } from '@/hamburg/degrees';
import { houseOf } from '@/hamburg/houses';
import { space } from '@/theme';
import { TurnToHouses } from './TurnToHouses';
import { useHouseSystem } from './use-house-system';

export function HouseList(): ReactNode {
    const { t } = useTranslation();
    const { pointer } = useWorkspace();
    const { offered, chosen, choose, system, cuspsDeg } = useHouseSystem();
    const [open, setOpen] = useState<number>();
    const toggle = (house: number): void => {
        setOpen(house === open ? undefined : house);
        pointer.turnTo(cuspsDeg[house - 1]);
    };
    return (
        <List
            data={HOUSES}
            keyExtractor={String}
            header={
                <Choice
                    label={t('reading.houses.system')}
                    options={offered}
                    value={chosen}
                    onChange={choose}
                    bare
                    scroll
                />
            }
            renderItem={({ item }) => (
                <HouseRow house={item} cuspsDeg={cuspsDeg} unfolded={item === open} onPress={() => toggle(item)} />
            )}
            ListFooterComponent={
                <Column style={styles.system}>
                    <Meaning of={[{ type: 'houseSystem', key: system }]} />
                </Column>
            }
        />
    );
}

interface HouseRowProps {
    house: number;
    cuspsDeg: readonly number[];
    unfolded: boolean;
    onPress: () => void;
}

function HouseRow({ house, cuspsDeg, ...row }: HouseRowProps): ReactNode {
    const { t } = useTranslation();
    const { nameOf } = usePatternText();
    const tenants = useWorkspace().points.filter(({ lonDeg }) => houseOf(lonDeg, cuspsDeg) === house);
    const cuspDeg = cuspsDeg[house - 1];
    return (
        <ResultRow
            {...row}
            glyphs={[signOf(cuspDeg)]}
            title={t('names.house', { house })}
            detail={tenants.map(nameOf).join(', ') || t('reading.houses.empty')}
            figure={formatWithin(cuspDeg, 30, 'minute')}
        >
            <Meaning
                of={[{ type: 'house', key: String(house) }, ...tenants.map(({ key }) => placementHeadword(key, house))]}
                named
            />
            <TurnToHouses />
        </ResultRow>
    );
}

const styles = StyleSheet.create({ system: { paddingTop: space.lg, paddingHorizontal: space.xs } });
