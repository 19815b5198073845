import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { patternTitle } from '@/components/chart/pattern-text';
import { PatternMeaning } from '@/components/dictionary/PatternMeaning';
import { termName } from '@/components/form/typed-formula';
import { Button, ResultRow } from '@/components/ui';
import { aspectHeadword } from '@/content/headwords';
import { formatOrb } from '@/hamburg/degrees';
import type { Hit } from '@/hamburg/hits';
import { isUncertain } from '@/hamburg/pattern';
import { NATAL_RING, type DialPoint } from '@/hamburg/points';
import { useDictionary } from '@/hooks/use-dictionary';

interface ContactRowProps {
    hit: Hit;
    /** A time or an orb. */
    figure?: string;
    onOpen: () => void;
}

/** A moving point on a natal target. It unfolds its meaning, and the way to the dial. */
export function ContactRow({ hit: { pattern, retrograde }, figure, onOpen }: ContactRowProps): ReactNode {
    const { t } = useTranslation();
    const { dictionary } = useDictionary();
    const [unfolded, setUnfolded] = useState(false);
    const nameOf = (point: DialPoint): string => termName(t, point.ring === NATAL_RING ? { key: point.key } : point);
    const points = 'angleDeg' in pattern ? [...pattern.points].reverse() : pattern.points;
    const details = [
        ...('angleDeg' in pattern
            ? [
                  dictionary?.entry(aspectHeadword(pattern.angleDeg)).title,
                  pattern.angleDeg > 0 && t('forecast.hits.apart', { angle: formatOrb(pattern.angleDeg) }),
              ]
            : [t(`reading.kind.${pattern.kind}`)]),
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
