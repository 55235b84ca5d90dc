import type { Session } from '@/database/connection';
import type { DocumentLocale } from '@/documents/printableDocument';
import type { Profile } from '@/domain/profile';

import type { ImportRow } from './importRow';

export type RecordKind = 'customers' | 'systems' | 'parts';
export type ChangeStatus = 'added' | 'updated' | 'unchanged';

/** What the import does to one record, as the preview shows it. */
export interface PlannedChange {
  kind: RecordKind;
  status: ChangeStatus;
  title: string;
  /** Deferred, because formatting is slow and the preview shows only the first records. */
  listDetails(): string[];
}

/** Collects the rows in memory, so that the preview and the commit share one logic. */
export interface ImportPlan {
  /** Throws `RowError` without changing the plan. */
  addRow(row: ImportRow): void;
  listChanges(): PlannedChange[];
  write(session: Session, onProgress: (fraction: number) => void): Promise<void>;
}

export type PlanContext = DocumentLocale & { profile: Profile };

/** A record with the values that it will have. `stored` is `null` for a new one. */
export interface PlannedRecord<Fields> {
  id: string;
  fields: Fields;
  stored: Fields | null;
}

export function getChangeStatus<Fields extends object>({
  fields,
  stored,
}: PlannedRecord<Fields>): ChangeStatus {
  if (!stored) return 'added';
  const fieldNames = Object.keys(fields) as (keyof Fields)[];
  return fieldNames.every((name) => fields[name] === stored[name]) ? 'unchanged' : 'updated';
}

export function addToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

const BATCH_SIZE = 500;

/** Lets the screen draw the progress between batches. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void> | void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    onProgress(offset / items.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
    await processBatch(items.slice(offset, offset + BATCH_SIZE));
  }
}
