/** Why storage refused. Whatever the code, what was stored is as it was. */
import { InvalidRecordError } from '@/records/rules';

type StorageProblem = 'unreadable' | 'newerVersion' | 'writeFailed' | 'notFound' | 'cancelled';

export class StorageError extends Error {
    constructor(
        readonly code: StorageProblem,
        cause?: unknown,
    ) {
        super(cause instanceof Error ? `${code}: ${cause.message}` : code, { cause });
        this.name = 'StorageError';
    }
}

/** A `catch` handler that gives a code to the platform's own errors. */
export function failAs(code: StorageProblem): (error: unknown) => never {
    return (error) => {
        throw error instanceof StorageError || error instanceof InvalidRecordError
            ? error
            : new StorageError(code, error);
    };
}
