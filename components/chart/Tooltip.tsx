import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import type { DialModel } from '@/components/dial/dial-model';
import { Button, Column, IconButton, Inline, Text, Tile } from '@/components/ui';
import { POINT_TEXTS } from '@/content/points';
import { themedStyles } from '@/contexts/palette';
import { useSettings } from '@/contexts/settings';
import type { DialPoint } from '@/hamburg/points';
import { useLanguage } from '@/hooks/use-language';
import { longitudeText } from '@/i18n/format';
import { radius, size, space } from '@/theme';
import { PointSheet } from './PointSheet';
import { usePatternText } from './use-pattern-text';

const TOOLTIP_VARIANTS = { s: 'caption', m: 'small', l: 'large' } as const;

interface TooltipProps {
    model: DialModel;
    pointId: string;
    onClose: () => void;
}

/** A tapped glyph's position and definition, over the half of the dial that the glyph is not in. */
export function Tooltip({ model, pointId, onClose }: TooltipProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { nameOf } = usePatternText();
    const [detailed, setDetailed] = useState(false);
    const glyph = model.glyphs.find(({ point }) => point.id === pointId);
    if (!glyph) return null;
    const { point } = glyph;
    if (detailed) return <PointSheet point={point} onClose={onClose} />;
    return (
        <TooltipCard
            role="tooltip"
            aria-live="polite"
            point={point}
            name={nameOf(point)}
            onClose={onClose}
            style={[styles.floating, glyph.y < 0 ? styles.below : styles.above]}
        >
            <Button kind="third" icon="book-open" label={t('dial.details')} onPress={() => setDetailed(true)} />
        </TooltipCard>
    );
}

interface TooltipCardProps extends ViewProps {
    point: Pick<DialPoint, 'key' | 'lonDeg'>;
    name: string;
    onClose?: () => void;
}

/** A tooltip's face, at the size chosen in Settings. */
export function TooltipCard({ point, name, onClose, style, children, ...view }: TooltipCardProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const texts = POINT_TEXTS[useLanguage()];
    const variant = TOOLTIP_VARIANTS[useSettings().tooltipSize];
    return (
        <View {...view} style={[styles.card, style]}>
            <Inline gap="md">
                <Tile glyphs={[point.key]} />
                <Column gap="none" fill>
                    <Text variant="name">{name}</Text>
                    <Text variant={variant} tone="gold">
                        {longitudeText(t, point.lonDeg)}
                    </Text>
                </Column>
                {onClose && <IconButton icon="x" label={t('common.close')} onPress={onClose} />}
            </Inline>
            <Text variant={variant} tone="reading" style={styles.line}>
                {texts[point.key].line}
            </Text>
            {children}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    floating: { position: 'absolute', alignSelf: 'center', paddingBottom: 0 },
    card: {
        width: '100%',
        maxWidth: size.dialog,
        padding: space.md,
        borderRadius: radius.row,
        borderWidth: size.line,
        borderColor: palette.edge,
        backgroundColor: palette.sheet,
    },
    above: { top: 0 },
    below: { bottom: 0 },
    line: { paddingTop: space.sm },
}));
