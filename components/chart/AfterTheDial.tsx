import { useDeferredValue, type ReactNode } from 'react';
import { SelectionContext, useSelection, useWorkspace, WorkspaceContext } from './workspace-context';

/** What is inside follows a change once the dial has shown it, and gives way to the next tap. */
export function AfterTheDial({ children }: { children: ReactNode }): ReactNode {
    const workspace = useDeferredValue(useWorkspace());
    const selection = useDeferredValue(useSelection());
    return (
        <WorkspaceContext value={workspace}>
            <SelectionContext value={selection}>{children}</SelectionContext>
        </WorkspaceContext>
    );
}
