import { createContext, use, type Context } from 'react';

/** A context with no default, and the hook that reads it. */
export function requiredContext<T>(name: string): [Context<T | undefined>, () => T] {
    const context = createContext<T | undefined>(undefined);
    function useValue(): T {
        const value = use(context);
        if (value === undefined) throw new Error(`No ${name} above this component`);
        return value;
    }
    return [context, useValue];
}
