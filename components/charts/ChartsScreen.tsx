/** The first tab: every saved chart. */
import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, Choice, Column, EmptyState, Headline, Inline, List, Screen } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { countText } from '@/i18n/format';
import type { Chart } from '@/records/chart';
import { size, space } from '@/theme';
import { CHART_ORDERS, filterCharts, sortCharts, type ChartOrder } from './chart-list';
import { ChartCard } from './ChartCard';
import { ChartFilter } from './ChartFilter';
import { ChartMenu } from './ChartMenu';

/** The cards that a phone shows at once. */
const SCREENFUL = 4;

export function ChartsScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const charts = useStored(({ charts }) => charts.all());
    const empty = charts.length === 0;
    const newChart = <Button icon="plus" label={t('editor.new')} onPress={() => router.navigate('/editor')} />;
    return (
        <Screen help={t('charts.help', { returnObjects: true })} scroll={empty}>
            {empty ? (
                <>
                    <Headline title={t('shell.tabs.index')} lead={t('charts.lead')} />
                    <EmptyState title={t('charts.empty.title')} text={t('charts.empty.text')}>
                        {newChart}
                        <Button
                            kind="second"
                            label={t('data.import.title')}
                            onPress={() => router.navigate('/import')}
                        />
                    </EmptyState>
                </>
            ) : (
                <View style={styles.body}>
                    <ChartCards charts={charts} />
                    <View style={styles.floating}>{newChart}</View>
                </View>
            )}
        </Screen>
    );
}

function ChartCards({ charts }: { charts: readonly Chart[] }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const [filter, setFilter] = useState('');
    const [order, setOrder] = useState<ChartOrder>('name');
    const [menuChart, setMenuChart] = useState<Chart>();
    const sorted = useMemo(() => sortCharts(charts, order), [charts, order]);
    const listed = useMemo(() => filterCharts(sorted, filter), [sorted, filter]);
    const openMenu = (chart: Chart): void => {
        Keyboard.dismiss();
        setMenuChart(chart);
    };
    return (
        <>
            <List
                page="tab"
                data={listed}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <ChartCard chart={item} onMenu={openMenu} />}
                initialNumToRender={SCREENFUL}
                maxToRenderPerBatch={SCREENFUL}
                windowSize={3}
                header={
                    <>
                        <Headline
                            title={t('shell.tabs.index')}
                            lead={
                                listed.length < charts.length
                                    ? t('charts.shownOf', {
                                          number: countText(t, listed.length),
                                          total: countText(t, charts.length),
                                      })
                                    : t('charts.count', { count: charts.length })
                            }
                        />
                        <Column gap="sm">
                            <Inline gap="lg" wrap>
                                <Button
                                    kind="third"
                                    icon="users"
                                    label={t('groups.new')}
                                    onPress={() => router.navigate('/group')}
                                />
                                <Button
                                    kind="third"
                                    icon="download"
                                    label={t('data.import.short')}
                                    onPress={() => router.navigate('/import')}
                                />
                            </Inline>
                            <ChartFilter text={filter} onType={setFilter} />
                            <Choice
                                label={t('charts.order.label')}
                                bare
                                options={CHART_ORDERS.map((value) => ({ value, label: t(`charts.order.${value}`) }))}
                                value={order}
                                onChange={setOrder}
                            />
                        </Column>
                    </>
                }
                ListEmptyComponent={
                    <EmptyState icon="search" title={t('charts.noMatch.title')} text={t('charts.noMatch.text')} />
                }
                ListFooterComponent={<View style={styles.clearance} />}
            />
            {menuChart && <ChartMenu chart={menuChart} onClose={() => setMenuChart(undefined)} />}
        </>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
    floating: { position: 'absolute', right: space.xl, bottom: space.lg },
    clearance: { height: size.button },
});
