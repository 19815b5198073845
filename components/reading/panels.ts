import type { Panel } from '@/components/chart/workspace-context';
import { TopicsPanel } from '@/components/dictionary/TopicsPanel';
import { EventsPanel } from '@/components/events/EventsPanel';
import { PositionsPanel } from './PositionsPanel';

/** The sub-tabs that any chart has, saved or not. */
export const READING_PANELS: readonly Panel[] = [
    { key: 'positions', labelKey: 'reading.panels.positions', Component: PositionsPanel },
    { key: 'topics', labelKey: 'dictionary.shelf.topic', Component: TopicsPanel },
];

/** A saved chart also has records of its own. */
export const SAVED_CHART_PANELS: readonly Panel[] = [
    ...READING_PANELS,
    { key: 'events', labelKey: 'events.panel', Component: EventsPanel },
];
