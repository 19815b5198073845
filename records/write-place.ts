/** Coordinates and offsets as text that is the same in every language, and that the readers read back. */
import { formatAngle } from '@/hamburg/degrees';
import type { Place } from './place';

/** Kept to a thousandth of a second, which holds five decimals of a degree exactly. Empty seconds are left out. */
function writeCoordinate(deg: number, positive: string, negative: string): string {
    const thousandths = Math.round(Math.abs(deg) * 3_600_000);
    const wholeSecondsDeg = Math.floor(thousandths / 1000) / 3600;
    const decimals = String((thousandths % 1000) / 1000).slice(1);
    const angle = formatAngle(wholeSecondsDeg, thousandths % 60_000 === 0 ? 'minute' : 'second');
    return angle.replace('″', `${decimals}″`) + (deg < 0 && thousandths > 0 ? negative : positive);
}

/** `48°51′N`, `33°52′04″S`. */
export function writeLatitude(lat: number): string {
    return writeCoordinate(lat, 'N', 'S');
}

/** `2°20′56″E`, `0°35′W`. */
export function writeLongitude(lon: number): string {
    return writeCoordinate(lon, 'E', 'W');
}

/** `UTC+2`, `UTC−3:30`, `UTC+0:09:21`, to the nearest second. */
export function writeOffset(utcOffsetMinutes: number): string {
    const seconds = Math.round(Math.abs(utcOffsetMinutes) * 60);
    const clock = new Date(seconds * 1000).toISOString().slice(11, 19);
    return `UTC${utcOffsetMinutes < 0 && seconds > 0 ? '−' : '+'}${clock.replace(/^0|(:00)+$/g, '')}`;
}

/** A place's name or, without one, its coordinates. */
export function writePlace({ name, lat, lon }: Pick<Place, 'name' | 'lat' | 'lon'>): string {
    return name || `${writeLatitude(lat)} ${writeLongitude(lon)}`;
}
