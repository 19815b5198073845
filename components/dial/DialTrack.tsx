import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Track } from '@/components/ui';
import { DIALS, type Dial } from '@/hamburg/dials';
import { DIAL_NAMES } from '@/i18n/format';

const OPTIONS = DIALS.map((dial) => ({ value: dial, label: DIAL_NAMES[dial] }));

/** The choice among the five dials. */
export function DialTrack({ value, onChange }: { value: Dial; onChange: (dial: Dial) => void }): ReactNode {
    const { t } = useTranslation();
    return <Track label={t('dial.size')} options={OPTIONS} value={value} onChange={onChange} />;
}
