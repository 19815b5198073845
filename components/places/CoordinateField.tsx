/** A typed latitude or longitude, with a switch for its side of the equator or of Greenwich. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TypedField } from '@/components/form/TypedField';
import { useTyped, type Typed } from '@/components/form/use-typed';
import { Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { readLatitude, readLongitude, type CoordinateProblem } from '@/records/read-coordinates';
import { tidy } from '@/records/reading';
import { writeLatitude, writeLongitude } from '@/records/write-place';
import { radius, space } from '@/theme';

const AXES = {
    lat: { read: readLatitude, write: writeLatitude, sides: ['north', 'south'] },
    lon: { read: readLongitude, write: writeLongitude, sides: ['east', 'west'] },
} as const;

export interface TypedCoordinate extends Typed<number, CoordinateProblem> {
    axis: keyof typeof AXES;
    /** South, or west. */
    negative: boolean;
    flip: () => void;
}

const isBareNumber = (text: string): boolean => !/[a-z+-]/.test(tidy(text));

/** The switch gives its side to a bare number only, and only once pressed: a town's side never outlives its text. */
export function useCoordinateField(axis: TypedCoordinate['axis'], initial?: number): TypedCoordinate {
    const { read, write } = AXES[axis];
    const [flipped, setFlipped] = useState(false);
    const sided = (text: string): string => (flipped && tidy(text) && isBareNumber(text) ? `-${text}` : text);
    const field = useTyped(initial, (text) => read(sided(text)), write);
    const stated = isBareNumber(field.text) ? undefined : field.value;
    return {
        ...field,
        axis,
        negative: stated === undefined ? flipped : stated < 0,
        flip: () => (stated === undefined ? setFlipped(!flipped) : field.type(write(-stated))),
        set(value) {
            setFlipped(false);
            field.set(value);
        },
    };
}

export function CoordinateField({ field }: { field: TypedCoordinate }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { axis, value, shownProblem } = field;
    const { write, sides } = AXES[axis];
    const [side, otherSide] = field.negative ? [sides[1], sides[0]] : sides;
    return (
        <TypedField
            field={field}
            label={t(`places.${axis}.label`)}
            hint={value !== undefined && write(value) !== field.text ? write(value) : undefined}
            error={shownProblem && t(`places.coordinate.${shownProblem}`, t(`places.${axis}`, { returnObjects: true }))}
            accessory={
                <Touch
                    label={t('places.switchSide', {
                        side: t(`places.side.${side}`),
                        otherSide: t(`places.side.${otherSide}`),
                    })}
                    onPress={field.flip}
                    style={styles.sides}
                >
                    {sides.map((each) => (
                        <Text
                            key={each}
                            variant="tiny"
                            tone={each === side ? 'onChosen' : 'quiet'}
                            centred
                            style={[styles.side, each === side && styles.chosen]}
                        >
                            {t(`places.side.${each}`).charAt(0)}
                        </Text>
                    ))}
                </Touch>
            }
        />
    );
}

const useStyles = themedStyles((palette) => ({
    // It takes back the box's own padding, which a longitude to the second needs on a phone.
    sides: { justifyContent: 'center', marginLeft: -(space.md + space.sm), paddingHorizontal: space.sm },
    side: { borderRadius: radius.pill, overflow: 'hidden', lineHeight: space.lg },
    chosen: { backgroundColor: palette.chosen },
}));
