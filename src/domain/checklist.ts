import type { ChecklistItem, JobKind } from './job';

export const BUILT_IN_TEMPLATE_IDS = [
  'refrigeration',
  'airConditioning',
  'leakCheck',
  'repair',
  'installation',
] as const;
export const MAXIMUM_CHECKLIST_ITEM_COUNT = 100;

export type BuiltInTemplateId = (typeof BUILT_IN_TEMPLATE_IDS)[number];

export interface ChecklistTemplateFields {
  name: string;
  items: string[];
}

export interface ChecklistTemplate extends ChecklistTemplateFields {
  /** A `BuiltInTemplateId` or a record id. */
  id: string;
  /** A `builtIn` template follows the app's language; an `edited` one can return to that state. */
  source: 'builtIn' | 'edited' | 'custom';
}

const AIR_CONDITIONING_REFRIGERANTS = ['R-32', 'R-410A', 'R-454B', 'R-452B'];

export function isBuiltInTemplateId(id: string): id is BuiltInTemplateId {
  return BUILT_IN_TEMPLATE_IDS.some((builtInId) => builtInId === id);
}

/** The template of a system's first job of `kind`. */
export function selectDefaultTemplateId(kind: JobKind, refrigerantCode: string): BuiltInTemplateId {
  if (kind === 'leakRecheck') return 'leakCheck';
  if (kind !== 'service') return kind;
  return AIR_CONDITIONING_REFRIGERANTS.includes(refrigerantCode)
    ? 'airConditioning'
    : 'refrigeration';
}

export function createChecklist(texts: string[]): ChecklistItem[] {
  return texts.map((text) => ({ text, status: 'pending', faultNote: '' }));
}

export function countPendingItems(checklist: ChecklistItem[]): number {
  return checklist.filter((item) => item.status === 'pending').length;
}

export function hasFault({ status, faultNote }: ChecklistItem): boolean {
  return status === 'checked' && faultNote.trim() !== '';
}
