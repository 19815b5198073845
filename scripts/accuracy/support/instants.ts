/** The reference files write clock times as `1990-06-15T12:30:00Z`. */
import { jdFromUnixMs } from '@/astronomy/calendar';
import { jdTtFromUt } from '@/astronomy/time';

export const jdUtOfUtc = (utc: string): number => jdFromUnixMs(Date.parse(utc));
export const jdTtOfUtc = (utc: string): number => jdTtFromUt(jdUtOfUtc(utc));
