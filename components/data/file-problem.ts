import type { TFunction } from 'i18next';
import { countText } from '@/i18n/format';
import { FILE_LIMITS, FileError } from '@/records/file-text';

/** Why a file was refused, and what to do about it. `wanted` is what it should have held. */
export function fileProblemText(t: TFunction, error: unknown, wanted: 'backup' | 'charts'): string {
    if (!(error instanceof FileError)) return t('data.file.unreadable');
    if (error.code === 'foreign') return t(`data.file.foreign.${wanted}`);
    if (error.where) return t('data.file.invalidAt', { where: error.where });
    return t(`data.file.${error.code}`, limitsText(t));
}

export function limitsText(t: TFunction): { megabytes: number; charts: string } {
    return { megabytes: FILE_LIMITS.bytes / 1e6, charts: countText(t, FILE_LIMITS.charts) };
}
