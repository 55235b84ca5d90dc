import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

export function NoLowStockState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="checkmark-circle"
      tone="success"
      title={t('parts.noLowStock.title')}
      message={t('parts.noLowStock.message')}
    />
  );
}
