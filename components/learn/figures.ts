/** Angles as they are written in a sum worked by hand. */
import type { TFunction } from 'i18next';
import { formatAngle, formatOrb } from '@/hamburg/degrees';
import { longitudeText } from '@/i18n/format';
import type { LessonTask } from './lesson-tasks';

const withoutNoMinutes = (text: string): string => text.replace('°00′', '°');

/** `100°`, `37°55′`. */
export function degreeText(deg: number): string {
    return withoutNoMinutes(formatAngle(deg, 'minute'));
}

/** `10° Cancer`, never split across two lines. */
export function zodiacText(t: TFunction, lonDeg: number): string {
    return withoutNoMinutes(longitudeText(t, lonDeg, 'minute')).replace(' ', '\u00a0');
}

/** Fills a lesson's text with its task's figures: `{{sun}}` in degrees, `{{sun:zodiac}}` with its sign. */
export function withFigures(t: TFunction, text: string, { figuresDeg, targetDeg }: LessonTask): string {
    return text.replace(/{{(\w+)(:zodiac)?}}/g, (_, name: string, inZodiac?: string) => {
        const deg = name === 'target' ? targetDeg : figuresDeg[name];
        if (name === 'orb') return formatOrb(deg);
        return inZodiac ? zodiacText(t, deg) : degreeText(deg);
    });
}
