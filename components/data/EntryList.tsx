/** The records of a file under their counts, with a filter for each problem that they have. */
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, List, Notice, SwitchRow } from '@/components/ui';
import { countText } from '@/i18n/format';
import { isDoubt, type ChartEntry } from '@/records/chart-files/entry';
import { shortList } from './short-list';
import { problemsText } from './entry-text';
import { EntryRow } from './EntryRow';
import {
    filterCounts,
    filterEntries,
    isAcceptedInAll,
    isTaken,
    toggled,
    withDoubt,
    type Choices,
    type EntryFilter,
} from './import-choices';
import { Tally } from './Tally';

interface EntryListProps {
    entries: readonly ChartEntry[];
    ignoredLines: readonly number[];
    choices: Choices;
    takenCount: number;
    disabled: boolean;
    onChoose: (change: (choices: Choices) => Choices) => void;
    onMend: (entry: ChartEntry) => void;
}

export function EntryList({
    entries,
    ignoredLines,
    choices,
    takenCount,
    disabled,
    onChoose,
    onMend,
}: EntryListProps): ReactNode {
    const { t } = useTranslation();
    const [wanted, setWanted] = useState<EntryFilter>('all');
    const counts = useMemo(() => filterCounts(entries), [entries]);
    const filter = [wanted, 'flagged' as const].find((each) => counts.has(each)) ?? 'all';
    const shown = useMemo(() => filterEntries(entries, filter), [entries, filter]);
    const toggle = (entry: ChartEntry): void => onChoose((before) => toggled(before, entry));
    const options = [...counts].map(([value, count]) => ({
        value,
        label: t('data.labelledCount', {
            label: value === 'all' || value === 'flagged' ? t(`data.import.${value}`) : problemsText(t, [value]),
            number: countText(t, count),
        }),
    }));
    const header = (
        <>
            <Tally
                counts={[
                    { label: t('data.import.toImport'), count: takenCount },
                    { label: t('data.import.toSkip'), count: entries.length - takenCount },
                ]}
            />
            {ignoredLines.length > 0 && (
                <Notice
                    text={t('data.import.ignoredLines', {
                        count: ignoredLines.length,
                        lines: shortList(t, ignoredLines),
                    })}
                />
            )}
            {counts.has('flagged') && (
                <Choice
                    bare
                    scroll
                    label={t('data.import.show')}
                    options={options}
                    value={filter}
                    onChange={setWanted}
                />
            )}
            {isDoubt(filter) && !disabled && (
                <SwitchRow
                    label={t('data.import.acceptAll')}
                    value={isAcceptedInAll(shown, filter, choices)}
                    onChange={(accepted) => onChoose((before) => withDoubt(before, shown, filter, accepted))}
                />
            )}
        </>
    );
    return (
        <List
            page="data"
            header={header}
            data={shown}
            keyExtractor={({ line }) => String(line)}
            renderItem={({ item }) => (
                <EntryRow
                    entry={item}
                    taken={isTaken(item, choices)}
                    disabled={disabled}
                    onToggle={toggle}
                    onMend={onMend}
                />
            )}
        />
    );
}
