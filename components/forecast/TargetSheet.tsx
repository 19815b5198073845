/** Chooses what the moving points are to reach. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointToggles } from '@/components/chart/PointToggles';
import { spellOut } from '@/components/form/typed-formula';
import { Choice, Sheet, Text, type Option } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { formulaFromKey } from '@/hamburg/formula';
import type { Positions } from '@/hamburg/points';
import { natalChoices, TARGET_KINDS, type HitQuery, type HitSubject } from './hit-query';

/** The saved formulas that stand still in a chart, by their keys. */
export function useNatalFormulas(natal: Positions): Option<string>[] {
    const { t } = useTranslation();
    return useStored(({ formulas }) => formulas.all()).flatMap(({ name, formula: value }) => {
        const formula = formulaFromKey(value);
        if (!formula?.terms.every(({ key, ring }) => natal[key] && !ring)) return [];
        return { value, label: name ?? spellOut(t, { formula }) };
    });
}

interface TargetSheetProps {
    subject: HitSubject;
    query: HitQuery;
    onChange: (changes: Partial<HitQuery>) => void;
    onClose: () => void;
}

export function TargetSheet({ subject, query, onChange, onClose }: TargetSheetProps): ReactNode {
    const { t } = useTranslation();
    const formulas = useNatalFormulas(subject.natal);
    return (
        <Sheet title={t('forecast.hits.target')} onClose={onClose}>
            <Choice
                label={t('forecast.hits.target')}
                options={TARGET_KINDS.map((value) => ({ value, label: t(`forecast.hits.kind.${value}`) }))}
                value={query.targetKind}
                onChange={(targetKind) => onChange({ targetKind, formulaKey: query.formulaKey ?? formulas[0]?.value })}
                bare
            />
            {query.targetKind !== 'formula' ? (
                <PointToggles
                    offered={natalChoices(subject)}
                    chosen={query.natalPoints}
                    onChange={(natalPoints) => onChange({ natalPoints })}
                />
            ) : formulas.length > 0 ? (
                <Choice
                    label={t('forecast.hits.formulas')}
                    options={formulas}
                    value={query.formulaKey}
                    onChange={(formulaKey) => onChange({ formulaKey })}
                />
            ) : (
                <Text tone="reading">{t('forecast.hits.noFormula')}</Text>
            )}
        </Sheet>
    );
}
