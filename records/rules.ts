/** The vocabulary in which each record's rules are written. */
import { daysInMonth, isSupportedDate } from '@/astronomy/calendar';
import type { Bounds } from './limits';

export type FieldProblemCode = 'missing' | 'invalid' | 'tooLong' | 'outOfRange' | 'dateOutOfRange';

export interface FieldProblem {
    /** A path, such as `name` or `place.lat`. */
    field: string;
    code: FieldProblemCode;
}

/** Gives a clean copy of a value, which may be trusted only if nothing was added to `problems`. */
export type Rule<T> = (value: unknown, field: string, problems: FieldProblem[]) => T;
export type FieldRules<T> = { [Field in keyof Required<T>]: Rule<T[Field]> };

export class InvalidRecordError extends Error {
    constructor(readonly problems: FieldProblem[]) {
        super(problems.map(({ field, code }) => `${field}: ${code}`).join(', '));
        this.name = 'InvalidRecordError';
    }
}

export function problemsOf(rule: Rule<unknown>, value: unknown): FieldProblem[] {
    const problems: FieldProblem[] = [];
    rule(value, '', problems);
    return problems;
}

/** A copy with known fields only, always in the same order, so that equal records have equal JSON. */
export function validated<T>(rule: Rule<T>, value: unknown): T {
    const problems: FieldProblem[] = [];
    const clean = rule(value, '', problems);
    if (problems.length > 0) throw new InvalidRecordError(problems);
    return clean;
}

export function isObject(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function judged<T>(judge: (value: unknown) => FieldProblemCode | undefined): Rule<T> {
    return (value, field, problems) => {
        const code = value === undefined || value === null ? 'missing' : judge(value);
        if (code) problems.push({ field, code });
        return value as T;
    };
}

const accepting = <T>(accepts: (value: unknown) => boolean): Rule<T> =>
    judged((value) => (accepts(value) ? undefined : 'invalid'));

const anyObject = accepting(isObject);

export const flag = accepting<boolean>((value) => typeof value === 'boolean');

export const oneOf = <T>(choices: readonly T[]): Rule<T> => accepting((value) => choices.includes(value as T));

export function text({ min, max }: Bounds): Rule<string> {
    return judged((value) => {
        if (typeof value !== 'string' || value.includes('\0')) return 'invalid';
        if (value.trim().length < min) return 'missing';
        return value.length > max && [...value].length > max ? 'tooLong' : undefined;
    });
}

function bounded({ min, max }: Bounds, isNumber: (value: number) => boolean): Rule<number> {
    return judged((value) => {
        if (typeof value !== 'number' || !isNumber(value)) return 'invalid';
        return value < min || value > max ? 'outOfRange' : undefined;
    });
}

export const decimal = (bounds: Bounds): Rule<number> => bounded(bounds, Number.isFinite);
export const integer = (bounds: Bounds): Rule<number> => bounded(bounds, Number.isInteger);

/** An id, a dictionary key or a zone's name. */
export const identifier = text({ min: 1, max: 200 });

const DATE = String.raw`(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d`;

function dated(pattern: string, isInRange: (iso: string) => boolean = () => true): Rule<string> {
    const form = new RegExp(`^${pattern}$`);
    return judged((value) => {
        const parts = typeof value === 'string' && form.exec(value);
        if (!parts || (+parts[3] > 28 && +parts[3] > daysInMonth(+parts[1], +parts[2]))) return 'invalid';
        return isInRange(parts[0]) ? undefined : 'dateOutOfRange';
    });
}

export const calendarDate = dated(DATE);
export const ephemerisDate = dated(DATE, isSupportedDate);
export const clockTime = dated(DATE + TIME, isSupportedDate);
/** As `toISOString` writes it, so that instants sort as text. */
export const instant = dated(String.raw`${DATE}${TIME}\.\d{3}Z`);

export function optional<T>(rule: Rule<T>): Rule<T | undefined> {
    return (value, field, problems) =>
        value === undefined || value === null ? undefined : rule(value, field, problems);
}

export function listOf<T>(item: Rule<T>, maxItems: number = Infinity): Rule<T[]> {
    const list = judged((value) =>
        !Array.isArray(value) ? 'invalid' : value.length > maxItems ? 'tooLong' : undefined,
    );
    return (value, field, problems) => {
        list(value, field, problems);
        return Array.isArray(value) ? value.map((each) => item(each, field, problems)) : [];
    };
}

/** `conflictOf` names a field that contradicts the others. It is asked only when each is sound by itself. */
export function shape<T>(fields: FieldRules<T>, conflictOf?: (record: T) => (keyof T & string) | undefined): Rule<T> {
    const rules = Object.entries<Rule<unknown>>(fields).map(([name, rule]) => ({ name, rule }));
    return (value, field, problems) => {
        const problemsBefore = problems.length;
        anyObject(value, field, problems);
        if (!isObject(value)) return value as T;

        const prefix = field && `${field}.`;
        const clean: Record<string, unknown> = {};
        for (const { name, rule } of rules) {
            const kept = rule(value[name], prefix + name, problems);
            if (kept !== undefined) clean[name] = kept;
        }
        const conflict = problems.length === problemsBefore && conflictOf?.(clean as T);
        if (conflict) problems.push({ field: prefix + conflict, code: 'invalid' });
        return clean as T;
    };
}
