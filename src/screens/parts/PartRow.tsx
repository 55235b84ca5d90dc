import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import type { Part } from '@/domain/part';
import { useFormats } from '@/stores/profileStore';
import { spacing } from '@/theme';

import { StockBadge } from './StockBadge';

export function PartRow({ part, onPress }: { part: Part; onPress(): void }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormats();
  const price = part.unitPrice && formatMoney(part.unitPrice, part.currency);
  const qty = formatQuantity(part.qty);
  return (
    <ListRow
      title={part.name}
      subtitle={[part.code, price].filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={
        <Row wrap justify="flex-end" style={styles.stock}>
          <StockBadge part={part} />
          <AppText
            variant="figure"
            align="right"
            aria-label={t('parts.stockQty', { qty })}
            style={styles.qty}
          >
            {qty}
          </AppText>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  stock: { maxWidth: '50%', rowGap: 0, paddingVertical: spacing.sm },
  qty: { minWidth: spacing.xl },
});
