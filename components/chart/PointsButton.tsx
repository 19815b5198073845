import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet } from '@/components/ui';
import { PointToggles } from './PointToggles';
import { useWorkspace } from './workspace-context';

/** Opens the sheet that turns a chart's points on and off. */
export function PointsButton(): ReactNode {
    const { t } = useTranslation();
    const { view, changeView } = useWorkspace();
    const [open, setOpen] = useState(false);
    return (
        <>
            <IconButton icon="eye" label={t('dial.points.title')} onPress={() => setOpen(true)} raised />
            {open && (
                <Sheet title={t('dial.points.title')} onClose={() => setOpen(false)}>
                    <PointToggles
                        chosen={view.enabledPoints}
                        onChange={(enabledPoints) => changeView({ enabledPoints })}
                    />
                </Sheet>
            )}
        </>
    );
}
