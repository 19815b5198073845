/** A table's committed records, in memory. A record or a list keeps its identity until it changes. */
import { keyOf, ownerOf, type AnyRecord, type TableName } from '@/records/tables';

export interface TableReader<T> {
    /** In the order in which they were first saved. */
    all(): readonly T[];
    get(key: string): T | undefined;
    ofChart(chartId: string): readonly T[];
}

interface Mirror {
    reader: TableReader<AnyRecord>;
    apply(written: readonly AnyRecord[], removedKeys: readonly string[]): void;
}

export function createMirror(table: TableName, loaded: readonly AnyRecord[]): Mirror {
    const byKey = new Map(loaded.map((record) => [keyOf(table, record), record]));
    const byChart = new Map<string, { source: readonly AnyRecord[]; records: readonly AnyRecord[] }>();
    let all = loaded;

    function ofChart(chartId: string): readonly AnyRecord[] {
        const known = byChart.get(chartId);
        if (known?.source === all) return known.records;
        const found = all.filter((record) => ownerOf(record) === chartId);
        const isSame = known?.records.length === found.length && found.every((each, i) => each === known.records[i]);
        const records = isSame ? known.records : found;
        byChart.set(chartId, { source: all, records });
        return records;
    }

    return {
        reader: { all: () => all, get: (key) => byKey.get(key), ofChart },
        apply(written, removedKeys) {
            for (const record of written) byKey.set(keyOf(table, record), record);
            for (const key of removedKeys) byKey.delete(key);
            all = [...byKey.values()];
        },
    };
}
