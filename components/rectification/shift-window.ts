/** The birth times that the graph shows, as shifts from the recorded one. */
import { WIDEST_SHIFT_SECONDS } from '@/hamburg/rectification';

export interface ShiftWindow {
    centreSeconds: number;
    reachSeconds: number;
}

/** As nearly centred on a time as the widest shift allows. */
export function windowAround(shiftSeconds: number, reachSeconds: number): ShiftWindow {
    const roomSeconds = WIDEST_SHIFT_SECONDS - reachSeconds;
    return { centreSeconds: Math.max(-roomSeconds, Math.min(roomSeconds, shiftSeconds)), reachSeconds };
}

export function isInWindow({ centreSeconds, reachSeconds }: ShiftWindow, shiftSeconds: number): boolean {
    return Math.abs(shiftSeconds - centreSeconds) <= reachSeconds;
}
