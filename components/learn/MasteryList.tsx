import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Glyph, Inline, List, ProgressBar, Text } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { FAMILIES, FAMILY_POINTS, isFactor, type PointKey } from '@/hamburg/points';
import { pointName } from '@/i18n/format';
import { size } from '@/theme';
import { masteryByPoint, masteryShare, type Mastery } from './review';

/** Every factor, and each other point that has been asked about, family by family. */
export function MasteryList({ tabs }: { tabs: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const mastery = masteryByPoint(useStored(({ reviewCards }) => reviewCards.all()));
    const families = FAMILIES.map((family) => ({
        family,
        points: FAMILY_POINTS[family].filter((key) => isFactor(key) || mastery[key].askedCount > 0),
    }));
    return (
        <List
            page="data"
            header={tabs}
            data={families.filter(({ points }) => points.length > 0)}
            keyExtractor={({ family }) => family}
            renderItem={({ item: { family, points } }) => (
                <Card label={t(`names.family.${family}`)}>
                    {points.map((key) => (
                        <MasteryRow key={key} point={key} mastery={mastery[key]} />
                    ))}
                </Card>
            )}
        />
    );
}

function MasteryRow({ point, mastery }: { point: PointKey; mastery: Mastery }): ReactNode {
    const { t } = useTranslation();
    const name = pointName(t, point);
    return (
        <Inline gap="md">
            <Glyph name={point} size={size.largeGlyph} />
            <Column gap="xs" fill>
                <Inline>
                    <Text variant="label" fill>
                        {name}
                    </Text>
                    <Text variant="caption" tone="quiet">
                        {mastery.askedCount > 0 ? t('learn.mastery.tally', { ...mastery }) : t('learn.mastery.unseen')}
                    </Text>
                </Inline>
                <ProgressBar label={name} fraction={masteryShare(mastery)} />
            </Column>
        </Inline>
    );
}
