/** A table of positions by day, week or month. Its settings fold away, to leave the screen to the table. */
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BODIES } from '@/astronomy/bodies';
import { momentHref } from '@/components/chart/chart-links';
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
import { useSky } from '@/hooks/use-sky';
import { dateText, DIAL_NAMES } from '@/i18n/format';
import { momentChart } from '@/records/moment-chart';
import { jdUtAt } from '@/records/zones';
import { space } from '@/theme';
import { spanOfRows, STEPS, type Columns, type Scale } from './ephemeris-model';
import { ephemerisText } from './ephemeris-text';
import { EphemerisTable } from './EphemerisTable';
import { RowFields, rowsSummary, useRowFields } from './RowFields';

export function EphemerisScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { defaultDial } = useSettings();
    const copy = useCopy();
    const rows = useRowFields();
    const [points, setPoints] = useState<readonly PointKey[]>(BODIES);
    const [scale, setScale] = useState<Scale>('signs');
    const [unfolded, setUnfolded] = useState(false);
    const [choosing, setChoosing] = useState(false);
    const { clocks, place, fitting } = rows;
    const { sky, smallBodies } = useSky(place, points, spanOfRows(clocks, place));
    const columns: Columns = { points, scale, place, options: sky.options, orbits: smallBodies.orbits };
    const filled = clocks.length > 0 && points.length > 0;

    function open(clock: string): void {
        const chart = momentChart(t('today.chartName', { date: dateText(t, clock) }), jdUtAt(place, clock), place);
        router.navigate(momentHref(chart, { dial: scale === 'signs' ? defaultDial : scale, pointerDeg: 0, points }));
    }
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
            {!unfolded && filled && (
                <EphemerisTable key={points.join()} clocks={clocks} columns={columns} onOpen={open} />
            )}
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
