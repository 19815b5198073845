/** What to look for: a point at a degree, or a picture. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartPicker } from '@/components/charts/ChartPicker';
import { FieldRow } from '@/components/form/FieldRow';
import { PointPicker } from '@/components/form/PointPicker';
import { TypedField } from '@/components/form/TypedField';
import { Card, Chip, Choice, Column, Inline, Text } from '@/components/ui';
import { DIALS } from '@/hamburg/dials';
import { DIAL_NAMES } from '@/i18n/format';
import { hasOwnPoints } from '@/records/chart';
import { OrbField } from './OrbField';
import { dialDegreeText } from './search-query';
import type { TypedCondition } from './use-condition-fields';

const DIAL_OPTIONS = DIALS.map((value) => ({ value, label: DIAL_NAMES[value] }));

interface Props {
    condition: TypedCondition;
}

export function ConditionFields({ condition }: Props): ReactNode {
    const { t } = useTranslation();
    const { kind, dial, setDial, orb, natal, setChartId } = condition;
    return (
        <Card>
            {kind === 'degree' ? (
                <FieldRow>
                    <PointPicker
                        label={t('advancedSearch.point')}
                        value={condition.terms[0].key}
                        onChange={(key) => condition.changeTerm(0, { key })}
                    />
                    <TermField condition={condition} place={1} label={t('advancedSearch.degree.label')} />
                </FieldRow>
            ) : (
                <>
                    <FieldRow>
                        <TermField condition={condition} place={0} label="A" />
                        <TermField condition={condition} place={1} label="+ B" />
                    </FieldRow>
                    <FieldRow>
                        <TermField condition={condition} place={2} label="− C" />
                        <TermField condition={condition} place={3} label="= D" />
                    </FieldRow>
                </>
            )}
            <Choice label={t('advancedSearch.dial')} options={DIAL_OPTIONS} value={dial} onChange={setDial} />
            <OrbField field={orb} dial={dial} />
            <ChartPicker
                label={t('advancedSearch.chart')}
                offered={hasOwnPoints}
                chosenId={natal.chart?.id}
                onChange={setChartId}
                optional
            />
        </Card>
    );
}

/** A term that can be held at its natal place. The target of a lone point is typed until it is. */
function TermField({ condition, place, label }: Props & { place: number; label: string }): ReactNode {
    const { t } = useTranslation();
    const { natal, changeTerm, dial } = condition;
    const term = condition.terms.at(place);
    const held = term?.natal ?? false;
    const position = term && natal.positions[term.key];
    return (
        <Column gap="none">
            {term ? (
                <PointPicker label={label} value={term.key} onChange={(key) => changeTerm(place, { key })} />
            ) : (
                <DegreeField condition={condition} />
            )}
            {natal.chart && (
                <Inline role="group" aria-label={label} wrap>
                    <Chip
                        label={t('advancedSearch.natal')}
                        chosen={held}
                        onPress={() => changeTerm(place, { natal: !held })}
                    />
                    {held && position && (
                        <Text variant="caption" tone="quiet">
                            {dialDegreeText(position.lonDeg, dial)}
                        </Text>
                    )}
                </Inline>
            )}
            {held && !position && !natal.pending && (
                <Text role="alert" variant="small" tone="error">
                    {t('advancedSearch.notInChart')}
                </Text>
            )}
        </Column>
    );
}

function DegreeField({ condition: { degree, dial } }: Props): ReactNode {
    const { t } = useTranslation();
    const { value, shownProblem } = degree;
    return (
        <TypedField
            field={degree}
            label={t('advancedSearch.degree.label')}
            hint={
                value === undefined
                    ? undefined
                    : t('advancedSearch.degree.hint', { degree: dialDegreeText(value, dial) })
            }
            error={shownProblem && t(`editor.positions.${shownProblem === 'empty' ? 'unreadable' : shownProblem}`)}
            selectTextOnFocus
        />
    );
}
