/** The addresses of the dictionary's screens. */
import type { Href } from 'expo-router';
import type { Headword } from '@/content/headwords';
import type { Shelf } from './search';

export function entryHref({ type, key }: Headword): Href {
    return { pathname: '/entry', params: { type, entry: key } };
}

export function shelfHref(shelf: Shelf): Href {
    return { pathname: '/entries', params: { shelf } };
}

/** With an `id`, edits that text; without, the entry's text in the language in force, which may be new. */
export function interpretationHref(text: { id: string } | { target: string }): Href {
    return { pathname: '/interpretation', params: 'id' in text ? { id: text.id } : text };
}

export function topicInChartHref(topic: string, chartId: string): Href {
    return { pathname: '/chart/[id]/[panel]', params: { id: chartId, panel: 'topics', topic } };
}
