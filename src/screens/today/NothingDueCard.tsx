import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

export function NothingDueCard() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="checkmark-done"
        tone="success"
        title={t('today.nothingDue.title')}
        subtitle={t('today.nothingDue.subtitle')}
      />
    </ListCard>
  );
}
