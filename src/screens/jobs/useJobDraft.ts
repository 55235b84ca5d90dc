import { useRef, useState } from 'react';

import { saveJobDraft } from '@/database/jobs';
import type { Job, JobDraft } from '@/domain/job';
import { useServiceContext } from '@/hooks/useServiceContext';

export interface DraftProps {
  draft: JobDraft;
  onChange(changes: Partial<JobDraft>): void;
}

/**
 * Shows each change at once and writes it through the database's queue, which keeps the order.
 * A change that fails to save stays in the draft and goes with every later write.
 */
export function useJobDraft(job: Job) {
  const { database } = useServiceContext();
  const [edits, setEdits] = useState<Partial<JobDraft>>({});
  const [saveError, setSaveError] = useState<unknown>(null);
  const unsavedChangesRef = useRef<Partial<JobDraft> | null>(null);

  /** Rejects if the unsaved changes cannot be written. */
  async function flushChanges() {
    const changes = unsavedChangesRef.current;
    if (!changes) return;
    await database.runTransaction((session) => saveJobDraft(session, job.id, changes));
    if (unsavedChangesRef.current === changes) unsavedChangesRef.current = null;
    setSaveError(null);
  }

  function saveChanges() {
    flushChanges().catch(setSaveError);
  }

  function changeDraft(changes: Partial<JobDraft>) {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
    unsavedChangesRef.current = { ...unsavedChangesRef.current, ...changes };
    saveChanges();
  }

  return { draft: { ...job, ...edits }, saveError, changeDraft, saveChanges, flushChanges };
}
