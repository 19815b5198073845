import type { Href } from 'expo-router';
import type { Chart } from '@/records/chart';

export function editHref({ id, kind }: Chart): Href {
    return { pathname: kind === 'group' ? '/group' : '/editor', params: { id } };
}

/** Starts a custom chart from this one's positions. */
export function customCopyHref({ id }: Chart): Href {
    return { pathname: '/editor', params: { copyOf: id } };
}
