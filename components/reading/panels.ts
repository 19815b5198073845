import type { Panel } from '@/components/chart/workspace-context';
import { TopicsPanel } from '@/components/dictionary/TopicsPanel';
import { PositionsPanel } from './PositionsPanel';

/** The sub-tabs that any chart has, saved or not. */
export const READING_PANELS: readonly Panel[] = [
    { key: 'positions', labelKey: 'reading.panels.positions', Component: PositionsPanel },
    { key: 'topics', labelKey: 'dictionary.shelf.topic', Component: TopicsPanel },
];
