/** Typed ecliptic longitudes: `84.15`, `24 Gem 09`, `24°09′ Gémeaux`, `♊ 24 09`. */
import { foldText } from './fold-text';
import { readAroundWord, type AngleProblem } from './read-angle';
import { accept, refuse, splitSign, tidy, type Reading } from './reading';

/** `ambiguous-sign`: `Ca` starts two names. `past-sign-end`: 30° or more beside a sign. */
export type ZodiacProblem = AngleProblem | 'unknown-sign' | 'ambiguous-sign' | 'past-sign-end';

/** For each language, the twelve names from Aries to Pisces. */
type SignNames = readonly (readonly string[])[];

const GLYPHS = [...'♈♉♊♋♌♍♎♏♐♑♒♓'];
const RETROGRADE_MARK = /([^a-z])(?:rx?|℞)$/;

function signsStartingWith(word: string, signNames: SignNames): number[] {
    return GLYPHS.flatMap((glyph, sign) =>
        glyph === word || signNames.some((names) => foldText(names[sign]).startsWith(word)) ? sign : [],
    );
}

/** Degrees from 0° Aries, under 360. A sign's name can be cut short, as long as it starts no other. */
export function readEclipticLongitude(text: string, signNames: SignNames): Reading<number, ZodiacProblem> {
    const typed = tidy(text);
    if (!typed) return refuse('empty');
    const { sign, rest } = splitSign(typed.replace(RETROGRADE_MARK, '$1'));
    const angle = readAroundWord(rest);
    if (!angle.ok) return angle;
    const { size, word } = angle.value;
    if (sign === -1 || size >= 360) return refuse('out-of-range');
    if (!word) return accept(size);
    const signs = signsStartingWith(word, signNames);
    if (signs.length !== 1) return refuse(signs.length === 0 ? 'unknown-sign' : 'ambiguous-sign');
    return size < 30 ? accept(signs[0] * 30 + size) : refuse('past-sign-end');
}
