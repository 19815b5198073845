import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, space } from '@/theme';
import type { ChoiceProps } from './Choice';
import { Text } from './Text';
import { Touch } from './Touch';

/** Sub-tabs in a raised pill track. It scrolls when they do not fit, and keeps the active one in view. */
export function Track<T extends string | number>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
    const styles = useStyles();
    const scroller = useRef<ScrollView>(null);
    const width = useRef(0);
    const centres = useRef(new Map<T | undefined, number>());
    const reveal = (animated: boolean): void => {
        const centre = centres.current.get(value);
        if (centre && width.current) scroller.current?.scrollTo({ x: centre - width.current / 2, animated });
    };
    useEffect(() => {
        const frame = requestAnimationFrame(() => reveal(true));
        return () => cancelAnimationFrame(frame);
    });
    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.track}
            contentContainerStyle={styles.grow}
            onLayout={({ nativeEvent }) => {
                width.current = nativeEvent.layout.width;
                reveal(false);
            }}
        >
            <View role="tablist" aria-label={label} style={[styles.grow, styles.tabs]}>
                {options.map((option) => (
                    <Touch
                        key={option.value}
                        role="tab"
                        label={option.label}
                        aria-selected={option.value === value}
                        onPress={() => onChange(option.value)}
                        onLayout={({ nativeEvent: { layout } }) => {
                            centres.current.set(option.value, layout.x + layout.width / 2);
                            if (option.value === value) reveal(false);
                        }}
                        style={styles.tab}
                    >
                        <View style={[styles.pill, option.value === value && styles.active]}>
                            <Text variant="label" tone={option.value === value ? 'onGold' : 'reading'}>
                                {option.label}
                            </Text>
                        </View>
                    </Touch>
                ))}
            </View>
        </ScrollView>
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
