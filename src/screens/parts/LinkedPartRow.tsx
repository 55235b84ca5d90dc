import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { getStockStatus, type Part } from '@/domain/part';
import { useFormats } from '@/stores/profileStore';

import { StockBadge } from './StockBadge';

interface LinkedPartRowProps {
  part: Part;
  trailing?: ReactNode;
  onPress?(): void;
}

/** Shows the stock under the name, which leaves the end of the row to a button. */
export function LinkedPartRow({ part, trailing = null, onPress }: LinkedPartRowProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormats();
  const stock = t('parts.stockQty', { qty: formatQuantity(part.qty) });
  return (
    <ListRow
      title={part.name}
      subtitle={[part.code, stock].filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={onPress}
    >
      {getStockStatus(part) !== 'sufficient' && (
        <Row>
          <StockBadge part={part} />
        </Row>
      )}
    </ListRow>
  );
}
