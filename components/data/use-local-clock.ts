import { jdFromUnixMs } from '@/astronomy/calendar';
import { useServices } from '@/contexts/services';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { clockAt } from '@/records/zones';

/** What the clocks of the default place show at an instant, by default now. */
export function useLocalClock(): (unixMs?: number) => string {
    const place = useDefaultPlace();
    const { now } = useServices();
    return (unixMs) => clockAt(place, jdFromUnixMs(unixMs ?? now()));
}
