import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatternText } from '@/components/chart/use-pattern-text';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { spellOut } from '@/components/form/typed-formula';
import { Button, Dialog, Divider, Inline, ResultRow } from '@/components/ui';
import { useStores } from '@/contexts/stores';
import { formatWithin } from '@/hamburg/degrees';
import { formulaFromKey } from '@/hamburg/formula';
import { useWrite } from '@/hooks/use-write';
import type { SavedFormula } from '@/records/saved-formula';
import { FormulaNameDialog } from './FormulaNameDialog';
import { placeFormula } from './sensitive-model';
import { SensitiveReading, useOccupancy } from './SensitiveReading';

/** A saved formula on the open chart: whether it is occupied and, unfolded, its whole reading. */
export function SavedFormulaRow({ saved }: { saved: SavedFormula }): ReactNode {
    const { t } = useTranslation();
    const { index, points, rings, horoscope } = useWorkspace();
    const { select } = useSelection();
    const { detailOf } = usePatternText();
    const { formulas } = useStores();
    const write = useWrite();
    const occupancyOf = useOccupancy();
    const [unfolded, setUnfolded] = useState(false);
    const [asking, setAsking] = useState<'name' | 'delete'>();
    const formula = formulaFromKey(saved.formula);
    const placed = formula && placeFormula(formula, index, points, horoscope.positions);
    const written = formula ? spellOut(t, { formula }, rings) : saved.formula;
    const state = placed ? detailOf(placed.pattern, occupancyOf(placed)) : t('reading.sensitive.absent');

    const toggle = (): void => {
        setUnfolded(!unfolded);
        select(unfolded ? undefined : placed?.pattern);
    };
    const remove = (): void => {
        setAsking(undefined);
        void write(formulas.remove(saved.id));
    };
    return (
        <ResultRow
            glyphs={formula?.terms.map(({ key }) => key)}
            title={saved.name ?? written}
            detail={saved.name ? `${written}\n${state}` : state}
            figure={placed && formatWithin(placed.pattern.axisDeg, index.dial, 'minute')}
            unfolded={unfolded}
            onPress={toggle}
        >
            {formula && placed && <SensitiveReading formula={formula} placed={placed} />}
            <Divider />
            <Inline gap="xl" wrap>
                <Button
                    kind="third"
                    icon="edit-2"
                    label={t('reading.sensitive.rename')}
                    onPress={() => setAsking('name')}
                />
                <Button kind="third" icon="trash-2" label={t('common.delete')} onPress={() => setAsking('delete')} />
            </Inline>
            {asking === 'name' && (
                <FormulaNameDialog draft={saved} title={written} onClose={() => setAsking(undefined)} />
            )}
            {asking === 'delete' && (
                <Dialog
                    title={t('reading.sensitive.deleteTitle', { name: saved.name ?? written })}
                    text={t('reading.sensitive.deleteText')}
                    confirmLabel={t('common.delete')}
                    onConfirm={remove}
                    onCancel={() => setAsking(undefined)}
                    danger
                />
            )}
        </ResultRow>
    );
}
