import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { setStockInLineQty, type StockInLine } from '@/database/stockIn';
import { addQuantities } from '@/domain/part';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useFormats } from '@/stores/profileStore';

import { PartLineRow } from '../parts/PartLineRow';

export function StockInTally({ lines }: { lines: StockInLine[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormats();
  const { database } = useServiceContext();
  const totalQty = lines.reduce((sum, line) => addQuantities(sum, line.qty), '0');

  if (lines.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="download"
          title={t('scanner.stockIn.emptyTitle')}
          subtitle={t('scanner.stockIn.emptyMessage')}
        />
      </ListCard>
    );
  }
  return (
    <ListCard
      title={t('scanner.stockIn.tally')}
      action={
        <Badge
          label={t('scanner.stockIn.total', { qty: formatQuantity(totalQty) })}
          tone="primary"
        />
      }
    >
      {lines.map((line) => (
        <PartLineRow
          key={line.id}
          line={line}
          detail={t('scanner.stockIn.newQty', {
            qty: formatQuantity(addQuantities(line.stockQty, line.qty)),
          })}
          onChangeQty={(qty) => setStockInLineQty(database, line.id, qty)}
        />
      ))}
    </ListCard>
  );
}
