/** The tools that an open chart leads to, in the order of their sheet. */
import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { IconName } from '@/components/ui';
import type { Chart } from '@/records/chart';

interface ChartTool {
    icon: IconName;
    labelKey: ParseKeys;
    detailKey?: ParseKeys;
    offered: (chart: Chart, saved: boolean) => boolean;
    href: (chart: Chart) => Href;
}

export const CHART_TOOLS: readonly ChartTool[] = [];
