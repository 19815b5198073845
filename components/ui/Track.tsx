import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, space } from '@/theme';
import type { ChoiceProps, Option } from './Choice';
import { Text } from './Text';
import { Touch } from './Touch';

/** Sub-tabs in a raised pill track. It scrolls when they do not fit, and keeps the active one in view. */
export function Track<T extends string | number>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
    const styles = useStyles();
    const scroller = useRef<ScrollView>(null);
    const [width, setWidth] = useState(0);
    const [centres, setCentres] = useState<Record<string, number>>({});
    const offset = width > 0 ? Math.max(0, (centres[String(value)] ?? 0) - width / 2) : undefined;
    useEffect(() => {
        if (offset === undefined) return;
        const frame = requestAnimationFrame(() => scroller.current?.scrollTo({ x: offset }));
        return () => cancelAnimationFrame(frame);
    }, [offset]);
    const onCentre = (tab: T, centre: number): void => setCentres((known) => ({ ...known, [tab]: centre }));
    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.track}
            contentContainerStyle={styles.grow}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            <View role="tablist" aria-label={label} style={[styles.grow, styles.tabs]}>
                {options.map((option) => (
                    <Tab
                        key={option.value}
                        {...option}
                        active={option.value === value}
                        onChange={onChange}
                        onCentre={onCentre}
                    />
                ))}
            </View>
        </ScrollView>
    );
}

interface TabProps<T> extends Option<T> {
    active: boolean;
    onChange: (value: T) => void;
    onCentre: (value: T, centre: number) => void;
}

function Tab<T>({ value, label, active, onChange, onCentre }: TabProps<T>): ReactNode {
    const styles = useStyles();
    return (
        <Touch
            role="tab"
            label={label}
            aria-selected={active}
            onPress={() => onChange(value)}
            onLayout={({ nativeEvent: { layout } }) => onCentre(value, layout.x + layout.width / 2)}
            style={styles.tab}
        >
            <View style={[styles.pill, active && styles.active]}>
                <Text variant="label" tone={active ? 'onGold' : 'reading'}>
                    {label}
                </Text>
            </View>
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    track: { flexGrow: 0, flexShrink: 0, borderRadius: radius.pill, backgroundColor: palette.raised },
    grow: { flexGrow: 1 },
    tabs: { flexDirection: 'row', paddingHorizontal: space.xs },
    tab: { flexGrow: 1, paddingVertical: space.xs },
    pill: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderRadius: radius.pill,
    },
    active: { backgroundColor: palette.goldFill[0] },
}));
