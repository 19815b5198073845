/** How well the events agree on each birth time: the graph, its rule, and its peaks as a list. */
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SECONDS_PER_DAY } from '@/astronomy/calendar';
import { Card, Choice, Notice, Text } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { bestCandidates, scoreBirthTimes, WIDEST_SHIFT_SECONDS, type Candidate } from '@/hamburg/rectification';
import { useSlicedTask } from '@/hooks/use-sliced-task';
import { numberText } from '@/i18n/format';
import { jdUtOf, type Chart, type LifeEvent } from '@/records/chart';
import { clocksOfChart } from '@/records/moment-chart';
import { clockAt } from '@/records/zones';
import { ScoreGraph } from './ScoreGraph';
import { durationText } from './shift-text';
import { isInWindow, windowAround } from './shift-window';

const REACHES_SECONDS = [900, 3600, WIDEST_SHIFT_SECONDS];
const CANDIDATES = 6;
/** With fewer events, chance alone gives some times in the widest window most of the full score. */
const ENOUGH_EVENTS = 8;

interface AgreementProps {
    chart: Chart;
    events: LifeEvent[];
    shiftSeconds: number;
    onShift: (seconds: number) => void;
}

export function Agreement({ chart, events, shiftSeconds, onShift }: AgreementProps): ReactNode {
    const { t } = useTranslation();
    const { trueNode } = useSettings();
    const { items, status, start } = useSlicedTask<Candidate>();
    const [chosen, setChosen] = useState(windowAround(0, WIDEST_SHIFT_SECONDS));
    const shown = isInWindow(chosen, shiftSeconds) ? chosen : windowAround(shiftSeconds, chosen.reachSeconds);
    if (shown !== chosen) setChosen(shown);
    useEffect(
        () => start(scoreBirthTimes({ ...chart, jdUt: jdUtOf(chart) }, events.map(jdUtOf), { trueNode })),
        [start, chart, events, trueNode],
    );
    const curve = items.filter((sample) => isInWindow(shown, sample.shiftSeconds));
    const timeAt = (seconds: number): string =>
        clockAt(clocksOfChart(chart), jdUtOf(chart) + seconds / SECONDS_PER_DAY).slice(11);
    const best = (status === 'done' ? bestCandidates(curve, CANDIDATES) : []).map((peak) => ({
        value: peak.shiftSeconds,
        label: `${timeAt(peak.shiftSeconds)} · ${numberText(t, peak.score, 1)}`,
    }));
    return (
        <>
            {events.length < ENOUGH_EVENTS && <Notice text={t('rectification.few', { number: ENOUGH_EVENTS })} />}
            <Card label={t('rectification.agreement')}>
                <Choice
                    label={t('rectification.window')}
                    options={REACHES_SECONDS.map((value) => ({ value, label: `±${durationText(t, value)}` }))}
                    value={shown.reachSeconds}
                    onChange={(reachSeconds) => setChosen(windowAround(shiftSeconds, reachSeconds))}
                    bare
                    fill
                />
                <ScoreGraph
                    curve={curve}
                    shown={shown}
                    fullScore={events.length}
                    shiftSeconds={shiftSeconds}
                    timeAt={timeAt}
                    onShift={onShift}
                />
                <Text variant="caption" tone="quiet">
                    {t('rectification.rule')}
                </Text>
                {best.length > 0 && (
                    <Choice
                        label={t('rectification.best', { number: events.length })}
                        options={best}
                        value={shiftSeconds}
                        onChange={onShift}
                        fill
                    />
                )}
            </Card>
            {status === 'failed' && <Notice kind="error" text={t('rectification.failed')} />}
        </>
    );
}
