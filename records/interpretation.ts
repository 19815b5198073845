/** A user's own text for an entry of the dictionary. */
import { LIMITS } from './limits';
import { identifier, instant, oneOf, shape, text } from './rules';
import { LANGUAGES, type Language } from './settings';

const TARGET_TYPES = ['point', 'midpoint', 'picture', 'signHouse', 'planetIn'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export interface Interpretation {
    id: string;
    targetType: TargetType;
    /** A dictionary key: `sun`, `sun/moon`, `sun+moon-mars`, `aries`, `5`, `mars:leo`. */
    targetKey: string;
    lang: Language;
    body: string;
    updatedAt: string;
}

export const INTERPRETATION_BODY_RULE = text(LIMITS.interpretation);

export const INTERPRETATION_RULE = shape<Interpretation>({
    id: identifier,
    targetType: oneOf(TARGET_TYPES),
    targetKey: identifier,
    lang: oneOf(LANGUAGES),
    body: INTERPRETATION_BODY_RULE,
    updatedAt: instant,
});
