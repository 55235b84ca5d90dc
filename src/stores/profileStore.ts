import { create } from 'zustand';

import { getProfile } from '@/database/profile';
import { isAnyTableChanged } from '@/database/tableNames';
import { isPro } from '@/domain/proPolicy';
import type { Profile } from '@/domain/profile';
import { setLanguage } from '@/i18n';
import { createFormats, type Formats } from '@/i18n/formats';
import type { ServiceContext } from '@/services/serviceContext';

interface ProfileState {
  profile: Profile;
  formats: Formats;
}

/** A read-only copy of the profile row. Write through `updateProfile`; the store follows. */
const useProfileStore = create<{ state: ProfileState | null }>(() => ({ state: null }));

function requireState(state: ProfileState | null): ProfileState {
  if (!state) throw new Error('The profile was read before connectProfileStore resolved');
  return state;
}

export async function connectProfileStore({ database, device }: ServiceContext): Promise<void> {
  async function loadProfile() {
    const profile = await getProfile(database);
    // Any delete reports every table as changed; an equal profile must not re-render the app.
    if (JSON.stringify(profile) === JSON.stringify(useProfileStore.getState().state?.profile))
      return;
    setLanguage(profile.language);
    useProfileStore.setState({
      state: { profile, formats: createFormats(profile, device.shell.getLocale()) },
    });
  }

  await loadProfile();
  database.subscribeToChanges((change) => {
    if (isAnyTableChanged(change, ['profile'])) void loadProfile();
  });
}

export function useProfile(): Profile {
  return useProfileStore(({ state }) => requireState(state).profile);
}

export function useFormats(): Formats {
  return useProfileStore(({ state }) => requireState(state).formats);
}

export function useIsPro(): boolean {
  return useProfileStore(({ state }) => isPro(requireState(state).profile.proSource));
}

/** `system` until the profile has loaded. */
export function useThemeChoice(): Profile['theme'] {
  return useProfileStore(({ state }) => state?.profile.theme ?? 'system');
}
