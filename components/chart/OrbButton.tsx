/** Shows the orb in force, and edits it. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { formatOrb } from '@/hamburg/degrees';
import { radius, space } from '@/theme';
import { OrbDialog } from './OrbDialog';
import { useWorkspace } from './workspace-context';

export function OrbButton(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const orb = formatOrb(useWorkspace().index.orbDeg);
    const [open, setOpen] = useState(false);
    return (
        <>
            <Touch label={t('dial.orb.button', { orb })} onPress={() => setOpen(true)} style={styles.button}>
                <Text variant="tiny" tone="quiet" maxFontSizeMultiplier={1.2}>
                    {t('dial.orb.title')}
                </Text>
                <Text variant="tiny" maxFontSizeMultiplier={1.2}>
                    {orb}
                </Text>
            </Touch>
            {open && <ViewOrbDialog onClose={() => setOpen(false)} />}
        </>
    );
}

function ViewOrbDialog({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const { view, changeView } = useWorkspace();
    const [crossArms, setCrossArms] = useState(view.crossArms);
    return (
        <OrbDialog
            dial={view.dial}
            orbDeg={view.orbDeg}
            onApply={(orbDeg) => changeView({ orbDeg, crossArms })}
            onClose={onClose}
        >
            <SwitchRow
                label={t('dial.orb.crossArms')}
                detail={t('dial.orb.crossArmsDetail')}
                value={crossArms}
                onChange={setCrossArms}
            />
        </OrbDialog>
    );
}

const useStyles = themedStyles((palette) => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.xs,
        borderRadius: radius.pill,
        backgroundColor: palette.raised,
    },
}));
