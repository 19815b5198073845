/** The five tabs, and their bar. */
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { radius, size, space } from '@/theme';

const TABS = [
    { name: 'index', icon: 'compass' },
    { name: 'today', icon: 'sun' },
    { name: 'learn', icon: 'book-open' },
    { name: 'search', icon: 'search' },
    { name: 'settings', icon: 'sliders' },
] as const;

export function HomeTabs(): ReactNode {
    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            {TABS.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View role="tablist" aria-label={t('shell.sections')} style={styles.tabs}>
                {TABS.map(({ name, icon }) => {
                    const active = state.routes[state.index].name === name;
                    const tone = active ? 'gold' : 'quiet';
                    return (
                        <Touch
                            key={name}
                            role="tab"
                            label={t(`shell.tabs.${name}`)}
                            aria-selected={active}
                            onPress={() => navigation.navigate(name)}
                            style={styles.tab}
                        >
                            <View style={[styles.disc, active && styles.activeDisc]}>
                                <Icon name={icon} tone={tone} />
                            </View>
                            <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                                {t(`shell.tabs.${name}`)}
                            </Text>
                        </Touch>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    bar: {
        alignItems: 'center',
        borderTopWidth: size.line,
        borderTopColor: palette.hairline,
        backgroundColor: palette.card,
    },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, height: size.tabBar },
    tab: { flexGrow: 1, minWidth: size.button, alignItems: 'center', justifyContent: 'center' },
    disc: {
        width: size.icon + space.lg,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        overflow: 'hidden',
    },
    activeDisc: { backgroundColor: palette.goldSoft },
}));
