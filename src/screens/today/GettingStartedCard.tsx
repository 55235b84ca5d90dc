import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useProfile } from '@/stores/profileStore';

/** First steps, for an installation without customers. */
export function GettingStartedCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessName } = useProfile();
  return (
    <ListCard title={t('today.start.title')}>
      <ListRow
        icon="speedometer"
        title={t('today.start.tools')}
        subtitle={t('today.start.toolsHint')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Tools' })}
      />
      <ListRow
        icon="person-add"
        title={t('today.start.customer')}
        subtitle={t('today.start.customerHint')}
        onPress={() => navigation.navigate('CustomerEditor', {})}
      />
      {businessName === '' && (
        <ListRow
          icon="briefcase"
          title={t('settings.business.setUp')}
          subtitle={t('today.start.businessHint')}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
      )}
      <ListRow
        icon="archive"
        title={t('today.start.restore')}
        subtitle={t('today.start.restoreHint')}
        onPress={() => navigation.navigate('Backup')}
      />
    </ListCard>
  );
}
