/** The tools that an open chart leads to, in the order of their sheet. */
import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import { customCopyHref, editHref } from '@/components/editor/editor-links';
import { aroundHref, forecastHref } from '@/components/forecast/forecast-links';
import type { IconName } from '@/components/ui';
import { hasOwnPoints, isCastFromMoment, type Chart } from '@/records/chart';

export interface ChartState {
    saved: boolean;
    /** The members of an overlay that were chosen for the dial. */
    memberIds?: readonly string[];
}

interface ChartTool {
    icon: IconName;
    labelKey: ParseKeys;
    detailKey?: ParseKeys;
    offered: (chart: Chart, saved: boolean) => boolean;
    href: (chart: Chart, state: ChartState) => Href;
}

export const CHART_TOOLS: readonly ChartTool[] = [
    {
        icon: 'trending-up',
        labelKey: 'forecast.title',
        detailKey: 'forecast.tool',
        offered: (chart, saved) => saved && hasOwnPoints(chart),
        href: ({ id }) => forecastHref(id),
    },
    {
        icon: 'target',
        labelKey: 'forecast.around.title',
        detailKey: 'forecast.around.tool',
        offered: ({ kind }) => kind === 'event' || kind === 'return',
        href: aroundHref,
    },
    {
        icon: 'watch',
        labelKey: 'rectification.title',
        detailKey: 'rectification.tool',
        offered: ({ kind }, saved) => saved && (kind === 'natal' || kind === 'event'),
        href: ({ id }) => ({ pathname: '/rectify/[id]', params: { id } }),
    },
    {
        icon: 'rotate-cw',
        labelKey: 'returns.title',
        detailKey: 'returns.toolDetail',
        offered: (chart, saved) => saved && isCastFromMoment(chart),
        href: ({ id }) => ({ pathname: '/returns/[id]', params: { id } }),
    },
    {
        icon: 'moon',
        labelKey: 'eclipses.title',
        detailKey: 'eclipses.toolDetail',
        offered: (chart, saved) => saved && hasOwnPoints(chart),
        href: ({ id }) => ({ pathname: '/eclipses', params: { chart: id } }),
    },
    {
        icon: 'activity',
        labelKey: 'curves.title',
        detailKey: 'curves.toolDetail',
        offered: (chart, saved) => saved && hasOwnPoints(chart),
        href: ({ id }) => ({ pathname: '/curves', params: { chart: id } }),
    },
    {
        icon: 'crosshair',
        labelKey: 'advancedSearch.title',
        detailKey: 'advancedSearch.toolDetail',
        offered: (chart, saved) => saved && hasOwnPoints(chart),
        href: ({ id }) => ({ pathname: '/advanced-search', params: { chart: id } }),
    },
    { icon: 'edit-2', labelKey: 'chart.edit', offered: (_, saved) => saved, href: editHref },
    {
        icon: 'edit',
        labelKey: 'editor.customCopy',
        detailKey: 'editor.customCopyDetail',
        offered: (chart, saved) => saved && hasOwnPoints(chart),
        href: customCopyHref,
    },
    {
        icon: 'share-2',
        labelKey: 'share.title',
        detailKey: 'share.detail',
        offered: () => true,
        href: (chart, { saved, memberIds }) => ({
            pathname: '/share/[id]',
            params: { id: chart.id, moment: saved ? undefined : JSON.stringify(chart), members: memberIds?.join() },
        }),
    },
];
