import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { RestoreResult } from '@/device/billing';
import { useAction } from '@/hooks/useAction';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServiceContext } from '@/hooks/useServiceContext';
import { buyPro, restorePro } from '@/services/entitlement';

import { describeStoreOutcome } from './storeMessages';

export function PurchaseControls() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const [lastResult, setLastResult] = useState<RestoreResult | null>(null);
  const priceQuery = useQuery({
    queryKey: ['proPrice'],
    queryFn: () => context.device.billing.getPrice(),
  });
  const price = priceQuery.isError ? ({ status: 'failed' } as const) : priceQuery.data;
  const buyAction = useAction(async () => setLastResult(await buyPro(context)));
  const restoreAction = useAction(async () => setLastResult(await restorePro(context)));

  function reloadPrice() {
    setLastResult(null);
    void priceQuery.refetch();
  }

  const priceFailure = price && price.status !== 'available' ? price.status : null;
  useOnForeground(() => priceFailure && reloadPrice());
  const outcome = lastResult && lastResult !== 'cancelled' ? lastResult : priceFailure;

  return (
    <>
      {outcome && <Notice {...describeStoreOutcome(outcome, t)} />}
      {price?.status === 'available' ? (
        <Button
          label={t('paywall.buy', { price: price.displayPrice })}
          isLoading={buyAction.isRunning}
          disabled={restoreAction.isRunning}
          onPress={buyAction.run}
        />
      ) : (
        <Button
          label={price ? t('common.retry') : t('paywall.loadingPrice')}
          isLoading={priceQuery.isFetching}
          onPress={reloadPrice}
        />
      )}
      <Button
        label={t('paywall.restore')}
        variant="text"
        isLoading={restoreAction.isRunning}
        disabled={buyAction.isRunning}
        onPress={restoreAction.run}
      />
    </>
  );
}
