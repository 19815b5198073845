import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import type { DialPoint } from '@/hamburg/points';
import { PointStrip } from './PointStrip';

/**
 * The point that a list keeps to, if any, and the strip that chooses it. A `short` list starts whole. A `long` one
 * starts from the focus, and stays there among several rings, where it would run to tens of thousands of rows.
 */
export function useScope(length: 'short' | 'long'): { point?: DialPoint; strip: ReactNode } {
    const { t } = useTranslation();
    const { index } = useWorkspace();
    const { focus } = useSelection();
    const [whole, setWhole] = useState(length === 'short');
    const wholeOffered = length === 'short' || !index.acrossRings;
    const point = whole && wholeOffered ? undefined : focus;
    const strip = (
        <PointStrip
            points={index.points}
            value={point}
            onChange={(chosen) => setWhole(!chosen)}
            wholeLabel={wholeOffered ? t('reading.all') : undefined}
        />
    );
    return { point, strip };
}
