import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { DeviceAdapters } from '@/device/deviceAdapters';
import { selectLanguage } from '@/domain/profile';
import { setLanguage } from '@/i18n';
import type { ServiceContext } from '@/services/serviceContext';
import { openServiceContext } from '@/services/startup';
import { connectProfileStore } from '@/stores/profileStore';

import { createQueryClient } from './queryClient';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; context: ServiceContext; queryClient: QueryClient };

// Android can recreate the activity, which mounts the app again in the same runtime. A second
// connection would not see the first one's changes, and the two would lock each other out.
const startups = new WeakMap<DeviceAdapters, Promise<StartupState>>();

async function startApp(device: DeviceAdapters): Promise<StartupState> {
  try {
    const context = await openServiceContext(device);
    await connectProfileStore(context);
    return { status: 'ready', context, queryClient: createQueryClient(context.database) };
  } catch (error) {
    startups.delete(device);
    setLanguage(selectLanguage(device.shell.getLocale().languageTags));
    return { status: 'failed', error };
  }
}

export function useStartup(device: DeviceAdapters): StartupState & { retry(): void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const startup = startups.get(device) ?? startApp(device);
    startups.set(device, startup);
    void startup.then(setState);
  }, [device, attemptCount]);

  function retry() {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retry };
}
