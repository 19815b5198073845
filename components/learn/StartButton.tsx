/** Starts the quiz that is set up, or says what must be widened first. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChartView } from '@/components/chart/use-chart-view';
import { useHoroscope } from '@/components/chart/use-horoscope';
import { Button, Notice } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useStored, useStores } from '@/contexts/stores';
import { FACTORS, type Positions } from '@/hamburg/points';
import type { Chart } from '@/records/chart';
import { dealQuiz, shortageOf, type Quiz, type Setup } from './quiz';

interface StartProps {
    setup: Setup;
    onStart: (quiz: Quiz) => void;
}

export function StartButton(props: StartProps): ReactNode {
    const { mode, chartId = '' } = props.setup;
    const chart = useStored(({ charts }) => charts.get(chartId));
    return chart && mode === 'dialReading' ? <StartOnChart {...props} chart={chart} /> : <Start {...props} />;
}

function StartOnChart({ chart, ...props }: StartProps & { chart: Chart }): ReactNode {
    const { view } = useChartView(chart.id);
    const { positions } = useHoroscope(chart, { ...view, enabledPoints: [...FACTORS] });
    return <Start {...props} positions={positions} />;
}

function Start({ setup, positions, onStart }: StartProps & { positions?: Positions }): ReactNode {
    const { t } = useTranslation();
    const { reviewCards } = useStores();
    const [seed] = useState(useServices().now);
    const shortage = shortageOf(setup, seed, positions);

    const start = (): void => {
        const askedBefore = reviewCards.all().map(({ itemKey }) => itemKey);
        onStart({ ...dealQuiz(setup, seed, { positions, askedBefore }), presetId: setup.presetId });
    };
    return (
        <>
            {shortage && (
                <Notice
                    text={
                        shortage.of === 'points'
                            ? t('quiz.shortage.points', { number: shortage.missing })
                            : t(`quiz.shortage.${shortage.of}`)
                    }
                />
            )}
            <Button label={t('quiz.start')} disabled={!!shortage} onPress={start} />
        </>
    );
}
