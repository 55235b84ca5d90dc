import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { FREE_CUSTOMER_LIMIT } from '@/domain/proPolicy';
import { useAction } from '@/hooks/useAction';
import { useRequirePro } from '@/hooks/useRequirePro';

/** Shows the free tier's limit before the user runs into it. */
export function FreeLimitCard({ customerCount }: { customerCount: number }) {
  const { t } = useTranslation();
  const requirePro = useRequirePro();
  const openPaywall = useAction(() => requirePro('unlimitedCustomers'));
  const isLimitReached = customerCount >= FREE_CUSTOMER_LIMIT;
  const values = { used: customerCount, limit: FREE_CUSTOMER_LIMIT };
  return (
    <ListCard>
      <ListRow
        title={t(
          isLimitReached ? 'customers.freeLimit.reached' : 'customers.freeLimit.used',
          values,
        )}
        subtitle={t('customers.freeLimit.hint')}
        icon={isLimitReached ? 'lock-closed' : 'sparkles'}
        tone={isLimitReached ? 'warning' : 'info'}
        onPress={openPaywall.run}
      />
    </ListCard>
  );
}
