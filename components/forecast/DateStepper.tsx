/** The date on the dial: stepped by a chosen unit, or typed. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelection } from '@/components/chart/workspace-context';
import { Choice, Column, IconButton, Inline, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { useToast } from '@/contexts/toast';
import { dateText, timeText } from '@/i18n/format';
import type { Chart } from '@/records/chart';
import { placeOfChart } from '@/records/moment-chart';
import { writePlace } from '@/records/write-place';
import { radius } from '@/theme';
import { STEP_UNITS, steppedMoment, type StepUnit } from './date-steps';
import { MomentDialog } from './MomentDialog';
import { useForecast } from './use-forecast-state';

/** Steps in a row count from one origin, so that 31 January comes back as 31 March. */
interface Run {
    origin: Chart;
    unit: StepUnit;
    count: number;
    reached: Chart;
}

export function DateStepper({ beside }: { beside: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const toast = useToast();
    const { moment, change } = useForecast();
    const { select } = useSelection();
    const [unit, setUnit] = useState<StepUnit>('day');
    const [run, setRun] = useState<Run>();
    const [typing, setTyping] = useState(false);
    const date = dateText(t, moment.datetimeLocal, 'shortMonth');
    const time = moment.timeUnknown ? t('names.timeUnknown') : timeText(moment.datetimeLocal);
    const detail = `${time} · ${writePlace(placeOfChart(moment))}`;

    const show = (next: Chart): void => {
        select();
        change({ moment: next });
    };
    const step = (direction: 1 | -1): void => {
        const { origin, count } = run?.reached === moment && run.unit === unit ? run : { origin: moment, count: 0 };
        const reached = steppedMoment(origin, unit, count + direction);
        if (!reached) return toast(t('common.outOfRange'), 'error');
        setRun({ origin, unit, count: count + direction, reached });
        show(reached);
    };
    return (
        <Column gap="xs">
            <Inline gap="xs">
                <Inline gap="none" fill style={styles.stepper}>
                    <IconButton icon="chevron-left" label={t(`forecast.step.back.${unit}`)} onPress={() => step(-1)} />
                    <Touch
                        label={t('forecast.moment.button', { date, detail })}
                        onPress={() => setTyping(true)}
                        style={styles.date}
                    >
                        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                            {date}
                        </Text>
                        <Text variant="caption" tone="reading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                            {detail}
                        </Text>
                    </Touch>
                    <IconButton icon="chevron-right" label={t(`forecast.step.on.${unit}`)} onPress={() => step(1)} />
                </Inline>
                {beside}
            </Inline>
            <Choice
                label={t('forecast.step.label')}
                options={STEP_UNITS.map((value) => ({ value, label: t(`forecast.step.unit.${value}`) }))}
                value={unit}
                onChange={setUnit}
                bare
                fill
            />
            {typing && <MomentDialog moment={moment} onChoose={show} onClose={() => setTyping(false)} />}
        </Column>
    );
}

const useStyles = themedStyles((palette) => ({
    stepper: { borderRadius: radius.pill, backgroundColor: palette.raised },
    date: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
