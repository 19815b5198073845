/** Planetary curves: a graph of points on a dial over time, and the list of its crossings. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/astronomy/calendar';
import { OrbitNotices } from '@/components/chart/OrbitNotices';
import { Choice, EmptyState, Heading, List, Loading, Notice, ProgressBar, Screen } from '@/components/ui';
import type { Dial } from '@/hamburg/dials';
import { CrossingItem } from './CrossingItem';
import { GraphCard } from './GraphCard';
import { GraphControls } from './GraphControls';
import { TooFastNotice } from './TooFastNotice';
import { useGraph } from './use-graph';

const CROSSED = ['levels', 'curves'] as const;

export function CurvesScreen(): ReactNode {
    const { t } = useTranslation();
    const control = useGraph(useLocalSearchParams<{ chart?: string }>().chart);
    const { choices, choose, range, chart, graph, progress, smallBodies, failed } = control;
    const { place } = choices;
    const crossings = graph?.crossings;
    const shownDial = graph?.query.dial ?? choices.dial;
    const emptiness = choices.points.length === 0 ? 'noPoints' : 'none';

    function showDays(days: number, dial: Dial): void {
        const from = range.from.check();
        if (from) range.set({ from, to: addDays(from, days - 1) });
        choose({ dial });
    }
    const header = (
        <>
            <GraphControls control={control} />
            <OrbitNotices smallBodies={smallBodies} />
            {failed && <Notice kind="error" text={t('curves.failed')} />}
            {graph && graph.tooFast.length > 0 && <TooFastNotice graph={graph} onAccept={showDays} />}
            {graph ? <GraphCard graph={graph} place={place} /> : !failed && <Loading />}
            {progress !== undefined && <ProgressBar label={t('curves.progress')} fraction={progress} />}
            {!!crossings?.length && <Heading>{t('curves.crossings', { count: crossings.length })}</Heading>}
            {chart && (
                <Choice
                    label={t('curves.crossed.label')}
                    options={CROSSED.map((value) => ({ value, label: t(`curves.crossed.${value}`) }))}
                    value={choices.crossed}
                    onChange={(crossed) => choose({ crossed })}
                    bare
                />
            )}
            {crossings?.length === 0 && (
                <EmptyState
                    icon="trending-up"
                    title={t(`curves.${emptiness}.title`)}
                    text={t(`curves.${emptiness}.text`)}
                />
            )}
        </>
    );
    return (
        <Screen
            title={t('curves.title')}
            subtitle={chart?.name}
            help={t('curves.help', { returnObjects: true })}
            scroll={false}
            plain
        >
            <List
                page="data"
                header={header}
                data={crossings}
                keyExtractor={(_, index) => String(index)}
                renderItem={({ item }) => <CrossingItem crossing={item} dial={shownDial} place={place} />}
                flush
            />
        </Screen>
    );
}
