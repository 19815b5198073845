import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Column, Field, IconButton } from '@/components/ui';
import { FACTORS, type PointKey } from '@/hamburg/points';
import { LIMITS } from '@/records/limits';
import { FormulaKeypad } from './FormulaKeypad';
import { readTypedFormula, spellOut, type FormulaRing } from './typed-formula';

const NO_RINGS: readonly FormulaRing[] = [];

interface FormulaFieldProps {
    label: string;
    /** Read it with `readTypedFormula`. */
    value: string;
    onChangeText: (text: string) => void;
    /** The keypad's points: the 22 factors by default. Any point can be typed. */
    offered?: readonly PointKey[];
    /** With two or more, the keypad asks which one the next point is from. */
    rings?: readonly FormulaRing[];
    /** The formula may end in `= D`. */
    equals?: boolean;
    /** Why the formula will not do here. An unknown word is named first. */
    error?: string;
}

/** A formula, typed or tapped together. It echoes what it understood, and names a word that it does not know. */
export function FormulaField({
    label,
    value,
    onChangeText,
    offered = FACTORS,
    rings = NO_RINGS,
    equals,
    error,
}: FormulaFieldProps): ReactNode {
    const { t } = useTranslation();
    const [typing, setTyping] = useState(false);
    const [keypad, setKeypad] = useState(false);
    const reading = readTypedFormula(value, rings);
    const shapes = t(equals ? 'formula.shapesWithEquals' : 'formula.shapes');
    const word = !reading.ok && reading.problem === 'unknown-point' ? reading.word : undefined;
    const unknown = word && t('formula.unknown', { word });
    // What is still being written is not wrong yet.
    const halfTyped = typing && !!word && value.trimEnd().endsWith(word);
    const misshapen = !typing && !keypad && !reading.ok && reading.problem === 'unreadable';

    const toggleKeypad = (): void => {
        Keyboard.dismiss();
        setKeypad(!keypad);
    };
    return (
        <Column gap="sm">
            <Field
                label={label}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => {
                    setTyping(true);
                    setKeypad(false);
                }}
                onBlur={() => setTyping(false)}
                placeholder={t(equals ? 'formula.exampleWithEquals' : 'formula.example')}
                autoCapitalize="none"
                maxLength={LIMITS.formula.max}
                hint={
                    reading.ok
                        ? t('formula.understood', { formula: spellOut(t, reading.value, rings) })
                        : (unknown ?? shapes)
                }
                error={(halfTyped ? undefined : unknown) ?? error ?? (misshapen ? shapes : undefined)}
                accessory={
                    <IconButton
                        icon={keypad ? 'chevron-up' : 'grid'}
                        tone="gold"
                        label={t(keypad ? 'formula.hideKeypad' : 'formula.showKeypad')}
                        onPress={toggleKeypad}
                    />
                }
            />
            {keypad && (
                <FormulaKeypad
                    value={value}
                    onChangeText={onChangeText}
                    offered={offered}
                    rings={rings}
                    equals={equals}
                />
            )}
        </Column>
    );
}
