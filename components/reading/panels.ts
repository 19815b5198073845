import type { Panel } from '@/components/chart/workspace-context';
import { TopicsPanel } from '@/components/dictionary/TopicsPanel';
import { EventsPanel } from '@/components/events/EventsPanel';
import { AspectsPanel } from './AspectsPanel';
import { HousesPanel } from './HousesPanel';
import { MidpointsPanel } from './MidpointsPanel';
import { NotesPanel } from './NotesPanel';
import { PicturesPanel } from './PicturesPanel';
import { PositionsPanel } from './PositionsPanel';
import { SensitivePanel } from './SensitivePanel';
import { SymmetriesPanel } from './SymmetriesPanel';

/** The sub-tabs that any chart has, saved or not. */
export const READING_PANELS: readonly Panel[] = [
    { key: 'positions', labelKey: 'reading.panels.positions', Component: PositionsPanel },
    { key: 'houses', labelKey: 'reading.panels.houses', Component: HousesPanel },
    { key: 'aspects', labelKey: 'reading.panels.aspects', Component: AspectsPanel },
    { key: 'midpoints', labelKey: 'reading.panels.midpoints', Component: MidpointsPanel },
    { key: 'pictures', labelKey: 'reading.panels.pictures', Component: PicturesPanel },
    { key: 'symmetries', labelKey: 'reading.panels.symmetries', Component: SymmetriesPanel },
    { key: 'sensitive', labelKey: 'reading.panels.sensitive', Component: SensitivePanel },
    { key: 'topics', labelKey: 'dictionary.shelf.topic', Component: TopicsPanel },
    { key: 'notes', labelKey: 'reading.panels.notes', Component: NotesPanel },
];

/** A saved chart also has records of its own. */
export const SAVED_CHART_PANELS: readonly Panel[] = [
    ...READING_PANELS,
    { key: 'events', labelKey: 'events.panel', Component: EventsPanel },
];
