import { MAXIMUM_FILE_MEGABYTES, MAXIMUM_ROW_COUNT } from '@/domain/spreadsheets/sheet';
import { LocalizedError } from '@/i18n/errors';

export function createSizeLimitError(sizeBytes: number): LocalizedError {
  return new LocalizedError(
    `sizeBytes=${sizeBytes} exceeds the limit`,
    'spreadsheets.refusal.tooLarge',
    { limit: MAXIMUM_FILE_MEGABYTES },
  );
}

export function createRowLimitError(rowCount: number): LocalizedError {
  return new LocalizedError(
    `rowCount=${rowCount} exceeds the limit`,
    'spreadsheets.refusal.tooManyRows',
    { limit: MAXIMUM_ROW_COUNT },
  );
}

/** Rejects one row. Its `message` is already in the user's language, as a field error is. */
export class RowError extends Error {}
