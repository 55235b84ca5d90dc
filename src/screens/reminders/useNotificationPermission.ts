import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/device/media';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServiceContext } from '@/hooks/useServiceContext';
import { requestNotificationPermission } from '@/services/reminderNotifications';

interface NotificationPermission {
  /** `undefined` until the phone has answered. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
}

/** Reads the status again on return from Settings or from another screen, which may have asked. */
export function useNotificationPermission(): NotificationPermission {
  const context = useServiceContext();
  const { notifications } = context.device;
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (isFocused) void notifications.getPermissionStatus().then(setStatus);
  }, [notifications, isFocused]);
  useOnForeground(() => void notifications.getPermissionStatus().then(setStatus));

  return {
    status,
    requestPermission: () => requestNotificationPermission(context).then(setStatus),
  };
}
