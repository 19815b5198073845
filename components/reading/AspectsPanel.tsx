import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Choice, Column, Inline, Text } from '@/components/ui';
import { aspectHeadword } from '@/content/headwords';
import { findAspects, type Aspect } from '@/hamburg/aspects';
import { formatOrb } from '@/hamburg/degrees';
import { orbScale } from '@/hamburg/dials';
import { useDictionary } from '@/hooks/use-dictionary';
import { ListHeading, PatternList } from './PatternList';
import { PatternRow } from './PatternRow';
import { useScope } from './use-scope';

/** On the 360° and 90° dials. They shrink with the finer ones, as the chart's own orb does. */
const FILTER_ORBS_DEG = [0.25, 0.5, 1, 2, 3, 5];

export function AspectsPanel(): ReactNode {
    const { t } = useTranslation();
    const { index, view } = useWorkspace();
    const { point, strip } = useScope('short');
    const [filterDeg = view.orbDeg, setFilterDeg] = useState<number>();
    const scale = orbScale(view.dial);
    const filtered = { ...index, orbDeg: filterDeg * scale };
    const aspects = findAspects(filtered, point);
    const options = [...new Set([...FILTER_ORBS_DEG, view.orbDeg])]
        .sort((a, b) => a - b)
        .map((value) => ({ value, label: formatOrb(value * scale) }));
    return (
        <PatternList patterns={aspects} renderRow={(aspect) => <AspectRow aspect={aspect} />}>
            {strip}
            <Inline gap="md">
                <Text variant="label" tone="reading">
                    {t('dial.orb.title')}
                </Text>
                <Column fill>
                    <Choice
                        label={t('reading.aspects.filter')}
                        options={options}
                        value={filterDeg}
                        onChange={(orbDeg) => setFilterDeg(orbDeg === view.orbDeg ? undefined : orbDeg)}
                        bare
                        scroll
                    />
                </Column>
            </Inline>
            <ListHeading index={filtered} kind="aspect" point={point} found={aspects.length} />
        </PatternList>
    );
}

function AspectRow({ aspect }: { aspect: Aspect }): ReactNode {
    const { t } = useTranslation();
    const { dictionary } = useDictionary();
    const { angleDeg, motion } = aspect;
    // Two people's charts do not move against each other.
    const still = useWorkspace().chart.groupMode === 'overlay';
    const words = [
        dictionary?.entry(aspectHeadword(angleDeg)).title,
        angleDeg > 0 && formatOrb(angleDeg),
        motion && !still && t(`reading.aspects.${motion}`),
    ];
    return <PatternRow pattern={aspect} detail={words.filter(Boolean).join(' · ')} />;
}
