/** A restore plan in words: a row for each kind of record that it touches. */
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui';
import type { RestorePlan } from '@/records/restore-plan';
import { TABLE_NAMES, type AnyRecord, type TableName } from '@/records/tables';

export const OUTCOMES = ['added', 'changed', 'newer'] as const;

export interface RestoreRow {
    subject: TableName | 'settings';
    icon: IconName;
    /** The outcomes that it has. Records that a user would not know by any name are only counted. */
    parts: { outcome: (typeof OUTCOMES)[number]; count: number; names: string[] }[];
}

const ICONS: Record<RestoreRow['subject'], IconName> = {
    charts: 'compass',
    chartSettings: 'target',
    notes: 'edit-3',
    events: 'calendar',
    interpretations: 'feather',
    formulas: 'hash',
    quizPresets: 'sliders',
    quizResults: 'award',
    reviewCards: 'layers',
    completedLessons: 'book-open',
    smallBodyCache: 'globe',
    settings: 'settings',
};

const EXCERPT = /^.{0,60}/u;

function excerpt(text: string): string {
    const start = EXCERPT.exec(text)?.[0] ?? '';
    return start === text ? text : `${start}…`;
}

function rowOf(subject: RestoreRow['subject'], names: Record<(typeof OUTCOMES)[number], string[]>): RestoreRow {
    const parts = OUTCOMES.map((outcome) => ({
        outcome,
        count: names[outcome].length,
        names: names[outcome].filter(Boolean),
    }));
    return { subject, icon: ICONS[subject], parts: parts.filter(({ count }) => count > 0) };
}

export function restoreRows(t: TFunction, { backup, tables, settings }: RestorePlan): RestoreRow[] {
    const chartNames = new Map(backup.records.charts.map(({ id, name }) => [id, name]));
    function nameOf(record: AnyRecord): string {
        if ('name' in record) return record.name ?? '';
        if ('title' in record) return record.title;
        if ('body' in record) return excerpt(record.body);
        return ('chartId' in record && chartNames.get(record.chartId)) || '';
    }
    const storedNameOf = ({ stored }: { stored: AnyRecord }): string => nameOf(stored);
    const settingNames = (outcome: keyof typeof settings): string[] =>
        settings[outcome].map((name) => t(`data.restore.setting.${name}`));

    const rows = TABLE_NAMES.map((table) => {
        const { added, changed, newer } = tables[table];
        return rowOf(table, {
            added: added.map(nameOf),
            changed: changed.map(storedNameOf),
            newer: newer.map(storedNameOf),
        });
    });
    rows.push(rowOf('settings', { added: [], changed: settingNames('changed'), newer: settingNames('newer') }));
    return rows.filter(({ parts }) => parts.length > 0);
}
