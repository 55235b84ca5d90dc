import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { FREE_CUSTOMER_LIMIT, PRO_FEATURES, type ProFeature } from '@/domain/proPolicy';
import { useResumeAfterPaywall } from '@/hooks/useRequirePro';
import type { ScreenProps } from '@/routes';
import { useIsPro } from '@/stores/profileStore';
import { type IconName, spacing } from '@/theme';

import { PurchaseControls } from './PurchaseControls';
import { describeStoreOutcome } from './storeMessages';

const FEATURE_ICONS: Record<ProFeature, IconName> = {
  unlimitedCustomers: 'people',
  plans: 'calendar',
  quotes: 'pricetags',
  documents: 'document-text',
};

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  useResumeAfterPaywall();

  if (isPro) {
    return (
      <Screen
        title={t('paywall.title')}
        footer={<Button label={t('paywall.continue')} onPress={navigation.goBack} />}
      >
        <EmptyState {...describeStoreOutcome('purchased', t)} />
      </Screen>
    );
  }

  const requestedFeature = route.params.feature;
  const features = new Set([requestedFeature ?? PRO_FEATURES[0], ...PRO_FEATURES]);
  return (
    <Screen
      title={t('paywall.title')}
      headerContent={
        <Stack gap="xs" style={{ paddingVertical: spacing.sm }}>
          <AppText variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.2}>
            {t('paywall.headline')}
          </AppText>
          <AppText color="onHeaderSecondary" maxFontSizeMultiplier={1.2}>
            {t('paywall.terms')}
          </AppText>
        </Stack>
      }
      footer={<PurchaseControls />}
    >
      <ListCard>
        {[...features].map((feature) => (
          <ListRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            title={t(`paywall.features.${feature}.title`)}
            subtitle={t(`paywall.features.${feature}.description`, { limit: FREE_CUSTOMER_LIMIT })}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('paywall.alwaysFree')}
      </AppText>
    </Screen>
  );
}
