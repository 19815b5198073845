import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointToggles } from '@/components/chart/PointToggles';
import { ChartPicker } from '@/components/charts/ChartPicker';
import { FoldedRow } from '@/components/form/FoldedRow';
import { Card, Chip, ChipRow, Choice, Column, Divider, Screen, Text } from '@/components/ui';
import { QUIZ_LEVELS, QUIZ_MODES, type QuizLevel } from '@/records/learning';
import { CountStepper } from './CountStepper';
import { PresetChoice, PresetList } from './Presets';
import { MODES, usablePoints, type Quiz, type QuizFilter, type Setup } from './quiz';
import { StartButton } from './StartButton';

interface QuizSetupProps {
    setup: Setup;
    onChange: (setup: Setup) => void;
    onStart: (quiz: Quiz) => void;
}

export function QuizSetup({ setup, onChange, onStart }: QuizSetupProps): ReactNode {
    const { t } = useTranslation();
    const [pointsUnfolded, setPointsUnfolded] = useState(false);
    const { mode, pointSet, levels, count, chartId } = setup;
    const { offered } = MODES[mode];
    const levelGuide = mode === 'glyph' || mode === 'dialArithmetic' || mode === 'dialReading' ? mode : 'meanings';

    const change = (changes: Partial<QuizFilter>): void => onChange({ ...setup, ...changes, presetId: undefined });
    const toggle = (level: QuizLevel): void =>
        change({ levels: QUIZ_LEVELS.filter((each) => levels.includes(each) !== (each === level)) });
    return (
        <Screen
            title={t('quiz.new')}
            help={t('quiz.setupHelp', { returnObjects: true })}
            footer={<StartButton setup={setup} onStart={onStart} />}
        >
            <PresetChoice setup={setup} onChange={onChange} />
            <Card>
                <Choice
                    label={t('quiz.setup.mode')}
                    options={QUIZ_MODES.map((value) => ({ value, label: t(`quiz.mode.${value}`) }))}
                    value={mode}
                    onChange={(chosen) => change({ mode: chosen })}
                />
                {mode === 'dialReading' && (
                    <Column gap="xs">
                        <ChartPicker
                            optional
                            label={t('quiz.setup.chart')}
                            offered={({ kind }) => kind !== 'group'}
                            chosenId={chartId}
                            onChange={(id) => onChange({ ...setup, chartId: id })}
                        />
                        <Text variant="small" tone="quiet">
                            {t('quiz.setup.generated')}
                        </Text>
                    </Column>
                )}
                {offered.length > 0 && (
                    <FoldedRow
                        icon="filter"
                        label={t('quiz.setup.points')}
                        value={t('quiz.setup.pointCount', { count: usablePoints(mode, pointSet).length })}
                        unfolded={pointsUnfolded}
                        onToggle={() => setPointsUnfolded(!pointsUnfolded)}
                    >
                        <PointToggles
                            offered={offered}
                            chosen={pointSet}
                            onChange={(chosen) => change({ pointSet: chosen })}
                        />
                    </FoldedRow>
                )}
            </Card>
            <Card>
                <Column gap="xs">
                    <ChipRow label={t('quiz.setup.levels')}>
                        {QUIZ_LEVELS.map((level) => (
                            <Chip
                                key={level}
                                label={t(`quiz.level.${level}`)}
                                chosen={levels.includes(level)}
                                onPress={() => toggle(level)}
                            />
                        ))}
                    </ChipRow>
                    {levels.map((level) => (
                        <Text key={level} variant="small" tone="quiet">
                            {t('quiz.gloss', {
                                name: t(`quiz.level.${level}`),
                                meaning: t(`quiz.levelGuide.${levelGuide}.${level}`),
                            })}
                        </Text>
                    ))}
                </Column>
                <Divider />
                <CountStepper count={count} onChange={(chosen) => change({ count: chosen })} />
            </Card>
            <PresetList setup={setup} onChange={onChange} />
        </Screen>
    );
}
