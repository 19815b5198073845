/** A sensitive point kept for use on any chart. */
import { LIMITS } from './limits';
import { identifier, instant, optional, shape, text } from './rules';

export interface SavedFormula {
    id: string;
    name?: string;
    /** Canonical text, in point keys: `venus+mars-cupido`. */
    formula: string;
    updatedAt: string;
}

export const SAVED_FORMULA_RULE = shape<SavedFormula>({
    id: identifier,
    name: optional(text(LIMITS.name)),
    formula: text(LIMITS.formula),
    updatedAt: instant,
});
