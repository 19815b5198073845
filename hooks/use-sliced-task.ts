/** Runs long work a few milliseconds at a time, so that the screen stays alive. */
import { useEffect, useState } from 'react';
import type { Task } from '@/hamburg/task';

const SLICE_MS = 8;
/** Drawing after every slice would take longer than the work. */
const REPORT_EVERY_MS = 100;

export interface TaskState<Item, Result> {
    status: 'idle' | 'running' | 'done' | 'cancelled' | 'failed';
    /** From 0 to 1. */
    progress: number;
    /** All that was found so far. A cancelled task keeps its finds. */
    items: readonly Item[];
    /** What the task returned, once done. */
    result?: Result;
}

/** These keep their identity, so an effect may depend on them. */
interface TaskControls<Item, Result> {
    /** Drops any task under way. The new one's finds follow the items that are kept. */
    start: (task: Task<Item, Result>, kept?: readonly Item[]) => void;
    cancel: () => void;
}

function controlsOf<Item, Result>(report: (state: TaskState<Item, Result>) => void): TaskControls<Item, Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let items: Item[] = [];
    let progress = 0;
    let reportedMs = 0;

    function tell(status: TaskState<Item, Result>['status'], result?: Result): void {
        reportedMs = performance.now();
        report({ status, progress, items: [...items], result });
    }

    function runSlice(task: Task<Item, Result>): void {
        const endMs = performance.now() + SLICE_MS;
        timer = undefined;
        try {
            do {
                const step = task.next();
                progress = step.done ? 1 : step.value.progress;
                if (step.done) return tell('done', step.value);
                step.value.found?.forEach((item) => items.push(item));
            } while (performance.now() < endMs);
        } catch (error) {
            console.error(error);
            return tell('failed');
        }
        timer = setTimeout(() => runSlice(task));
        if (endMs - reportedMs > REPORT_EVERY_MS) tell('running');
    }

    return {
        start(task, kept = []) {
            clearTimeout(timer);
            items = [...kept];
            progress = 0;
            timer = setTimeout(() => runSlice(task));
            tell('running');
        },
        cancel() {
            if (timer === undefined) return;
            clearTimeout(timer);
            timer = undefined;
            tell('cancelled');
        },
    };
}

export function useSlicedTask<Item, Result = void>(): TaskState<Item, Result> & TaskControls<Item, Result> {
    const [state, setState] = useState<TaskState<Item, Result>>({ status: 'idle', progress: 0, items: [] });
    const [controls] = useState(() => controlsOf<Item, Result>(setState));
    useEffect(() => controls.cancel, [controls]);
    return { ...state, ...controls };
}
