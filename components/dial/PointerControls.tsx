/** Every way to turn the pointer without touching the dial. */
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Column, Field, IconButton, Inline, Text } from '@/components/ui';
import { neighbourAxisDeg } from '@/hamburg/axes';
import { formatWithin } from '@/hamburg/degrees';
import type { DialIndex } from '@/hamburg/dial-index';
import type { Dial } from '@/hamburg/dials';
import { LIMITS } from '@/records/limits';
import { readAngle } from '@/records/read-angle';
import { usePointerDeg, type Pointer } from './pointer';

const NUDGE_DEG = 1 / 60;

export function PointerControls({ pointer, index }: { pointer: Pointer; index: DialIndex }): ReactNode {
    const { t } = useTranslation();
    const [typed, setTyped] = useState<{ text: string; refused?: boolean }>();
    useEffect(() => (typed ? pointer.subscribe(() => setTyped(undefined)) : undefined), [pointer, typed]);

    const submit = (): void => {
        if (!typed) return;
        const degree = readAngle(typed.text, LIMITS.longitudeDeg);
        if (degree.ok) pointer.turnTo(degree.value);
        else setTyped(degree.problem === 'empty' ? undefined : { ...typed, refused: true });
    };
    // On a phone the field keeps the focus when a button is tapped, and when Android's back button hides the keyboard.
    const onKeyboardHidden = useEffectEvent(submit);
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidHide', () => onKeyboardHidden());
        return () => subscription.remove();
    }, []);
    const jump = (direction: 1 | -1): void => {
        submit();
        pointer.turnTo(neighbourAxisDeg(index, pointer.get(), direction));
    };
    const nudge = (direction: 1 | -1): void => {
        submit();
        pointer.turnTo(pointer.get() + direction * NUDGE_DEG);
    };
    return (
        <Column gap="xs">
            <Inline gap="none">
                <IconButton icon="skip-back" label={t('dial.previousAxis')} onPress={() => jump(-1)} raised />
                <IconButton icon="minus" label={t('dial.nudgeBack')} onPress={() => nudge(-1)} />
                <DegreeField
                    pointer={pointer}
                    dial={index.dial}
                    typed={typed?.text}
                    onType={(text) => setTyped({ text })}
                    onSubmit={submit}
                />
                <IconButton icon="plus" label={t('dial.nudgeOn')} onPress={() => nudge(1)} />
                <IconButton icon="skip-forward" label={t('dial.nextAxis')} onPress={() => jump(1)} raised />
            </Inline>
            {typed?.refused && (
                <Text role="alert" variant="small" tone="error" centred>
                    {t('dial.badDegree')}
                </Text>
            )}
        </Column>
    );
}

interface DegreeFieldProps {
    pointer: Pointer;
    dial: Dial;
    typed?: string;
    onType: (text: string) => void;
    onSubmit: () => void;
}

function DegreeField({ pointer, dial, typed, onType, onSubmit }: DegreeFieldProps): ReactNode {
    const { t } = useTranslation();
    const pointerDeg = usePointerDeg(pointer, 'degree');
    return (
        <Field
            label={t('dial.pointer')}
            value={typed ?? formatWithin(pointerDeg, dial)}
            onChangeText={onType}
            onBlur={onSubmit}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            selectTextOnFocus
            bare
            fill
            centred
        />
    );
}
