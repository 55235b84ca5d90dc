import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Divider } from '@/components/Divider';
import { LabeledValue } from '@/components/LabeledValue';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { Part } from '@/domain/part';
import { useFormats } from '@/stores/profileStore';

import { StockBadge } from './StockBadge';

export function PartSummaryCard({ part }: { part: Part }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormats();
  const qty = formatQuantity(part.qty);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Stack accessible role="group" aria-label={t('parts.stockQty', { qty })}>
          <AppText variant="label" color="textSecondary">
            {t('parts.fields.qty')}
          </AppText>
          <AppText variant="readingLarge">{qty}</AppText>
        </Stack>
        <StockBadge part={part} />
      </Row>
      <Divider />
      <Columns minimumWidth={110}>
        <LabeledValue label={t('parts.fields.minQty')} value={formatQuantity(part.minQty)} />
        <LabeledValue
          label={t('parts.fields.unitPrice')}
          value={part.unitPrice ? formatMoney(part.unitPrice, part.currency) : t('common.notSet')}
        />
      </Columns>
      <LabeledValue label={t('parts.fields.barcode')} value={part.barcode ?? t('common.notSet')} />
    </Card>
  );
}
