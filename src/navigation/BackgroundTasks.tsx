import { useEffect } from 'react';

import { useServiceContext } from '@/hooks/useServiceContext';
import { usePendingPhotoRecovery } from '@/screens/archive/usePendingPhotoRecovery';
import { useManualIndexing } from '@/screens/library/useManualIndexing';
import { useEntitlementSync } from '@/screens/paywall/useEntitlementSync';
import { useReminderNotifications } from '@/screens/reminders/useReminderNotifications';
import { deleteOrphanFiles } from '@/services/storedFiles';

const ORPHAN_SWEEP_DELAY_MS = 30_000;

/** Work that belongs to no screen. It mounts after the first screen, so it never delays launch. */
export function BackgroundTasks() {
  const context = useServiceContext();
  useEntitlementSync();
  useReminderNotifications();
  usePendingPhotoRecovery();
  useManualIndexing();

  useEffect(() => {
    // A failed sweep only leaves files for the next launch.
    const timer = setTimeout(
      () => deleteOrphanFiles(context).catch(() => undefined),
      ORPHAN_SWEEP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [context]);

  return null;
}
