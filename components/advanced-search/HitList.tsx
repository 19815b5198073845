/** A search's hits on a timeline, 200 to a page, under what was asked for. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Choice, EmptyState, Heading, List, Loading, Notice, Text } from '@/components/ui';
import { formatOrb } from '@/hamburg/degrees';
import { MOST_HITS, type Pass, type SearchEnd } from '@/hamburg/search';
import type { TaskState } from '@/hooks/use-sliced-task';
import { countText, dateText, DIAL_NAMES, momentText } from '@/i18n/format';
import { writePlace } from '@/records/write-place';
import { clockAt } from '@/records/zones';
import { space } from '@/theme';
import { HitItem } from './HitItem';
import type { SearchQuery } from './search-query';

interface HitListProps {
    query: SearchQuery;
    search: TaskState<Pass, SearchEnd>;
    /** The page's first hit, counted from 0. */
    first: number;
    onPage: (first: number) => void;
    /** Leads back to the form. */
    onChange: () => void;
}

export function HitList({
    query,
    search: { status, items, result },
    first,
    onPage,
    onChange,
}: HitListProps): ReactNode {
    const { t } = useTranslation();
    const pages = Array.from({ length: Math.ceil(items.length / MOST_HITS) }, (_, page) => ({
        value: page * MOST_HITS,
        label: `${countText(t, page * MOST_HITS + 1)}–${countText(t, Math.min((page + 1) * MOST_HITS, items.length))}`,
    }));
    // Going on may find nothing more.
    const start = Math.min(first, pages.at(-1)?.value ?? 0);
    const stoppedAt = result?.resumeJdUt && dateText(t, clockAt(query.place, items[items.length - 1].exitJdUt));
    const header = (
        <>
            <QuerySummary query={query} onChange={onChange} />
            {query.uncertain && <Notice text={t('advancedSearch.uncertain')} />}
            {status === 'cancelled' && <Notice text={t('advancedSearch.cancelled')} />}
            {status === 'failed' && <Notice kind="error" text={t('advancedSearch.failed')} />}
            {!!stoppedAt && (
                <Notice text={t('advancedSearch.stopped', { number: countText(t, items.length), date: stoppedAt })} />
            )}
            {status === 'running' && items.length === 0 && <Loading text={t('advancedSearch.noneYet')} />}
            {items.length > 0 && <Heading>{t('advancedSearch.hits', { count: items.length })}</Heading>}
            {pages.length > 1 && (
                <Choice label={t('advancedSearch.pages')} options={pages} value={start} onChange={onPage} bare />
            )}
        </>
    );
    return (
        <List
            key={start}
            page="data"
            header={header}
            data={items.slice(start, start + MOST_HITS)}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => <HitItem pass={item} query={query} />}
            ListEmptyComponent={
                status === 'done' ? (
                    <EmptyState
                        icon="search"
                        title={t('advancedSearch.none.title')}
                        text={t('advancedSearch.none.text')}
                    />
                ) : null
            }
            flush
        />
    );
}

function QuerySummary({ query, onChange }: Pick<HitListProps, 'query' | 'onChange'>): ReactNode {
    const { t } = useTranslation();
    const { title, condition, span, place, chartName } = query;
    const from = momentText(t, { datetimeLocal: clockAt(place, span.fromJdUt) });
    const to = dateText(t, clockAt(place, span.toJdUt), 'shortMonth');
    const reading = t('advancedSearch.dialAndOrb', {
        dial: DIAL_NAMES[condition.dial],
        orb: formatOrb(condition.orbDeg),
    });
    return (
        <Card style={styles.summary}>
            <Text variant="name">{title}</Text>
            <Text variant="small" tone="quiet">
                {[chartName, reading, `${from} – ${to}`, writePlace(place)].filter(Boolean).join('\n')}
            </Text>
            <Button kind="third" icon="sliders" label={t('advancedSearch.change')} onPress={onChange} />
        </Card>
    );
}

const styles = StyleSheet.create({ summary: { gap: space.xs, paddingBottom: space.xs } });
