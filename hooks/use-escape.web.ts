import { useEffect } from 'react';

/** While mounted, the Escape key calls this. */
export function useEscape(onEscape: () => void): void {
    useEffect(() => {
        const listener = (event: KeyboardEvent): void => {
            if (event.key === 'Escape') onEscape();
        };
        document.addEventListener('keydown', listener);
        return () => document.removeEventListener('keydown', listener);
    }, [onEscape]);
}
