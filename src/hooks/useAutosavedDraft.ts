import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

/**
 * Shows each change at once and passes it to `save`, which must write in call order.
 * A change that fails to save stays in the draft and goes with every later write.
 */
export function useAutosavedDraft<Stored extends Draft, Draft extends object>(
  stored: Stored,
  save: (changes: Partial<Draft>) => Promise<void>,
) {
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [saveError, setSaveError] = useState<unknown>(null);
  const unsavedChangesRef = useRef<Partial<Draft> | null>(null);

  // A screen above this one can change the record, and saved edits would then hide that change.
  useFocusEffect(useCallback(() => () => setEdits(unsavedChangesRef.current ?? {}), []));

  /** Rejects if the unsaved changes cannot be written. */
  async function flushChanges() {
    const changes = unsavedChangesRef.current;
    if (!changes) return;
    await save(changes);
    if (unsavedChangesRef.current === changes) unsavedChangesRef.current = null;
    setSaveError(null);
  }

  function saveChanges() {
    flushChanges().catch(setSaveError);
  }

  function changeDraft(changes: Partial<Draft>) {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
    unsavedChangesRef.current = { ...unsavedChangesRef.current, ...changes };
    saveChanges();
  }

  const draft: Stored = { ...stored, ...edits };
  return { draft, saveError, changeDraft, saveChanges, flushChanges };
}
