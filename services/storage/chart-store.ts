/** The store of charts, whose copies, deletions and imports reach into other tables. */
import type { Chart } from '@/records/chart';
import type { ChartImport } from '@/records/chart-files/review';
import { byTable, keyOf, TABLES } from '@/records/tables';
import type { Changes, LongWrite } from './database';
import { createRecordStore, required, stamped, type Draft, type RecordStore, type StoreContext } from './record-store';

export interface DeletionImpact {
    noteCount: number;
    eventCount: number;
    /** These stay. */
    returnCount: number;
    /** The groups that would lose a member, as they would then be. */
    groups: Chart[];
}

export interface ChartStore extends RecordStore<'charts'> {
    /** Copies a chart and its settings, with some fields changed: its name at least. Its events too, if asked. */
    duplicate(id: string, changes: Partial<Draft<'charts'>> & { name: string }, withEvents?: boolean): Promise<Chart>;
    deletionImpact(id: string): DeletionImpact;
    /** Takes its notes, events and settings too, and drops it from its groups. Its returns stay, without a parent. */
    remove(id: string): Promise<void>;
    /** Adds all of the charts or, on a failure or a cancellation, none. */
    importAll(imports: readonly ChartImport[], options?: LongWrite): Promise<void>;
}

export function createChartStore(context: StoreContext): ChartStore {
    const { tables, write } = context.database;
    const stampedChart = (draft: Draft<'charts'>): Chart => stamped(context, 'charts', draft);

    function unlinked(chart: Chart, goneId: string): Chart {
        const parentChartId = chart.parentChartId === goneId ? undefined : chart.parentChartId;
        return { ...chart, parentChartId, memberIds: chart.memberIds.filter((id) => id !== goneId) };
    }

    function deletion(id: string): Changes {
        const linked = tables.charts
            .all()
            .filter((chart) => chart.parentChartId === id || chart.memberIds.includes(id));
        const belongings = byTable((table) =>
            TABLES[table].owned ? tables[table].ofChart(id).map((record) => keyOf(table, record)) : [],
        );
        return {
            put: { charts: linked.map((chart) => stampedChart(unlinked(chart, id))) },
            remove: { ...belongings, charts: [id] },
        };
    }

    function duplication(id: string, changes: Partial<Draft<'charts'>>, withEvents = false): Changes {
        const copy = stampedChart({ ...required(tables.charts.get(id)), ...changes, id: undefined });
        const chartSettings = tables.chartSettings
            .ofChart(id)
            .map((settings) => stamped(context, 'chartSettings', { ...settings, chartId: copy.id }));
        const events = (withEvents ? tables.events.ofChart(id) : []).map((event) =>
            stamped(context, 'events', { ...event, id: undefined, chartId: copy.id }),
        );
        return { put: { charts: [copy], chartSettings, events } };
    }

    function importation(imports: readonly ChartImport[]): Changes {
        const charts = imports.map(({ chart }) => stampedChart(chart));
        const notes = imports.flatMap(({ note }, index) =>
            note ? [stamped(context, 'notes', { chartId: charts[index].id, body: note })] : [],
        );
        return { put: { charts, notes } };
    }

    return {
        ...createRecordStore(context, 'charts'),
        duplicate: async (...request) => (await write(() => duplication(...request))).charts[0],
        deletionImpact: (id) => ({
            noteCount: tables.notes.ofChart(id).length,
            eventCount: tables.events.ofChart(id).length,
            returnCount: tables.charts.all().filter(({ parentChartId }) => parentChartId === id).length,
            groups: tables.charts
                .all()
                .filter(({ memberIds }) => memberIds.includes(id))
                .map((group) => unlinked(group, id)),
        }),
        async remove(id) {
            await write(() => deletion(id));
        },
        async importAll(imports, options) {
            await write(() => importation(imports), options);
        },
    };
}
