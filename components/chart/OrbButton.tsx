/** Shows the orb in force, and edits it. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Field, SwitchRow, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { formatOrb } from '@/hamburg/degrees';
import { orbScale } from '@/hamburg/dials';
import { DIAL_NAMES } from '@/i18n/format';
import { LIMITS } from '@/records/limits';
import { readAngle } from '@/records/read-angle';
import { radius, space } from '@/theme';
import { useWorkspace } from './workspace-context';

/** The limits are shown rounded, by up to this share, and must be accepted as shown. */
const ROUNDING = 0.03;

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
            {open && <OrbDialog onClose={() => setOpen(false)} />}
        </>
    );
}

function OrbDialog({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const { view, changeView, index } = useWorkspace();
    const [typed, setTyped] = useState<string>();
    const [crossArms, setCrossArms] = useState(view.crossArms);
    const [refused, setRefused] = useState(false);
    const scale = orbScale(view.dial);
    const { min, max } = LIMITS.orbDeg;
    const range = { min: formatOrb(min * scale), max: formatOrb(max * scale) };

    const apply = (): void => {
        const orb = readAngle(typed ?? String(index.orbDeg), {
            min: min * scale * (1 - ROUNDING),
            max: max * scale * (1 + ROUNDING),
        });
        if (!orb.ok) return setRefused(true);
        changeView({ orbDeg: Math.min(max, Math.max(min, orb.value / scale)), crossArms });
        onClose();
    };
    return (
        <Dialog title={t('dial.orb.title')} confirmLabel={t('common.apply')} onConfirm={apply} onCancel={onClose}>
            <Field
                label={t('dial.orb.field', { dial: DIAL_NAMES[view.dial] })}
                value={typed ?? formatOrb(index.orbDeg)}
                onChangeText={setTyped}
                onSubmitEditing={apply}
                hint={t('dial.orb.hint', range)}
                error={refused ? t('dial.orb.wrong', range) : undefined}
                keyboardType="numbers-and-punctuation"
                selectTextOnFocus
            />
            <SwitchRow
                label={t('dial.orb.crossArms')}
                detail={t('dial.orb.crossArmsDetail')}
                value={crossArms}
                onChange={setCrossArms}
            />
        </Dialog>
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
