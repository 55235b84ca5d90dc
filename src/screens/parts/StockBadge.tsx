import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { getStockStatus, type Part } from '@/domain/part';
import { useFormats } from '@/stores/profileStore';

/** Renders nothing unless the part is below its minimum. */
export function StockBadge({ part }: { part: Part }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormats();
  const status = getStockStatus(part);
  if (status === 'sufficient') return null;
  if (status === 'out') {
    return <Badge label={t('parts.status.out')} tone="danger" icon="alert-circle" />;
  }
  const label = t('parts.status.low', { qty: formatQuantity(part.minQty) });
  return <Badge label={label} tone="warning" icon="warning" />;
}
