import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Column, Inline, Text } from '@/components/ui';
import { FAMILIES, FAMILY_POINTS, POINTS, type PointKey } from '@/hamburg/points';
import { pointName } from '@/i18n/format';

interface PointTogglesProps {
    offered?: readonly PointKey[];
    chosen: readonly PointKey[];
    onChange: (chosen: PointKey[]) => void;
}

/** Chooses a set of points, family by family. */
export function PointToggles({ offered = POINTS, chosen, onChange }: PointTogglesProps): ReactNode {
    const { t } = useTranslation();
    const set = (keys: readonly PointKey[], on: boolean): void =>
        onChange(POINTS.filter((key) => (keys.includes(key) ? on : chosen.includes(key))));
    return FAMILIES.map((family) => {
        const keys = FAMILY_POINTS[family].filter((key) => offered.includes(key));
        const whole = keys.every((key) => chosen.includes(key));
        return (
            keys.length > 0 && (
                <Column key={family} gap="none">
                    <Inline>
                        <Text variant="capitals" tone="quiet" fill>
                            {t(`names.family.${family}`)}
                        </Text>
                        <Button
                            kind="third"
                            label={t(whole ? 'dial.points.none' : 'dial.points.all')}
                            onPress={() => set(keys, !whole)}
                        />
                    </Inline>
                    <ChipRow label={t(`names.family.${family}`)} bare>
                        {keys.map((key) => (
                            <Chip
                                key={key}
                                glyph={key}
                                label={pointName(t, key)}
                                chosen={chosen.includes(key)}
                                onPress={() => set([key], !chosen.includes(key))}
                            />
                        ))}
                    </ChipRow>
                </Column>
            )
        );
    });
}
