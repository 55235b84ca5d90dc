import { useTranslation } from 'react-i18next';

import { updateProfile } from '@/database/profile';
import type { Profile } from '@/domain/profile';
import { showErrorAlert } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';

/** Saves each change at once. Unlike `useAction`, it queues a change made during a save. */
export function useSaveSettings(): (changes: Partial<Profile>) => void {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  return (changes) => {
    updateProfile(database, changes).catch((error: unknown) => showErrorAlert(error, t));
  };
}
