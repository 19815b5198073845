import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChartView } from '@/components/chart/use-chart-view';
import { MomentFields } from '@/components/form/MomentFields';
import { SaveFooter } from '@/components/form/SaveFooter';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { Choice, Field, Screen } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useStores } from '@/contexts/stores';
import { POINTS } from '@/hamburg/points';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useWrite } from '@/hooks/use-write';
import type { Chart, ChartKind } from '@/records/chart';
import { LIMITS } from '@/records/limits';
import { HouseSystemChoice } from './HouseSystemChoice';
import { PositionFields } from './PositionFields';
import { useChartForm } from './use-chart-form';
import { useShowSaved } from './use-show-saved';

const KINDS: readonly ChartKind[] = ['natal', 'event', 'custom'];

interface ChartFormProps {
    /** The chart to change. */
    stored?: Chart;
    /** What a new chart starts from. */
    template?: Chart;
}

export function ChartForm({ stored, template }: ChartFormProps): ReactNode {
    const { t } = useTranslation();
    const showSaved = useShowSaved();
    const { newId } = useServices();
    const { charts, chartSettings } = useStores();
    const write = useWrite();
    const [id] = useState(() => stored?.id ?? newId());
    const { view, pointer } = useChartView(id);
    const form = useChartForm(stored ?? template);
    const guard = useDiscardGuard(form.edited);
    const { busy, once } = useTapGuard();
    const { submitted } = form.moment;
    const custom = form.kind === 'custom';
    const refusal = t(custom && form.positions.blank ? 'editor.positions.blank' : 'form.incomplete');

    const showNewPoints = async ({ customPositions = {} }: Chart): Promise<void> => {
        const isNew = (key: string): boolean => key in customPositions && !(key in (stored?.customPositions ?? {}));
        const enabledPoints = POINTS.filter((key) => view.enabledPoints.includes(key) || isNew(key));
        if (enabledPoints.length === view.enabledPoints.length) return;
        await write(chartSettings.save({ ...view, chartId: id, pointerDeg: pointer.get(), enabledPoints }));
    };
    const open = async (saved: Chart): Promise<void> => {
        await showNewPoints(saved);
        guard.release();
        showSaved(id);
    };
    const save = async (): Promise<void> => {
        form.moment.check();
        const typed = form.value;
        if (typed) await once(() => write(charts.save({ ...typed, id }), open));
    };
    return (
        <Screen
            title={t(stored ? 'chart.edit' : 'editor.new')}
            help={t('editor.help', { returnObjects: true })}
            footer={<SaveFooter refusal={submitted && !form.value ? refusal : undefined} saving={busy} onSave={save} />}
        >
            {KINDS.includes(form.kind) && (
                <Choice
                    label={t('editor.kind')}
                    bare
                    options={KINDS.map((kind) => ({ value: kind, label: t(`names.kind.${kind}`) }))}
                    value={form.kind}
                    onChange={(kind) => form.change({ kind })}
                />
            )}
            <Field
                label={t('editor.name.label')}
                autoCapitalize="words"
                autoComplete="off"
                value={form.name}
                onChangeText={(name) => form.change({ name })}
                error={
                    form.nameProblem === 'tooLong'
                        ? t('editor.name.tooLong', LIMITS.name)
                        : submitted && form.nameProblem
                          ? t('editor.name.missing')
                          : undefined
                }
            />
            {custom ? (
                <PositionFields positions={form.positions} submitted={submitted} />
            ) : (
                <MomentFields moment={form.moment} />
            )}
            <HouseSystemChoice value={form.houseSystem} onChange={(houseSystem) => form.change({ houseSystem })} />
            {guard.question}
        </Screen>
    );
}
