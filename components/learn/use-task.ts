/** A lesson's task while it is being tried. Solving it completes the lesson. */
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePointer, type Pointer } from '@/components/dial/pointer';
import type { LessonKey } from '@/content/lessons';
import { useStores } from '@/contexts/stores';
import { indexDial, type DialIndex } from '@/hamburg/dial-index';
import { orbScale } from '@/hamburg/dials';
import { useWrite } from '@/hooks/use-write';
import { tapLightly } from './haptic';
import { checkTask, STUDY_ORB_DEG, taskOf, type Attempt, type LessonTask } from './lesson-tasks';

export interface TaskState {
    task: LessonTask;
    index: DialIndex;
    pointer: Pointer;
    attempts: Attempt[];
    /** It was solved, but that could not be stored: checking again tries again. */
    unsaved: boolean;
    check: () => void;
}

/** A typed degree reaches the pointer only when its box loses the focus. */
function onceKeyboardIsDown(then: () => void): void {
    if (!Keyboard.isVisible()) return then();
    const hiding = Keyboard.addListener('keyboardDidHide', () => {
        hiding.remove();
        then();
    });
    Keyboard.dismiss();
}

export function useTask(lessonKey: LessonKey): TaskState {
    const { completedLessons } = useStores();
    const write = useWrite();
    const [task] = useState(() => taskOf(lessonKey));
    const [attempts, setAttempts] = useState<Attempt[]>([]);
    const [unsaved, setUnsaved] = useState(false);
    const pointer = usePointer(task.startDeg ?? 0);
    const index = indexDial(task.points, { dial: task.dial, orbDeg: STUDY_ORB_DEG * orbScale(task.dial) });

    const judge = async (): Promise<void> => {
        const attempt = checkTask(task, pointer.get());
        tapLightly();
        setAttempts([...attempts, attempt]);
        if (attempt.solved) setUnsaved(!(await write(completedLessons.save({ lessonKey }))));
    };
    return { task, index, pointer, attempts, unsaved, check: () => onceKeyboardIsDown(judge) };
}
