import { useEffect, useState } from 'react';

import type { CameraPermission, PermissionStatus } from '@/device/media';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServiceContext } from '@/hooks/useServiceContext';

/** Android also reports `denied` after a dismissed prompt, and a request then prompts again. */
async function requestUnlessGranted(permission: CameraPermission): Promise<PermissionStatus> {
  const status = await permission.getStatus();
  return status === 'granted' ? status : permission.request();
}

/** Asks on mount, and checks again on return from Settings. `null` until the first answer. */
export function useCameraPermission(): boolean | null {
  const { cameraPermission } = useServiceContext().device;
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    requestUnlessGranted(cameraPermission).then(setStatus, () => setStatus('denied'));
  }, [cameraPermission]);
  useOnForeground(() => {
    cameraPermission.getStatus().then(setStatus, () => setStatus('denied'));
  });
  return status === null ? null : status === 'granted';
}
