/** A table of positions by day, week or month. Its settings fold away, to leave the screen to the table. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BODIES } from '@/astronomy/bodies';
import { OrbitNotices } from '@/components/chart/OrbitNotices';
import { PointToggles } from '@/components/chart/PointToggles';
import { FoldedRow } from '@/components/form/FoldedRow';
import { Button, Choice, EmptyState, IconButton, Notice, Screen, Sheet, Track } from '@/components/ui';
import { pageStyles } from '@/components/ui/page-styles';
import { useSettings } from '@/contexts/settings';
import { DIALS } from '@/hamburg/dials';
import type { PointKey } from '@/hamburg/points';
import { isAngle } from '@/hamburg/tracks';
import { useCopy } from '@/hooks/use-copy';
import { useSmallBodies } from '@/hooks/use-small-bodies';
import { useToday } from '@/hooks/use-today';
import { DIAL_NAMES } from '@/i18n/format';
import { jdUtAt } from '@/records/zones';
import { space } from '@/theme';
import { STEPS, type Columns, type Scale } from './ephemeris-model';
import { ephemerisText } from './ephemeris-text';
import { EphemerisTable } from './EphemerisTable';
import { RowFields, rowsSummary, useRowFields } from './RowFields';

export function EphemerisScreen(): ReactNode {
    const { t } = useTranslation();
    const { trueNode, brummund, defaultPlace } = useSettings();
    const copy = useCopy();
    const today = useToday();
    const rows = useRowFields(today);
    const [points, setPoints] = useState<readonly PointKey[]>(BODIES);
    const [scale, setScale] = useState<Scale>('signs');
    const [unfolded, setUnfolded] = useState(false);
    const [choosing, setChoosing] = useState(false);
    const { clocks, place, fitting } = rows;
    const noon = `${today}T12:00:00`;
    const smallBodies = useSmallBodies(points, jdUtAt(place, clocks[0] ?? noon), jdUtAt(place, clocks.at(-1) ?? noon));
    const options = { trueNode, brummund, localPlace: defaultPlace, asOfJdUt: jdUtAt(place, noon) };
    const columns: Columns = { points, scale, place, options, orbits: smallBodies.orbits };
    const filled = clocks.length > 0 && points.length > 0;

    const toggle = (): void => setUnfolded(!unfolded || !rows.check());
    const overrun = fitting !== undefined && (
        <Notice kind="error" text={`${t('common.outOfRange')}. ${t('ephemeris.overrun', { number: fitting })}`} />
    );
    return (
        <Screen
            title={t('ephemeris.title')}
            help={t('ephemeris.help', { returnObjects: true })}
            actions={
                <>
                    <IconButton icon="eye" label={t('dial.points.title')} onPress={() => setChoosing(true)} />
                    <IconButton
                        icon="copy"
                        label={t('ephemeris.copy')}
                        disabled={!filled || smallBodies.pending}
                        onPress={() => copy(ephemerisText(t, clocks, columns))}
                    />
                </>
            }
            scroll={false}
            plain
        >
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={!unfolded && styles.folded}
                contentContainerStyle={[pageStyles.data, styles.controls]}
            >
                <FoldedRow
                    icon="calendar"
                    {...rowsSummary(t, rows, points.some(isAngle))}
                    unfolded={unfolded}
                    onToggle={toggle}
                >
                    <RowFields rows={rows} />
                </FoldedRow>
                <Track
                    label={t('ephemeris.step.label')}
                    options={STEPS.map((value) => ({ value, label: t(`ephemeris.step.${value}`) }))}
                    value={rows.step}
                    onChange={rows.setStep}
                />
                <Choice<Scale>
                    label={t('ephemeris.scale')}
                    options={[
                        { value: 'signs', label: t('ephemeris.signs') },
                        ...DIALS.map((value) => ({ value, label: DIAL_NAMES[value] })),
                    ]}
                    value={scale}
                    onChange={setScale}
                    bare
                    scroll
                />
                {overrun}
                <OrbitNotices smallBodies={smallBodies} />
                {unfolded && <Button label={t('ephemeris.show')} onPress={toggle} />}
            </ScrollView>
            {!unfolded && filled && <EphemerisTable key={points.join()} clocks={clocks} columns={columns} />}
            {!unfolded && points.length === 0 && (
                <EmptyState icon="eye" title={t('ephemeris.noPoints.title')} text={t('ephemeris.noPoints.text')}>
                    <Button label={t('ephemeris.noPoints.choose')} onPress={() => setChoosing(true)} />
                </EmptyState>
            )}
            {choosing && (
                <Sheet title={t('dial.points.title')} onClose={() => setChoosing(false)}>
                    <PointToggles chosen={points} onChange={setPoints} />
                </Sheet>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    folded: { flexGrow: 0, maxHeight: '50%' },
    controls: { gap: space.sm, paddingTop: 0, paddingBottom: space.sm },
});
