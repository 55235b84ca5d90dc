import { useEffect } from 'react';

import { useServiceContext } from '@/hooks/useServiceContext';
import { applyEntitlementEvent, unlockLegacyPro } from '@/services/entitlement';

// After a failure the stored entitlement applies, and the store is asked again at the next launch.
function keepStoredEntitlement() {}

export function useEntitlementSync(): void {
  const context = useServiceContext();
  useEffect(() => {
    unlockLegacyPro(context).catch(keepStoredEntitlement);
    return context.device.billing.subscribeToEntitlement((event) => {
      applyEntitlementEvent(context, event).catch(keepStoredEntitlement);
    });
  }, [context]);
}
