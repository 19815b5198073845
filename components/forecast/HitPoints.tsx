/** Names the points that move and what they are to reach, and opens the sheet that chooses them. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointToggles } from '@/components/chart/PointToggles';
import { spellOut } from '@/components/form/typed-formula';
import { Choice, Column, Icon, Sheet, Text, Touch, Track, type Option } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { useStored } from '@/contexts/stores';
import { formulaFromKey } from '@/hamburg/formula';
import { PERSONAL_POINTS, type PointKey, type Positions } from '@/hamburg/points';
import { pointName } from '@/i18n/format';
import { radius, space } from '@/theme';
import { moverChoices, natalChoices, TARGET_KINDS, type HitQuery, type HitSubject } from './hit-query';

const SIDES = ['targets', 'movers'] as const;

interface HitPointsProps {
    subject: HitSubject;
    query: HitQuery;
    onChange: (changes: Partial<HitQuery>) => void;
}

/** The saved formulas that stand still in a chart, by their keys. */
function useNatalFormulas(natal: Positions): Option<string>[] {
    const { t } = useTranslation();
    return useStored(({ formulas }) => formulas.all()).flatMap(({ name, formula: value }) => {
        const formula = formulaFromKey(value);
        if (!formula?.terms.every(({ key, ring }) => natal[key] && !ring)) return [];
        return { value, label: name ?? spellOut(t, { formula }) };
    });
}

export function HitPoints(props: HitPointsProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { subject, query } = props;
    const formulas = useNatalFormulas(subject.natal);
    const [choosing, setChoosing] = useState(false);

    const pointsText = (chosen: readonly PointKey[], offered: PointKey[]): string => {
        const among = (keys: readonly PointKey[]): PointKey[] => offered.filter((key) => keys.includes(key));
        const keys = among(chosen);
        if (keys.length === 1) return pointName(t, keys[0]);
        return keys.length > 1 && keys.join() === among(PERSONAL_POINTS).join()
            ? t('names.family.personal')
            : t('forecast.hits.points', { count: keys.length });
    };
    const movers = pointsText(query.movers[query.ring], moverChoices(subject, query.ring));
    const targets =
        query.targetKind === 'formula'
            ? (formulas.find(({ value }) => value === query.formulaKey)?.label ?? t('forecast.hits.chooseFormula'))
            : pointsText(query.natalPoints, natalChoices(subject));
    const targetLabel = t(`forecast.hits.onto.${query.targetKind}`);
    const part = (label: string, value: string): ReactNode => (
        <>
            <Text variant="caption" tone="quiet">
                {label}
            </Text>
            <Text variant="label">{value}</Text>
        </>
    );
    return (
        <>
            <Touch
                label={[t('forecast.hits.moving'), movers, targetLabel, targets].join(', ')}
                onPress={() => setChoosing(true)}
                style={styles.button}
            >
                <Column gap="none" style={styles.movers}>
                    {part(t('forecast.hits.moving'), movers)}
                </Column>
                <Icon name="arrow-right" />
                <Column gap="none" fill>
                    {part(targetLabel, targets)}
                </Column>
                <Icon name="chevron-down" />
            </Touch>
            {choosing && <PointsSheet {...props} formulas={formulas} onClose={() => setChoosing(false)} />}
        </>
    );
}

function PointsSheet({
    subject,
    query,
    onChange,
    formulas,
    onClose,
}: HitPointsProps & { formulas: Option<string>[]; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const [side, setSide] = useState<(typeof SIDES)[number]>('targets');
    const { ring, movers, targetKind, formulaKey } = query;
    return (
        <Sheet title={t('forecast.hits.choose')} onClose={onClose}>
            <Track
                label={t('forecast.hits.choose')}
                options={SIDES.map((value) => ({ value, label: t(`forecast.hits.${value}`) }))}
                value={side}
                onChange={setSide}
            />
            {side === 'targets' && (
                <Choice
                    label={t('forecast.hits.targets')}
                    options={TARGET_KINDS.map((value) => ({ value, label: t(`forecast.hits.kind.${value}`) }))}
                    value={targetKind}
                    onChange={(kind) => onChange({ targetKind: kind, formulaKey: formulaKey ?? formulas[0]?.value })}
                    bare
                />
            )}
            {side === 'movers' ? (
                <PointToggles
                    offered={moverChoices(subject, ring)}
                    chosen={movers[ring]}
                    onChange={(chosen) => onChange({ movers: { ...movers, [ring]: chosen } })}
                />
            ) : targetKind !== 'formula' ? (
                <PointToggles
                    offered={natalChoices(subject)}
                    chosen={query.natalPoints}
                    onChange={(natalPoints) => onChange({ natalPoints })}
                />
            ) : formulas.length > 0 ? (
                <Choice
                    label={t('forecast.hits.formulas')}
                    options={formulas}
                    value={formulaKey}
                    onChange={(key) => onChange({ formulaKey: key })}
                />
            ) : (
                <Text tone="reading">{t('forecast.hits.noFormula')}</Text>
            )}
        </Sheet>
    );
}

const useStyles = themedStyles((palette) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        marginVertical: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.row,
        backgroundColor: palette.raised,
    },
    movers: { maxWidth: '40%' },
}));
