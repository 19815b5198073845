import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chartHref } from '@/components/chart/chart-links';
import { chartSummary } from '@/components/chart/chart-summary';
import { Column, Divider, Glyph, Icon, IconButton, Inline, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { useSettings } from '@/contexts/settings';
import { useStored } from '@/contexts/stores';
import { pointName } from '@/i18n/format';
import { isInvalidGroup, type Chart } from '@/records/chart';
import { radius, size, space } from '@/theme';
import { leadingSigns } from './leading-signs';

export function ChartCard({ chart, onMenu }: { chart: Chart; onMenu: (chart: Chart) => void }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const router = useRouter();
    const favourite = useSettings().favouriteChartId === chart.id;
    const members = useStored(({ charts }) => chart.memberIds.map((id) => charts.get(id)?.name).join(' · '));
    const summary = chartSummary(t, chart);
    const group = chart.kind === 'group';
    const signs = leadingSigns(chart);
    const invalid = isInvalidGroup(chart);
    const kind = t(`names.kind.${chart.kind}`);
    const spoken = [
        favourite && t('charts.favourite'),
        kind,
        summary,
        members,
        ...signs.map(({ key, sign }) => `${pointName(t, key)} ${t(`names.sign.${sign}`)}`),
    ];
    return (
        <View>
            <Touch
                label={chart.name}
                accessibilityHint={spoken.filter(Boolean).join(', ')}
                onPress={() => router.navigate(chartHref(chart.id))}
                onLongPress={() => onMenu(chart)}
                style={styles.card}
            >
                <Column gap="xs">
                    <Inline style={styles.title}>
                        {favourite && <Icon name="star" tone="gold" size={size.smallIcon} />}
                        <Text variant="name" numberOfLines={2} fill>
                            {chart.name}
                        </Text>
                    </Inline>
                    <Text variant="small" tone="reading" numberOfLines={2}>
                        {group ? members : summary}
                    </Text>
                </Column>
                <Divider />
                <Inline gap="md" wrap>
                    {signs.map(({ key, sign }) => (
                        <Inline key={key} gap="none" testID={`${key}:${sign}`}>
                            <Glyph name={key} size={size.smallGlyph} />
                            <Glyph name={sign} />
                        </Inline>
                    ))}
                    {group ? (
                        <Inline>
                            <Icon
                                name={invalid ? 'alert-triangle' : 'users'}
                                tone={invalid ? 'error' : 'lavender'}
                                size={size.smallIcon}
                            />
                            <Text variant="label" tone={invalid ? 'error' : 'lavender'}>
                                {summary}
                            </Text>
                        </Inline>
                    ) : (
                        <Text variant="capitals" tone="quiet" style={styles.kind}>
                            {kind}
                        </Text>
                    )}
                </Inline>
            </Touch>
            <View style={styles.menu}>
                <IconButton
                    icon="more-vertical"
                    label={t('charts.actions', { name: chart.name })}
                    onPress={() => onMenu(chart)}
                />
            </View>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    card: {
        gap: space.md,
        padding: space.lg,
        paddingBottom: space.md,
        borderRadius: radius.card,
        backgroundColor: palette.card,
    },
    title: { paddingRight: space.xxl },
    kind: { marginLeft: 'auto' },
    menu: { position: 'absolute', top: space.sm, right: space.xs },
}));
