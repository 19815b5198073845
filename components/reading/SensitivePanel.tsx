/** Any formula on the open chart, and the formulas that the user keeps for every chart. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { FormulaField } from '@/components/form/FormulaField';
import { readTypedFormula, spellOut } from '@/components/form/typed-formula';
import { Button, Card, EmptyState, Heading, List } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { formulaKey, type Formula } from '@/hamburg/formula';
import { POINTS } from '@/hamburg/points';
import type { TypedFormula } from '@/records/read-formula';
import { FormulaNameDialog } from './FormulaNameDialog';
import { SavedFormulaRow } from './SavedFormulaRow';
import { placeFormula, type PlacedFormula } from './sensitive-model';
import { SensitiveReading } from './SensitiveReading';

export function SensitivePanel(): ReactNode {
    const { t } = useTranslation();
    const saved = useStored(({ formulas }) => formulas.all());
    return (
        <List
            data={saved}
            renderItem={({ item }) => <SavedFormulaRow saved={item} />}
            header={
                <>
                    <FormulaLookup />
                    {saved.length > 0 && <Heading>{t('reading.sensitive.saved')}</Heading>}
                </>
            }
            ListEmptyComponent={
                <EmptyState
                    icon="bookmark"
                    title={t('reading.sensitive.none.title')}
                    text={t('reading.sensitive.none.text')}
                />
            }
        />
    );
}

function FormulaLookup(): ReactNode {
    const { t } = useTranslation();
    const { index, points, rings, horoscope } = useWorkspace();
    const { select } = useSelection();
    const [text, setText] = useState('');

    const lookUp = (typed: string): Partial<TypedFormula> & { placed?: PlacedFormula } => {
        const reading = readTypedFormula(typed, rings);
        if (!reading.ok) return {};
        return { ...reading.value, placed: placeFormula(reading.value.formula, index, points, horoscope.positions) };
    };
    const type = (typed: string): void => {
        setText(typed);
        select(lookUp(typed).placed?.pattern);
    };
    const { formula, equals, placed } = lookUp(text);
    return (
        <>
            <FormulaField
                label={t('reading.sensitive.formula')}
                value={text}
                onChangeText={type}
                offered={POINTS.filter((key) => points.some((point) => point.key === key))}
                rings={rings}
                error={formula && !placed ? t('reading.sensitive.absent') : equals && t('reading.sensitive.noEquals')}
            />
            {formula && placed && (
                <Card>
                    <SensitiveReading formula={formula} placed={placed} />
                    <SaveFormula formula={formula} />
                </Card>
            )}
        </>
    );
}

function SaveFormula({ formula }: { formula: Formula }): ReactNode {
    const { t } = useTranslation();
    const { rings } = useWorkspace();
    const [naming, setNaming] = useState(false);
    const key = formulaKey(formula);
    const kept = useStored(({ formulas }) => formulas.all()).some((saved) => saved.formula === key);
    return (
        <>
            <Button
                kind="second"
                icon={kept ? 'check' : 'bookmark'}
                label={t(kept ? 'reading.sensitive.kept' : 'reading.sensitive.save')}
                onPress={() => setNaming(true)}
                disabled={kept}
            />
            {naming && (
                <FormulaNameDialog
                    draft={{ formula: key }}
                    title={spellOut(t, { formula }, rings)}
                    onClose={() => setNaming(false)}
                />
            )}
        </>
    );
}
