/** Typed latitudes and longitudes: `48,85`, `48N51`, `48°51′N`, `N 48 51 30`, `0W35`, `4,49 O`. */
import { LIMITS } from './limits';
import { readAroundWord, type AngleProblem } from './read-angle';
import { accept, acceptWithin, refuse, splitSign, tidy, type Reading } from './reading';

/** `wrong-axis`: east or west in a latitude, or the reverse. `sign-conflict`: `-48 N`. */
export type CoordinateProblem = AngleProblem | 'wrong-axis' | 'sign-conflict';

type Axis = 'north-south' | 'east-west';

const DIRECTIONS: { words: string[]; axis: Axis; sign: 1 | -1 }[] = [
    { words: ['n', 'north', 'nord'], axis: 'north-south', sign: 1 },
    { words: ['s', 'south', 'sud'], axis: 'north-south', sign: -1 },
    { words: ['e', 'east', 'est'], axis: 'east-west', sign: 1 },
    { words: ['w', 'west', 'o', 'ouest'], axis: 'east-west', sign: -1 },
];

/** Tidy text whose side is given by a sign, a point of the compass, or both. North and east are positive. */
export function readDirected(text: string, axis: Axis): Reading<number, CoordinateProblem> {
    if (!text) return refuse('empty');
    const { sign, rest } = splitSign(text);
    const angle = readAroundWord(rest);
    if (!angle.ok) return angle;
    const { size, word } = angle.value;
    if (!word) return accept((sign ?? 1) * size);
    const direction = DIRECTIONS.find(({ words }) => words.includes(word));
    if (!direction) return refuse('unreadable');
    if (direction.axis !== axis) return refuse('wrong-axis');
    return sign && sign !== direction.sign ? refuse('sign-conflict') : accept(direction.sign * size);
}

export function readLatitude(text: string): Reading<number, CoordinateProblem> {
    const lat = readDirected(tidy(text), 'north-south');
    return lat.ok ? acceptWithin(lat.value, LIMITS.lat) : lat;
}

export function readLongitude(text: string): Reading<number, CoordinateProblem> {
    const lon = readDirected(tidy(text), 'east-west');
    return lon.ok ? acceptWithin(lon.value, LIMITS.lon) : lon;
}
