import { useNavigation, useRouter } from 'expo-router';
import { chartHref } from '@/components/chart/chart-links';

/** Leaves a form for the chart that it saved, unless that chart, or a group that waits for it, is open behind. */
export function useShowSaved(): (id: string) => void {
    const router = useRouter();
    const navigation = useNavigation();
    return (id) => {
        const behind = navigation.getState()?.routes.at(-2);
        const params: { id?: string } | undefined = behind?.params;
        const isOpen = behind?.name.startsWith('chart/') && params?.id === id;
        if (isOpen || behind?.name === 'group') router.back();
        else router.replace(chartHref(id));
    };
}
