/** The record of a group. Its positions are never stored: they follow its members. */
import type { Chart } from './chart';
import { fittedName } from './moment-chart';

export type GroupChoices = Pick<Chart, 'name' | 'groupMode' | 'houseSystem' | 'memberIds'>;

/** Every chart needs a date and a place. A group borrows its first member's, which no calculation reads. */
export function groupChart(
    { name, groupMode, houseSystem }: GroupChoices,
    members: readonly Chart[],
): Omit<Chart, 'id' | 'createdAt' | 'updatedAt'> {
    const [{ datetimeLocal, utcOffsetMinutes, lat, lon, timeZone }] = members;
    return {
        name: name.trim() || fittedName(members.map((member) => member.name).join(' & ')),
        kind: 'group',
        groupMode,
        houseSystem,
        memberIds: members.map(({ id }) => id),
        datetimeLocal,
        utcOffsetMinutes,
        lat,
        lon,
        timeZone,
        timeUnknown: false,
        offsetTyped: true,
    };
}
