/** Chooses among the saved charts. Only a few rows are drawn, so it fits in any scrolling form. */
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { chartSummary } from '@/components/chart/chart-summary';
import { FoldedRow } from '@/components/form/FoldedRow';
import { Button, Chip, ChipRow, Column, Icon, Text, Touch } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import type { Chart } from '@/records/chart';
import { space } from '@/theme';
import { filterCharts, sortCharts } from './chart-list';
import { ChartFilter } from './ChartFilter';

const PAGE_ROWS = 12;

interface Offer {
    label: string;
    /** By default every chart is. */
    offered?: (chart: Chart) => boolean;
}

interface ChartPickerProps extends Offer {
    chosenId: string | undefined;
    onChange: (id: string | undefined) => void;
    /** Choosing no chart is allowed. */
    optional?: boolean;
}

/** One chart: a row that names it, and unfolds the others. */
export function ChartPicker({ label, offered, chosenId, onChange, optional }: ChartPickerProps): ReactNode {
    const { t } = useTranslation();
    const chosen = useStored(({ charts }) => charts.get(chosenId ?? ''));
    const [unfolded, setUnfolded] = useState(false);
    const choose = (id?: string): void => {
        setUnfolded(false);
        onChange(id);
    };
    return (
        <FoldedRow
            icon="compass"
            label={label}
            value={chosen?.name ?? t(optional ? 'charts.picker.none' : 'charts.picker.choose')}
            unfolded={unfolded}
            onToggle={() => setUnfolded(!unfolded)}
        >
            <ChartOptions
                label={label}
                offered={offered}
                role="radio"
                chosenIds={chosen ? [chosen.id] : []}
                onPress={choose}
            />
            {optional && chosen && (
                <Button kind="third" icon="x" label={t('charts.picker.none')} onPress={() => choose()} />
            )}
        </FoldedRow>
    );
}

interface ChartsPickerProps extends Offer {
    /** In the order in which they were chosen. */
    chosenIds: readonly string[];
    onChange: (ids: string[]) => void;
    max?: number;
}

/** Several charts. Those chosen stay in view whatever the filter. */
export function ChartsPicker({ label, offered, chosenIds, onChange, max }: ChartsPickerProps): ReactNode {
    const { t } = useTranslation();
    const all = useStored(({ charts }) => charts.all());
    const chosen = chosenIds.flatMap((id) => all.find((chart) => chart.id === id) ?? []);
    const toggle = (id: string): void =>
        onChange(chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]);
    return (
        <Column>
            <ChartOptions
                label={label}
                offered={offered}
                role="checkbox"
                chosenIds={chosenIds}
                full={chosenIds.length === max}
                onPress={toggle}
            />
            <ChipRow label={t(max ? 'charts.picker.chosenOf' : 'charts.picker.chosen', { number: chosen.length, max })}>
                {chosen.map(({ id, name }) => (
                    <Chip key={id} role="button" chosen label={`${name} ×`} onPress={() => toggle(id)} />
                ))}
            </ChipRow>
        </Column>
    );
}

interface OptionsProps extends Offer {
    role: 'radio' | 'checkbox';
    chosenIds: readonly string[];
    /** No more can be chosen. */
    full?: boolean;
    onPress: (id: string) => void;
}

/** The charts on offer, under their filter. */
export function ChartOptions({ label, offered, role, chosenIds, full, onPress }: OptionsProps): ReactNode {
    const { t } = useTranslation();
    const all = useStored(({ charts }) => charts.all());
    const sorted = useMemo(() => sortCharts(all, 'name'), [all]);
    const [filter, setFilter] = useState('');
    const [rows, setRows] = useState(PAGE_ROWS);
    const candidates = offered ? sorted.filter(offered) : sorted;
    const matches = filterCharts(candidates, filter);
    if (candidates.length === 0) return <Text tone="quiet">{t('charts.picker.empty')}</Text>;
    return (
        <Column gap="sm">
            <ChartFilter text={filter} onType={setFilter} />
            {matches.length === 0 && <Text tone="quiet">{t('charts.noMatch.title')}</Text>}
            <Column gap="xs" role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
                {matches.slice(0, rows).map((chart) => {
                    const chosen = chosenIds.includes(chart.id);
                    return (
                        <Touch
                            key={chart.id}
                            role={role}
                            label={chart.name}
                            accessibilityHint={chartSummary(t, chart)}
                            aria-checked={chosen}
                            disabled={full && !chosen}
                            onPress={() => onPress(chart.id)}
                            style={styles.option}
                        >
                            <Column gap="none" fill>
                                <Text variant="name" numberOfLines={1}>
                                    {chart.name}
                                </Text>
                                <Text variant="caption" tone="quiet" numberOfLines={1}>
                                    {chartSummary(t, chart)}
                                </Text>
                            </Column>
                            <Icon name={chosen ? 'check-circle' : 'circle'} tone={chosen ? 'gold' : 'quiet'} />
                        </Touch>
                    );
                })}
            </Column>
            {matches.length > rows && (
                <Button kind="third" label={t('charts.picker.more')} onPress={() => setRows(rows + PAGE_ROWS)} />
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    option: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.xs },
});
