import { useState } from 'react';

/** The sub-tab to show. A tapped one shows at once; the address follows a frame later, as it redraws every navigator. */
export function usePanelKey(
    addressKey: string | undefined,
    toAddress: (key: string) => void,
): [string | undefined, (key: string) => void] {
    const [tappedKey, setTappedKey] = useState<string>();
    if (tappedKey !== undefined && tappedKey === addressKey) setTappedKey(undefined);
    const show = (key: string): void => {
        setTappedKey(key);
        requestAnimationFrame(() => requestAnimationFrame(() => toAddress(key)));
    };
    return [tappedKey ?? addressKey, show];
}
