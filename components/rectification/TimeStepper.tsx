/** The birth time being tried. It stays in view while the events scroll. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, Column, IconButton, Inline, Text } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { WIDEST_SHIFT_SECONDS } from '@/hamburg/rectification';
import { dateText } from '@/i18n/format';
import type { Chart } from '@/records/chart';
import { size, space } from '@/theme';
import { durationText, shiftText } from './shift-text';

const STEPS_SECONDS = [1, 10, 60, 600];

interface TimeStepperProps {
    tried: Chart;
    shiftSeconds: number;
    onShift: (seconds: number) => void;
}

export function TimeStepper({ tried, shiftSeconds, onShift }: TimeStepperProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [stepSeconds, setStepSeconds] = useState(60);
    const arrow = (direction: 1 | -1): ReactNode => (
        <IconButton
            icon={direction > 0 ? 'plus' : 'minus'}
            label={t(`rectification.${direction > 0 ? 'later' : 'earlier'}`, { step: durationText(t, stepSeconds) })}
            onPress={() => onShift(shiftSeconds + direction * stepSeconds)}
            disabled={shiftSeconds === direction * WIDEST_SHIFT_SECONDS}
            raised
        />
    );
    return (
        <Column gap="xs" centred style={styles.stepper}>
            <Inline style={styles.row}>
                {arrow(-1)}
                <Column gap="none" fill centred role="status" aria-label={t('rectification.tried')}>
                    <Text variant="title" tone="gold">
                        {tried.datetimeLocal.slice(11)}
                    </Text>
                    <Text variant="caption" tone="reading" centred>
                        {`${dateText(t, tried.datetimeLocal, 'shortMonth')} · ${shiftText(t, shiftSeconds)}`}
                    </Text>
                </Column>
                {arrow(1)}
            </Inline>
            <Choice
                label={t('forecast.step.label')}
                options={STEPS_SECONDS.map((value) => ({ value, label: durationText(t, value) }))}
                value={stepSeconds}
                onChange={setStepSeconds}
                bare
            />
        </Column>
    );
}

const useStyles = themedStyles((palette) => ({
    stepper: {
        paddingHorizontal: space.lg,
        paddingBottom: space.xs,
        borderBottomWidth: size.line,
        borderBottomColor: palette.hairline,
    },
    row: { width: '100%', maxWidth: size.dialog },
}));
