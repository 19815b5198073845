/** The tools that work on the sky rather than on one chart. */
import { useRouter, type Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touch, type IconName } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { radius, space } from '@/theme';

const SKY_TOOLS: readonly { icon: IconName; labelKey: ParseKeys; href: Href }[] = [
    { icon: 'moon', labelKey: 'today.tools.eclipses', href: '/eclipses' },
    { icon: 'sunrise', labelKey: 'today.tools.ingresses', href: '/ingresses' },
    { icon: 'calendar', labelKey: 'today.tools.ephemeris', href: '/ephemeris' },
    { icon: 'trending-up', labelKey: 'today.tools.curves', href: '/curves' },
    { icon: 'search', labelKey: 'advancedSearch.title', href: '/advanced-search' },
];

export function SkyTools(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const router = useRouter();
    return (
        <View role="group" aria-label={t('today.tools.label')} style={styles.tools}>
            {SKY_TOOLS.map(({ icon, labelKey, href }) => (
                <Touch key={labelKey} label={t(labelKey)} onPress={() => router.navigate(href)} style={styles.tool}>
                    <Icon name={icon} tone="lavender" />
                    <Text variant="tiny" tone="reading" centred>
                        {t(labelKey).replace(' ', '\n')}
                    </Text>
                </Touch>
            ))}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    tools: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.row, backgroundColor: palette.card },
    tool: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingTop: space.md, paddingBottom: space.sm },
}));
