import { createContext, use } from 'react';

export type ShowToast = (message: string, tone?: 'info' | 'error') => void;

export const ToastContext = createContext<ShowToast>(() => undefined);

/** Shows a short message over the screen. */
export function useToast(): ShowToast {
    return use(ToastContext);
}
