import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, Column, fieldBox, Glyph, Icon, Sheet, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { FAMILIES, FAMILY_POINTS, POINTS, type PointKey } from '@/hamburg/points';
import { pointName } from '@/i18n/format';
import { size, space } from '@/theme';

interface PointPickerProps<Key extends PointKey> {
    label: string;
    /** All 43 by default. */
    offered?: readonly Key[];
    value: Key | undefined;
    onChange: (key: Key) => void;
    /** Takes the free width of its row. */
    fill?: boolean;
}

/** One point out of those offered: a box like a field's, which opens them family by family. */
export function PointPicker<Key extends PointKey = PointKey>({
    label,
    offered,
    value,
    onChange,
    fill,
}: PointPickerProps<Key>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [open, setOpen] = useState(false);
    const keys: readonly PointKey[] = offered ?? POINTS;
    const name = value ? pointName(t, value) : t('formula.choosePoint');

    const choose = (key: Key): void => {
        setOpen(false);
        onChange(key);
    };
    return (
        <Column gap="xs" fill={fill}>
            <Text variant="label" tone="reading">
                {label}
            </Text>
            <Touch label={`${label}, ${name}`} onPress={() => setOpen(true)} style={styles.box}>
                {value && <Glyph name={value} />}
                <Text tone={value ? 'text' : 'quiet'} numberOfLines={1} fill>
                    {name}
                </Text>
                <Icon name="chevron-down" />
            </Touch>
            {open && (
                <Sheet title={label} onClose={() => setOpen(false)}>
                    {FAMILIES.map((family) => {
                        const options = FAMILY_POINTS[family]
                            .filter((key): key is Key => keys.includes(key))
                            .map((key) => ({ value: key, glyph: key, label: pointName(t, key) }));
                        return (
                            options.length > 0 && (
                                <Choice
                                    key={family}
                                    label={t(`names.family.${family}`)}
                                    options={options}
                                    value={value}
                                    onChange={choose}
                                />
                            )
                        );
                    })}
                </Sheet>
            )}
        </Column>
    );
}

const useStyles = themedStyles((palette) => ({
    box: {
        ...fieldBox(palette),
        minHeight: size.touch + 2 * size.line,
        paddingHorizontal: space.md,
    },
}));
