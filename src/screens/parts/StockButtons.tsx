import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { addStock, correctStock } from '@/database/stockMovements';
import { isNegativeQty, MINIMUM_POSITIVE_QTY, type Part } from '@/domain/part';
import { useServiceContext } from '@/hooks/useServiceContext';

import { QtySheet } from './QtySheet';

export function StockButtons({ part }: { part: Part }) {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const [openSheet, setOpenSheet] = useState<'add' | 'correct' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Button
        label={t('parts.correctStock.title')}
        variant="secondary"
        onPress={() => setOpenSheet('correct')}
      />
      <Button label={t('parts.addStock.title')} icon="add" onPress={() => setOpenSheet('add')} />
      {openSheet === 'add' && (
        <QtySheet
          title={t('parts.addStock.title')}
          label={t('parts.addStock.label')}
          initialQty="1"
          minimum={MINIMUM_POSITIVE_QTY}
          onSave={(qty) => database.runTransaction((session) => addStock(session, part.id, qty))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'correct' && (
        <QtySheet
          title={t('parts.correctStock.title')}
          label={t('parts.correctStock.label')}
          hint={t('parts.correctStock.hint')}
          initialQty={isNegativeQty(part.qty) ? '0' : part.qty}
          onSave={(qty) =>
            database.runTransaction((session) => correctStock(session, part.id, qty))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
