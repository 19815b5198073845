import { useState } from 'react';
import { jdFromUnixMs } from '@/astronomy/calendar';
import { useServices } from '@/contexts/services';
import { clockAt } from '@/records/zones';
import { useDefaultPlace } from './use-default-place';

/** The ISO date at the default location when this screen opened. */
export function useToday(): string {
    const [openedAtMs] = useState(useServices().now);
    return clockAt(useDefaultPlace(), jdFromUnixMs(openedAtMs)).slice(0, 10);
}
