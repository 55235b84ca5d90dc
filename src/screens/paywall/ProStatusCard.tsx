import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { FREE_CUSTOMER_LIMIT } from '@/domain/proPolicy';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { restorePro } from '@/services/entitlement';
import { runWithProgress, showAlert } from '@/stores/dialogStore';
import { useIsPro, useProfile } from '@/stores/profileStore';

import { describeStoreOutcome } from './storeMessages';

export function ProStatusCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { proSource } = useProfile();
  const isPro = useIsPro();
  const restoreAction = useAction(async () => {
    const result = await runWithProgress(t('paywall.contactingStore'), () => restorePro(context));
    if (result !== 'cancelled') await showAlert(describeStoreOutcome(result, t));
  });

  return (
    <ListCard>
      <ListRow
        icon={isPro ? 'checkmark-circle' : 'sparkles'}
        tone={isPro ? 'success' : 'warning'}
        title={isPro ? t('paywall.title') : t('paywall.upgrade')}
        subtitle={t(`paywall.status.${proSource}`, { limit: FREE_CUSTOMER_LIMIT })}
        onPress={isPro ? undefined : () => navigation.navigate('Paywall', {})}
      />
      <ListRow
        icon="refresh"
        title={t('paywall.restore')}
        trailing={null}
        onPress={restoreAction.run}
      />
    </ListCard>
  );
}
