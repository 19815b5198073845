import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, Column, Glyph, Icon, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import type { PointKey } from '@/hamburg/points';
import { pointName } from '@/i18n/format';
import { radius, size, space } from '@/theme';
import { KEYPAD_OPERATORS, ringName, withOperator, withoutLast, withTerm, type FormulaRing } from './typed-formula';

const SIGNS = ['midpoint', 'plus', 'minus', 'equals'] as const;
const KEYS_IN_A_ROW = 6;

interface FormulaKeypadProps {
    value: string;
    onChangeText: (text: string) => void;
    offered: readonly PointKey[];
    rings: readonly FormulaRing[];
    equals?: boolean;
}

/** Taps a formula together from glyphs and signs. */
export function FormulaKeypad({ value, onChangeText, offered, rings, equals }: FormulaKeypadProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [wantedRing, setWantedRing] = useState<string>();
    const ring = (rings.find(({ id }) => id === wantedRing) ?? rings[0])?.id;
    return (
        <Column role="group" aria-label={t('formula.keypad')} gap="xs">
            {rings.length > 1 && (
                <Choice
                    label={t('formula.nextRing')}
                    options={rings.map(({ id }) => ({ value: id, label: ringName(t, id, rings) }))}
                    value={ring}
                    onChange={setWantedRing}
                    scroll
                />
            )}
            <View style={styles.keys}>
                {SIGNS.filter((sign) => equals || sign !== 'equals').map((sign) => (
                    <Key
                        key={sign}
                        label={t(`formula.sign.${sign}`)}
                        onPress={() => onChangeText(withOperator(value, KEYPAD_OPERATORS[sign]))}
                        sign
                    >
                        <Text variant="large">{KEYPAD_OPERATORS[sign].trim()}</Text>
                    </Key>
                ))}
                <Key label={t('formula.erase')} onPress={() => onChangeText(withoutLast(value))} sign>
                    <Icon name="delete" tone="text" />
                </Key>
            </View>
            <View style={styles.keys}>
                {offered.map((key) => (
                    <Key
                        key={key}
                        label={pointName(t, key)}
                        onPress={() => onChangeText(withTerm(value, { key, ring }, rings))}
                    >
                        <Glyph name={key} size={size.largeGlyph} />
                    </Key>
                ))}
            </View>
        </Column>
    );
}

interface KeyProps {
    label: string;
    onPress: () => void;
    sign?: boolean;
    children: ReactNode;
}

function Key({ sign, children, ...touch }: KeyProps): ReactNode {
    const styles = useStyles();
    return (
        <Touch {...touch} style={[styles.key, sign ? styles.signKey : styles.pointKey]}>
            <View style={[styles.cap, sign && styles.signCap]}>{children}</View>
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    keys: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs / 2 },
    key: { minHeight: size.field, padding: space.xs / 2 },
    signKey: { flex: 1 },
    pointKey: { width: `${Math.floor(1000 / KEYS_IN_A_ROW) / 10}%` },
    cap: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.field,
        backgroundColor: palette.raised,
    },
    signCap: { backgroundColor: palette.chip },
}));
