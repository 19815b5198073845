/** Long work, written as a generator that pauses every millisecond or so, for its caller to run in slices. */

export interface TaskStep<Item> {
    /** From 0 to 1. */
    progress: number;
    /** What was found since the step before. */
    found?: readonly Item[];
}

export type Task<Item, Result = void> = Generator<TaskStep<Item>, Result, void>;

/** Runs a task to its end without a pause. */
export function finish<Item, Result>(task: Task<Item, Result>): { items: Item[]; result: Result } {
    const items: Item[] = [];
    for (let step = task.next(); ; step = task.next()) {
        if (step.done) return { items, result: step.value };
        step.value.found?.forEach((item) => items.push(item));
    }
}
