/** The choices over the list of dates: what moves, over which range, and onto what. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointToggles } from '@/components/chart/PointToggles';
import { Choice, Column, Icon, Inline, Sheet, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { PERSONAL_POINTS, type PointKey } from '@/hamburg/points';
import { dateText, pointName } from '@/i18n/format';
import { isCastFromMoment } from '@/records/chart';
import { radius, space } from '@/theme';
import { moverChoices, natalChoices, type HitQuery, type HitSubject } from './hit-query';
import { RangeDialog } from './RangeDialog';
import { TargetSheet, useNatalFormulas } from './TargetSheet';
import { useForecast } from './use-forecast-state';

export function HitFilters({ subject }: { subject: HitSubject }): ReactNode {
    const { t } = useTranslation();
    const { query, change } = useForecast();
    const formulas = useNatalFormulas(subject.natal);
    const [open, setOpen] = useState<'range' | 'movers' | 'target'>();
    const { ring, ranges, movers, targetKind, natalPoints } = query;
    const ask = (changes: Partial<HitQuery>): void => change({ query: { ...query, ...changes } });
    const close = (): void => setOpen(undefined);

    const pointsText = (chosen: readonly PointKey[], offered: PointKey[]): string => {
        const keys = offered.filter((key) => chosen.includes(key));
        if (chosen.join() === PERSONAL_POINTS.join()) return t('names.family.personal');
        return keys.length === 1 ? pointName(t, keys[0]) : t('forecast.hits.points', { count: keys.length });
    };
    const targetText =
        targetKind === 'formula'
            ? (formulas.find(({ value }) => value === query.formulaKey)?.label ?? t('forecast.hits.chooseFormula'))
            : pointsText(natalPoints, natalChoices(subject));
    return (
        <Column gap="xs">
            {isCastFromMoment(subject.chart) && (
                <Choice
                    label={t('forecast.hits.method')}
                    options={(['directed', 'transit'] as const).map((value) => ({
                        value,
                        label: t(`forecast.rings.${value}.name`),
                    }))}
                    value={ring}
                    onChange={(chosen) => ask({ ring: chosen })}
                    bare
                />
            )}
            <Inline gap="xs">
                <Filter
                    label={t('forecast.hits.movers')}
                    value={pointsText(movers[ring], moverChoices(subject, ring))}
                    onPress={() => setOpen('movers')}
                />
                <Filter
                    label={t(`forecast.hits.onto.${targetKind}`)}
                    value={targetText}
                    onPress={() => setOpen('target')}
                />
            </Inline>
            <Filter
                label={t('forecast.range.title')}
                value={[ranges[ring].from, ranges[ring].to].map((date) => dateText(t, date, 'shortMonth')).join(' – ')}
                onPress={() => setOpen('range')}
            />
            {open === 'range' && (
                <RangeDialog
                    chart={subject.chart}
                    onChoose={(range) => ask({ ranges: { ...ranges, [ring]: range } })}
                    onClose={close}
                />
            )}
            {open === 'movers' && (
                <Sheet title={t('forecast.hits.movers')} onClose={close}>
                    <PointToggles
                        offered={moverChoices(subject, ring)}
                        chosen={movers[ring]}
                        onChange={(chosen) => ask({ movers: { ...movers, [ring]: chosen } })}
                    />
                </Sheet>
            )}
            {open === 'target' && <TargetSheet subject={subject} query={query} onChange={ask} onClose={close} />}
        </Column>
    );
}

function Filter({ label, value, onPress }: { label: string; value: string; onPress: () => void }): ReactNode {
    const styles = useStyles();
    return (
        <Touch label={`${label}, ${value}`} onPress={onPress} style={styles.filter}>
            <Column gap="none" style={styles.words}>
                <Text variant="caption" tone="quiet">
                    {label}
                </Text>
                <Text variant="label">{value}</Text>
            </Column>
            <Icon name="chevron-down" />
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    filter: {
        flexGrow: 1,
        flexShrink: 1,
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: space.md,
        paddingRight: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.field,
        backgroundColor: palette.raised,
    },
    words: { flexShrink: 1 },
}));
