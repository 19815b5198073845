/** Which records of a file go in. A sound one does unless it is skipped; a doubtful one only on the user's word. */
import { isDoubt, type ChartEntry, type EntryDoubt, type EntryProblem } from '@/records/chart-files/entry';

/** By line: skipped, or the doubts that the user has accepted. A doubt that arises later needs a new word. */
export type Choices = ReadonlyMap<number, 'skipped' | readonly EntryProblem[]>;

export type EntryFilter = 'all' | 'flagged' | EntryProblem;

export function isTaken({ line, problems }: ChartEntry, choices: Choices): boolean {
    const choice = choices.get(line);
    return choice !== 'skipped' && problems.every((problem) => choice?.includes(problem));
}

export function toggled(choices: Choices, entry: ChartEntry): Choices {
    return new Map(choices).set(entry.line, isTaken(entry, choices) ? 'skipped' : entry.problems.filter(isDoubt));
}

function acceptedOf({ line }: ChartEntry, choices: Choices): readonly EntryProblem[] {
    const choice = choices.get(line);
    return !choice || choice === 'skipped' ? [] : choice;
}

export function isAcceptedInAll(entries: readonly ChartEntry[], doubt: EntryDoubt, choices: Choices): boolean {
    return entries.every((entry) => acceptedOf(entry, choices).includes(doubt));
}

/** Accepts one doubt in many entries, or takes that back. Their other problems still hold them out. */
export function withDoubt(
    choices: Choices,
    entries: readonly ChartEntry[],
    doubt: EntryDoubt,
    accepted: boolean,
): Choices {
    const next = new Map(choices);
    for (const entry of entries) {
        const others = acceptedOf(entry, choices).filter((problem) => problem !== doubt);
        next.set(entry.line, accepted ? [...others, doubt] : others);
    }
    return next;
}

export function filterEntries(entries: readonly ChartEntry[], filter: EntryFilter): readonly ChartEntry[] {
    if (filter === 'all') return entries;
    return entries.filter(({ problems }) => (filter === 'flagged' ? problems.length > 0 : problems.includes(filter)));
}

/** How many entries each filter keeps, for those that keep any. */
export function filterCounts(entries: readonly ChartEntry[]): Map<EntryFilter, number> {
    const counts = new Map<EntryFilter, number>([['all', entries.length]]);
    for (const { problems } of filterEntries(entries, 'flagged')) {
        for (const filter of ['flagged' as const, ...problems]) counts.set(filter, (counts.get(filter) ?? 0) + 1);
    }
    return counts;
}
