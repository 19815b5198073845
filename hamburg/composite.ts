/** The composite of a group: one chart whose every point is the mean of the members'. */
import { distanceDeg, signedDeg, wrapDeg } from '@/astronomy/angles';
import { NO_HOUSES, oppositeOf, type Horoscope } from './horoscope';
import { hamburgCusps } from './houses';
import { POINTS, type PointKey, type Position, type Positions } from './points';

const MERIDIAN_OF: Partial<Record<PointKey, PointKey>> = {
    ascendant: 'midheaven',
    localAscendant: 'localMeridian',
    advancedAscendant: 'advancedMeridian',
};

const mean = (values: readonly number[]): number => values.reduce((sum, value) => sum + value) / values.length;

/** One value from each member; absent unless they all have it. */
function fromAll<Value>(
    members: readonly Horoscope[],
    pick: (member: Horoscope) => Value | undefined,
): Value[] | undefined {
    const values = members.map(pick);
    return values.every((value) => value !== undefined) ? values : undefined;
}

/** On a circle n longitudes have n means, evenly spaced. This is the one with the least squared distance to them. */
export function compositeDeg(lonsDeg: readonly number[]): number {
    const meansDeg = lonsDeg.map((_, turns) => wrapDeg(mean(lonsDeg) + (360 * turns) / lonsDeg.length));
    const spreads = meansDeg.map((meanDeg) => mean(lonsDeg.map((lonDeg) => distanceDeg(lonDeg - meanDeg) ** 2)));
    return meansDeg[spreads.indexOf(Math.min(...spreads))];
}

/** The mean of Ascendants or first cusps that stays about a quarter turn past the composite of their meridians. */
function meanRisingDeg(risingDeg: readonly number[], meridiansDeg?: readonly number[]): number {
    if (!meridiansDeg) return compositeDeg(risingDeg);
    const leadsDeg = risingDeg.map((lonDeg, member) => 90 + signedDeg(lonDeg - meridiansDeg[member] - 90));
    return wrapDeg(compositeDeg(meridiansDeg) + mean(leadsDeg));
}

function lonsDegOf(members: readonly Horoscope[], key?: PointKey): number[] | undefined {
    return key && fromAll(members, ({ positions }) => positions[key]?.lonDeg);
}

function meanPosition(members: readonly Horoscope[], key: PointKey): Position | undefined {
    const lonsDeg = lonsDegOf(members, key);
    if (!lonsDeg) return undefined;
    const lonDeg = meanRisingDeg(lonsDeg, lonsDegOf(members, MERIDIAN_OF[key]));
    const uncertaintyDeg = mean(members.map(({ positions }) => positions[key]?.uncertaintyDeg ?? 0));
    return uncertaintyDeg > 0 ? { lonDeg, uncertaintyDeg } : { lonDeg };
}

/** Each cusp at the members' mean distance from their first, which keeps the houses in order. */
function meanCuspsDeg(
    members: readonly Horoscope[],
    pick: (member: Horoscope) => number[] | undefined,
): number[] | undefined {
    const memberCuspsDeg = fromAll(members, pick);
    if (!memberCuspsDeg) return undefined;
    const firstsDeg = memberCuspsDeg.map(([firstDeg]) => firstDeg);
    const startDeg = meanRisingDeg(firstsDeg, lonsDegOf(members, 'midheaven'));
    return memberCuspsDeg[0].map((_, place) =>
        wrapDeg(startDeg + mean(memberCuspsDeg.map((cuspsDeg) => wrapDeg(cuspsDeg[place] - cuspsDeg[0])))),
    );
}

/** The members must all be cast in the group's house system, with their small bodies if those are wanted. */
export function castComposite(members: readonly Horoscope[]): Horoscope {
    const positions: Positions = {};
    for (const key of POINTS) {
        const position = meanPosition(members, key);
        if (position) positions[key] = position;
    }
    if (positions.node) positions.southNode = oppositeOf(positions.node);
    // The Earth houses need no point, so only a chart without a time lacks them.
    if (members.some(({ hamburgCuspsDeg }) => !hamburgCuspsDeg.earth)) return { positions, ...NO_HOUSES };

    const meridianCuspsDeg = meanCuspsDeg(members, (member) => member.hamburgCuspsDeg.meridian);
    const hamburgCuspsDeg = hamburgCusps(positions, meridianCuspsDeg);
    const ownCuspsDeg = meanCuspsDeg(members, (member) => member.cuspsDeg);
    const fellBackToEqual = ownCuspsDeg !== undefined && members.some((member) => member.fellBackToEqual);
    const cuspsDeg = fellBackToEqual ? hamburgCuspsDeg.ascendant : ownCuspsDeg;
    return { positions, cuspsDeg, fellBackToEqual, hamburgCuspsDeg };
}
