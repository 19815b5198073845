/** A custom chart's longitudes, family by family. The optional points unfold. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Field, Glyph, Inline, Text } from '@/components/ui';
import { FAMILIES, FAMILY_OF, isFactor } from '@/hamburg/points';
import { longitudeText, pointName } from '@/i18n/format';
import { size } from '@/theme';
import type { TypedPosition, TypedPositions } from './use-typed-positions';

export function PositionFields({ positions, submitted }: { positions: TypedPositions; submitted: boolean }): ReactNode {
    const { t } = useTranslation();
    const [whole, setWhole] = useState(false);
    const rows = positions.rows.filter(({ key, text, edited }) => whole || isFactor(key) || text !== '' || edited);
    return (
        <>
            <Text variant="small" tone="quiet">
                {t('editor.positions.lead')}
            </Text>
            {FAMILIES.filter((family) => rows.some(({ key }) => FAMILY_OF[key] === family)).map((family) => (
                <Card key={family} label={t(`names.family.${family}`)}>
                    {rows
                        .filter(({ key }) => FAMILY_OF[key] === family)
                        .map((row) => (
                            <PositionField key={row.key} row={row} submitted={submitted} onType={positions.type} />
                        ))}
                </Card>
            ))}
            {rows.length < positions.rows.length && (
                <Button
                    kind="third"
                    icon="plus"
                    label={t('editor.positions.optional')}
                    onPress={() => setWhole(true)}
                />
            )}
        </>
    );
}

interface PositionFieldProps {
    row: TypedPosition;
    submitted: boolean;
    onType: TypedPositions['type'];
}

function PositionField({ row: { key, text, reading, edited }, submitted, onType }: PositionFieldProps): ReactNode {
    const { t } = useTranslation();
    const [typing, setTyping] = useState(false);
    return (
        <Inline top wrap>
            <Inline style={styles.point}>
                <Glyph name={key} />
                <Text variant="label" fill>
                    {pointName(t, key)}
                </Text>
            </Inline>
            <Inline style={styles.box}>
                <Field
                    label={pointName(t, key)}
                    bare
                    fill
                    keyboardType="numbers-and-punctuation"
                    autoComplete="off"
                    value={text}
                    onChangeText={(next) => {
                        setTyping(true);
                        onType(key, next);
                    }}
                    onBlur={() => setTyping(false)}
                    hint={edited && reading.ok ? longitudeText(t, reading.value) : undefined}
                    error={
                        !reading.ok && reading.problem !== 'empty' && (submitted || !typing)
                            ? t(`editor.positions.${reading.problem}`)
                            : undefined
                    }
                />
            </Inline>
        </Inline>
    );
}

const styles = StyleSheet.create({
    point: { flexBasis: size.rowLabel, minHeight: size.touch },
    box: { flexGrow: 1, flexBasis: size.narrowField },
});
