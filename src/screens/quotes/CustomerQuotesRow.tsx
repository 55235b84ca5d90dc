import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { countQuotes } from '@/database/quoteLists';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsPro } from '@/stores/profileStore';

export function CustomerQuotesRow({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { data: counts } = useDatabaseQuery(['quoteCounts', customerId], (session) =>
    countQuotes(session, customerId),
  );
  const count = counts?.all ?? 0;
  const isLocked = !isPro && count === 0;
  return (
    <ListRow
      title={t('quotes.title')}
      subtitle={count > 0 ? t('quotes.quoteCount', { count }) : t('quotes.empty.none.title')}
      icon="receipt"
      trailing={
        isLocked ? <Badge label={t('common.pro')} tone="primary" icon="lock-closed" /> : undefined
      }
      onPress={() => navigation.navigate('Quotes', { customerId })}
    />
  );
}
