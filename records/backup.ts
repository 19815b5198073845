/** The backup file: every record and setting, as one JSON text. */
import { checkChartCount, checkFileSize, FileError, textOf, type FileContent } from './file-text';
import { instant, integer, isObject, type FieldProblem, type Rule } from './rules';
import { SETTINGS_RULE, type Settings } from './settings';
import {
    brokenLinkOf,
    byTable,
    keyOf,
    ruleOf,
    TABLE_NAMES,
    type AnyRecord,
    type RecordsByTable,
    type TableName,
} from './tables';

const FORMAT = 'octant-backup';
const VERSION = 1;
const WHOLE_ENDING = /\]\s*\}\s*\}\s*$/;

export interface Backup {
    createdAt: string;
    settings: Settings;
    records: RecordsByTable;
}

/** Throws a `FileError` rather than make a file too large to be restored. */
export function writeBackup(backup: Backup): string {
    checkChartCount(backup.records.charts.length);
    // The format comes first, so that a file that is cut off can still be recognised.
    const text = JSON.stringify({ format: FORMAT, version: VERSION, ...backup });
    checkFileSize(new TextEncoder().encode(text).length);
    return text;
}

function parsed(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        const isOurs = text.includes(`"${FORMAT}"`) || `{"format":"${FORMAT}"`.startsWith(text);
        if (!isOurs) throw new FileError('foreign');
        throw new FileError(WHOLE_ENDING.test(text) ? 'invalid' : 'cutOff');
    }
}

function checked<T>(rule: Rule<T>, value: unknown, where: string): T {
    const problems: FieldProblem[] = [];
    const clean = rule(value, where, problems);
    if (problems.length > 0) throw new FileError('invalid', problems[0].field);
    return clean;
}

function readTable(table: TableName, tables: unknown): AnyRecord[] {
    const rows = isObject(tables) && tables[table];
    if (!Array.isArray(rows)) throw new FileError('invalid', table);
    if (table === 'charts') checkChartCount(rows.length);
    return rows.map((row, index) => checked(ruleOf(table), row, `${table}[${index}]`));
}

function checkKeysAndLinks(records: RecordsByTable): void {
    const chartIds = new Set(records.charts.map(({ id }) => id));
    for (const table of TABLE_NAMES) {
        const keys = new Set<string>();
        records[table].forEach((record, index) => {
            const link = brokenLinkOf(record, (id) => chartIds.has(id));
            if (link) throw new FileError('invalid', `${table}[${index}].${link}`);
            if (keys.has(keyOf(table, record))) throw new FileError('invalid', `${table}[${index}]`);
            keys.add(keyOf(table, record));
        });
    }
}

/** Gives a backup that is sound throughout, or throws a `FileError`. */
export function readBackup(content: FileContent): Backup {
    const file = parsed(textOf(content));
    if (!isObject(file) || file.format !== FORMAT) throw new FileError('foreign');
    const version = checked(integer({ min: 1, max: Infinity }), file.version, 'version');
    if (version > VERSION) throw new FileError('newerVersion');

    const records = byTable<unknown>((table) => readTable(table, file.records)) as RecordsByTable;
    checkKeysAndLinks(records);
    return {
        createdAt: checked(instant, file.createdAt, 'createdAt'),
        settings: checked(SETTINGS_RULE, file.settings, 'settings'),
        records,
    };
}
