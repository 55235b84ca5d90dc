import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAction } from '@/hooks/useAction';
import { useRequirePro } from '@/hooks/useRequirePro';

/** Tells the free tier why Today lists no services. */
export function PlansOfferCard() {
  const { t } = useTranslation();
  const requirePro = useRequirePro();
  const openPaywall = useAction(() => requirePro('plans'));
  return (
    <Card
      title={t('today.offer.title')}
      action={<Badge tone="primary" icon="lock-closed" label={t('common.pro')} />}
    >
      <AppText color="textSecondary">{t('today.offer.message')}</AppText>
      <Button variant="secondary" label={t('today.offer.action')} onPress={openPaywall.run} />
    </Card>
  );
}
