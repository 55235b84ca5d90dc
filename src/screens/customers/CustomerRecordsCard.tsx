import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useShareDocument } from '@/hooks/useShareDocument';
import { useIsPro } from '@/stores/profileStore';

import { ArchiveRow } from '../archive/ArchiveRow';
import { CustomerQuotesRow } from '../quotes/CustomerQuotesRow';

export function CustomerRecordsCard({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { shareCustomerSheet } = useShareDocument();
  return (
    <ListCard>
      <ArchiveRow ownerType="customer" ownerId={customerId} />
      <ListRow
        title={t('customers.serials.title')}
        subtitle={t('customers.serials.hint')}
        icon="barcode"
        onPress={() => navigation.navigate('SerialList', { customerId })}
      />
      <CustomerQuotesRow customerId={customerId} />
      <ListRow
        title={t('customers.sheet.title')}
        subtitle={t('customers.sheet.hint')}
        icon="document-text"
        trailing={
          isPro ? (
            <Icon name="share-outline" size={20} color="textSecondary" />
          ) : (
            <Badge label={t('common.pro')} tone="primary" icon="lock-closed" />
          )
        }
        onPress={() => shareCustomerSheet(customerId)}
      />
    </ListCard>
  );
}
