import type { Translate, TranslationKey } from './index';

/** An error with a technical `message` and a translated cause for the user. */
export class LocalizedError extends Error {
  constructor(
    message: string,
    readonly translationKey: TranslationKey,
    readonly values: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

// Neither SQLite's driver nor the file system has an error code for a full disk.
const DISK_FULL_PATTERN = /disk is full|no space left|ENOSPC|enough space|out of space/i;

export function describeCause(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(describeCause(error));
}

export function describeError(error: unknown, t: Translate): string {
  if (error instanceof LocalizedError) return t(error.translationKey, error.values);
  if (isDiskFullError(error)) return t('common.errors.diskFull');
  return t('common.errors.unexpected', { detail: describeCause(error) });
}
