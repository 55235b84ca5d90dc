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

async function startApp(device: DeviceAdapters): Promise<StartupState> {
  try {
    const context = await openServiceContext(device);
    await connectProfileStore(context);
    return { status: 'ready', context, queryClient: createQueryClient(context.database) };
  } catch (error) {
    setLanguage(selectLanguage(device.shell.getLocale().languageTags));
    return { status: 'failed', error };
  }
}

export function useStartup(device: DeviceAdapters): StartupState & { retry(): void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    void startApp(device).then(setState);
  }, [device, attemptCount]);

  function retry() {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retry };
}
