import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** From the interface strings: `t('charts.help', { returnObjects: true })`. */
export type Help = readonly { title: string; text: string }[];

/** Opens a screen's help sheet. */
export function HelpButton({ help }: { help: Help }): ReactNode {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    return (
        <>
            <IconButton icon="help-circle" label={t('common.help')} onPress={() => setOpen(true)} />
            {open && (
                <Sheet title={t('common.help')} onClose={() => setOpen(false)}>
                    {help.map(({ title, text }) => (
                        <Column key={title} gap="xs">
                            <Text variant="strong">{title}</Text>
                            <Text tone="reading">{text}</Text>
                        </Column>
                    ))}
                </Sheet>
            )}
        </>
    );
}
