/** What a form holds for one text box: the text, the value read from it, and whether its error is due. */
import { useState } from 'react';
import { accept, type Reading } from '@/records/reading';

export interface Typed<Value, Problem extends string = string> {
    text: string;
    /** Absent while the text is empty or wrong. */
    value: Value | undefined;
    problem?: Problem | 'empty' | 'unreadable';
    /** The problem, once the box has been left or the form submitted. */
    shownProblem?: Problem | 'empty' | 'unreadable';
    /** The text is not the one that the box was given. */
    edited: boolean;
    type: (text: string) => void;
    /** Replaces the text with that of a value. */
    set: (value: Value | undefined) => void;
    leave: () => void;
    /** For a submit: shows the error if there is one, and gives the value. */
    check: () => Value | undefined;
}

/** A given value is kept exactly, and is never read back from its text, until that text is changed. */
export function useTyped<Value, Problem extends string = never>(
    initial: Value | undefined,
    read: (text: string) => Reading<Value, Problem>,
    write: (value: Value) => string,
): Typed<Value, Problem> {
    const [given, setGiven] = useState(initial);
    const [typed, setTyped] = useState<string>();
    const [due, setDue] = useState(false);
    const givenText = given === undefined ? '' : write(given);
    const text = typed ?? givenText;
    const edited = text !== givenText;
    const reading = edited || given === undefined ? read(text) : accept(given);
    const problem = reading.ok ? undefined : reading.problem;
    const value = reading.ok ? reading.value : undefined;
    return {
        text,
        value,
        problem,
        shownProblem: due ? problem : undefined,
        edited,
        type(next) {
            setTyped(next);
            setDue(false);
        },
        set(next) {
            setGiven(next);
            setTyped(undefined);
            setDue(false);
        },
        leave: () => setDue((wasDue) => wasDue || text !== ''),
        check() {
            setDue(true);
            return value;
        },
    };
}
