import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { patternTitle } from '@/components/chart/pattern-text';
import { PatternMeaning } from '@/components/dictionary/PatternMeaning';
import { termName } from '@/components/form/typed-formula';
import { Button, ResultRow } from '@/components/ui';
import { formatOrb } from '@/hamburg/degrees';
import type { Hit } from '@/hamburg/hits';
import { isUncertain } from '@/hamburg/pattern';
import { NATAL_RING, type DialPoint } from '@/hamburg/points';

interface ContactRowProps {
    hit: Hit;
    /** A time or an orb. */
    figure?: string;
    /** Follows the kind of contact. */
    detail?: string;
    onOpen: () => void;
}

/** A moving point on a natal target. It unfolds its meaning, and the way to the dial. */
export function ContactRow({ hit: { pattern, retrograde }, figure, detail, onOpen }: ContactRowProps): ReactNode {
    const { t } = useTranslation();
    const [unfolded, setUnfolded] = useState(false);
    const nameOf = (point: DialPoint): string => termName(t, point.ring === NATAL_RING ? { key: point.key } : point);
    const points = 'angleDeg' in pattern ? [...pattern.points].reverse() : pattern.points;
    const details = [
        'angleDeg' in pattern
            ? t('forecast.hits.angle', { angle: pattern.angleDeg ? formatOrb(pattern.angleDeg) : '0°' })
            : t(`reading.kind.${pattern.kind}`),
        detail,
        retrograde && t('names.retrograde'),
        isUncertain(pattern) && t('reading.uncertain'),
    ];
    return (
        <ResultRow
            glyphs={points.map(({ key }) => key)}
            title={'angleDeg' in pattern ? points.map(nameOf).join(' = ') : patternTitle(pattern, nameOf)}
            detail={details.filter(Boolean).join(' · ')}
            figure={figure}
            unfolded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
        >
            <Button kind="third" icon="crosshair" label={t('dial.showOnDial')} onPress={onOpen} />
            <PatternMeaning pattern={pattern} />
        </ResultRow>
    );
}
