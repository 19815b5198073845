/** Edits an orb as it stands on one dial. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Field } from '@/components/ui';
import { formatOrb } from '@/hamburg/degrees';
import { orbScale, type Dial } from '@/hamburg/dials';
import { DIAL_NAMES } from '@/i18n/format';
import { LIMITS } from '@/records/limits';
import { readAngle } from '@/records/read-angle';

/** The limits are shown rounded, by up to this share, and must be accepted as shown. */
const ROUNDING = 0.03;

interface OrbDialogProps {
    dial: Dial;
    /** As it is stored: the orb of the 360° and 90° dials. */
    orbDeg: number;
    onApply: (orbDeg: number) => void;
    onClose: () => void;
    children?: ReactNode;
}

export function OrbDialog({ dial, orbDeg, onApply, onClose, children }: OrbDialogProps): ReactNode {
    const { t } = useTranslation();
    const [typed, setTyped] = useState<string>();
    const [refused, setRefused] = useState(false);
    const scale = orbScale(dial);
    const { min, max } = LIMITS.orbDeg;
    const range = { min: formatOrb(min * scale), max: formatOrb(max * scale) };

    const apply = (): void => {
        const orb = readAngle(typed ?? String(orbDeg * scale), {
            min: min * scale * (1 - ROUNDING),
            max: max * scale * (1 + ROUNDING),
        });
        if (!orb.ok) return setRefused(true);
        onApply(Math.min(max, Math.max(min, orb.value / scale)));
        onClose();
    };
    return (
        <Dialog title={t('dial.orb.title')} confirmLabel={t('common.apply')} onConfirm={apply} onCancel={onClose}>
            <Field
                label={t('dial.orb.field', { dial: DIAL_NAMES[dial] })}
                value={typed ?? formatOrb(orbDeg * scale)}
                onChangeText={setTyped}
                onSubmitEditing={apply}
                hint={t('dial.orb.hint', range)}
                error={refused ? t('dial.orb.wrong', range) : undefined}
                keyboardType="numbers-and-punctuation"
                selectTextOnFocus
            />
            {children}
        </Dialog>
    );
}
