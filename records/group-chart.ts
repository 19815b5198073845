/** The record of a group. Its positions are never stored: they follow its members. */
import { DEFAULT_HOUSE_SYSTEM, isInvalidGroup, type Chart } from './chart';
import { fittedName } from './moment-chart';

/** A blank name stands for the members' names. */
export type GroupChoices = Required<Pick<Chart, 'name' | 'groupMode' | 'houseSystem' | 'memberIds'>>;

export const NEW_GROUP: GroupChoices = {
    name: '',
    groupMode: 'composite',
    houseSystem: DEFAULT_HOUSE_SYSTEM,
    memberIds: [],
};

const AND = ' & ';

export const canJoinGroup = ({ kind }: Chart): boolean => kind !== 'group';

export function jointName(members: readonly Chart[]): string {
    return fittedName(members.map(({ name }) => name).join(AND));
}

/** A name made from the members comes back blank, so that it follows them, and does not keep a deleted one's. */
export function choicesOf(group: Chart, members: readonly Chart[]): GroupChoices {
    const { name, groupMode = NEW_GROUP.groupMode, houseSystem, memberIds } = group;
    const isJoint = isInvalidGroup(group)
        ? name.includes(AND) && members.every((member) => name.split(AND).includes(member.name))
        : name === jointName(members);
    return { name: isJoint ? '' : name, groupMode, houseSystem, memberIds };
}

/** Every chart needs a date and a place. A group borrows its first member's, which no calculation reads. */
export function groupChart(
    { name, groupMode, houseSystem }: GroupChoices,
    members: readonly Chart[],
): Omit<Chart, 'id' | 'createdAt' | 'updatedAt'> {
    const [{ datetimeLocal, utcOffsetMinutes, lat, lon, timeZone }] = members;
    return {
        name: name.trim() || jointName(members),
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
