import { create } from 'zustand';

import type { SystemInput } from '@/i18n/customerSchemas';

export interface SystemDraft {
  input: SystemInput;
  /** A photo in the cache that has not been saved yet. */
  nameplateSourcePath?: string;
}

/** Passes an editor's input, recovered after Android destroyed the activity, to the new editor. */
export const useRecoveredDraftStore = create<{ draft: SystemDraft | null }>(() => ({
  draft: null,
}));
