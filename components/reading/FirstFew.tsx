import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

const AT_FIRST = 3;
const AT_EACH_TAP = 20;

/** The first of many rows inside a card, and a button for more. */
export function FirstFew({ children }: { children: ReactNode[] }): ReactNode {
    const { t } = useTranslation();
    const [count, setCount] = useState(AT_FIRST);
    const number = Math.min(AT_EACH_TAP, children.length - count);
    return (
        <>
            {children.slice(0, count)}
            {number > 0 && (
                <Button
                    kind="third"
                    icon="chevron-down"
                    label={t('dial.more', { number })}
                    onPress={() => setCount(count + number)}
                />
            )}
        </>
    );
}
