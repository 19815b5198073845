/** Signs, and angles written in degrees, minutes and seconds. */
import { wrapDeg } from '@/astronomy/angles';
import { twoDigits } from '@/astronomy/calendar';

export const SIGNS = [
    'aries',
    'taurus',
    'gemini',
    'cancer',
    'leo',
    'virgo',
    'libra',
    'scorpio',
    'sagittarius',
    'capricorn',
    'aquarius',
    'pisces',
] as const;
export type Sign = (typeof SIGNS)[number];

export type Precision = 'minute' | 'second';

const UNITS_PER_DEG = { minute: 60, second: 3600 };

function write(units: number, precision: Precision): string {
    if (precision === 'second') return `${write(Math.floor(units / 60), 'minute')}${twoDigits(units % 60)}″`;
    return `${Math.floor(units / 60)}°${twoDigits(units % 60)}′`;
}

export function signOf(lonDeg: number): Sign {
    return SIGNS[Math.floor(wrapDeg(lonDeg) / 30)];
}

/** Any angle: `33°23′25″`, `−0°35′`. */
export function formatAngle(deg: number, precision: Precision = 'second'): string {
    const units = Math.round(Math.abs(deg) * UNITS_PER_DEG[precision]);
    return (deg < 0 && units > 0 ? '−' : '') + write(units, precision);
}

/** A place within a sign (30°) or a dial. Rounding stops short of the span's end, so it never changes the sign. */
export function formatWithin(lonDeg: number, spanDeg: number, precision: Precision = 'second'): string {
    const perDeg = UNITS_PER_DEG[precision];
    return write(Math.min(Math.round(wrapDeg(lonDeg, spanDeg) * perDeg), Math.ceil(spanDeg * perDeg) - 1), precision);
}

/** A small angle without its empty parts: `1°`, `15′`, `3′45″`, `56″`. Seconds are dropped from 10′ up. */
export function formatOrb(deg: number): string {
    const exact = Math.round(Math.abs(deg) * 3600);
    const seconds = exact < 600 ? exact : Math.round(Math.abs(deg) * 60) * 60;
    const minutes = Math.floor(seconds / 60);
    if (minutes >= 60) return minutes % 60 === 0 ? `${minutes / 60}°` : write(minutes, 'minute');
    if (minutes === 0) return `${seconds}″`;
    return seconds % 60 === 0 ? `${minutes}′` : `${minutes}′${twoDigits(seconds % 60)}″`;
}

/** An orb with the side on which it falls: `+18′`, `−56″`. */
export function formatSignedOrb(deg: number): string {
    const orb = formatOrb(deg);
    return orb === '0″' ? orb : `${deg < 0 ? '−' : '+'}${orb}`;
}
