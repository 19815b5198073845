/** Every kind of stored record, described once for the stores, their validation and the backup. */
import { CACHED_ORBIT_RULE } from './cached-orbit';
import { CHART_RULE, CHART_SETTINGS_RULE, LIFE_EVENT_RULE, NOTE_RULE } from './chart';
import { INTERPRETATION_RULE } from './interpretation';
import { COMPLETED_LESSON_RULE, QUIZ_PRESET_RULE, QUIZ_RESULT_RULE, REVIEW_CARD_RULE } from './learning';
import type { Rule } from './rules';
import { SAVED_FORMULA_RULE } from './saved-formula';

/**
 * `key` is the field that names a record, and `stamp` the one that says when it was last written. The records of an
 * `owned` table go with the chart in their `chartId`. Charts come first, since the others refer to them.
 */
export const TABLES = {
    charts: { rule: CHART_RULE, key: 'id', stamp: 'updatedAt', owned: false },
    chartSettings: { rule: CHART_SETTINGS_RULE, key: 'chartId', stamp: 'updatedAt', owned: true },
    notes: { rule: NOTE_RULE, key: 'id', stamp: 'updatedAt', owned: true },
    events: { rule: LIFE_EVENT_RULE, key: 'id', stamp: 'updatedAt', owned: true },
    interpretations: { rule: INTERPRETATION_RULE, key: 'id', stamp: 'updatedAt', owned: false },
    formulas: { rule: SAVED_FORMULA_RULE, key: 'id', stamp: 'updatedAt', owned: false },
    quizPresets: { rule: QUIZ_PRESET_RULE, key: 'id', stamp: 'updatedAt', owned: false },
    quizResults: { rule: QUIZ_RESULT_RULE, key: 'id', stamp: 'date', owned: false },
    reviewCards: { rule: REVIEW_CARD_RULE, key: 'itemKey', stamp: 'updatedAt', owned: false },
    completedLessons: { rule: COMPLETED_LESSON_RULE, key: 'lessonKey', stamp: 'completedAt', owned: false },
    smallBodyCache: { rule: CACHED_ORBIT_RULE, key: 'designation', stamp: 'fetchedAt', owned: false },
} as const;

export type TableName = keyof typeof TABLES;
export type RecordOf<Table extends TableName> = ReturnType<(typeof TABLES)[Table]['rule']>;
export type AnyRecord = RecordOf<TableName>;
export type RecordsByTable = { [Table in TableName]: readonly RecordOf<Table>[] };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function byTable<T>(valueOf: (table: TableName) => T): Record<TableName, T> {
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, valueOf(table)])) as Record<TableName, T>;
}

export const ruleOf = (table: TableName): Rule<AnyRecord> => TABLES[table].rule;
export const keyOf = (table: TableName, record: object): string => Reflect.get(record, TABLES[table].key);
export const stampOf = (table: TableName, record: AnyRecord): string => Reflect.get(record, TABLES[table].stamp);
export const ownerOf = (record: AnyRecord): string | undefined => ('chartId' in record ? record.chartId : undefined);

/** The field, if any, by which a record refers to a chart that is not there. */
export function brokenLinkOf(record: AnyRecord, hasChart: (id: string) => boolean): string | undefined {
    const isBroken = (id?: string): boolean => id !== undefined && !hasChart(id);
    if (!('memberIds' in record)) return isBroken(ownerOf(record)) ? 'chartId' : undefined;
    if (record.memberIds.some(isBroken)) return 'memberIds';
    return isBroken(record.parentChartId) ? 'parentChartId' : undefined;
}
