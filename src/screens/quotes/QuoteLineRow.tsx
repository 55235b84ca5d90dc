import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { findMissingField, type QuoteLine } from '@/domain/quote';
import { calculateLineAmount } from '@/domain/quoteTotals';
import { describeLineQty } from '@/i18n/quoteTexts';
import { useFormats } from '@/stores/profileStore';

interface QuoteLineRowProps {
  line: QuoteLine;
  currency: string;
  onOpen?(lineId: string): void;
}

/** Memoized, so that a keystroke in a long quote renders only the open line. */
export const QuoteLineRow = memo(function QuoteLineRow(props: QuoteLineRowProps) {
  const { line, currency, onOpen } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const missingField = findMissingField(line);
  const unitPrice =
    line.unit !== 'lump' && line.unitPrice && formats.formatMoney(line.unitPrice, currency);
  return (
    <ListRow
      title={line.description.trim() || t(`quotes.kind.${line.kind}`)}
      subtitle={[describeLineQty(line, t, formats), unitPrice].filter(Boolean).join(' × ')}
      onPress={onOpen && (() => onOpen(line.id))}
      trailing={
        line.unitPrice === null ? undefined : (
          <AppText variant="bodyStrong" align="right" style={{ maxWidth: '55%' }}>
            {formats.formatMoney(calculateLineAmount(line, currency), currency)}
          </AppText>
        )
      }
    >
      {missingField && (
        <Row>
          <Badge label={t(`quotes.missing.${missingField}`)} tone="warning" icon="warning" />
        </Row>
      )}
    </ListRow>
  );
});
