import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { QuoteDraft } from '@/domain/quote';
import { calculateQuoteTotals } from '@/domain/quoteTotals';
import { describeTax } from '@/i18n/quoteTexts';
import { useFormats } from '@/stores/profileStore';
import type { TextVariant } from '@/theme';

export function QuoteTotalsTable({ quote }: { quote: QuoteDraft }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { subtotal, tax, total } = calculateQuoteTotals(quote);

  function renderAmount(label: string, amount: string, variant: TextVariant = 'body') {
    return (
      <Row wrap justify="space-between" accessible>
        <AppText variant={variant}>{label}</AppText>
        <AppText variant={variant}>{formats.formatMoney(amount, quote.currency)}</AppText>
      </Row>
    );
  }

  return (
    <Stack gap="sm">
      {renderAmount(t('quotes.totals.subtotal'), subtotal)}
      {renderAmount(describeTax(quote.taxPct, t, formats), tax)}
      <Divider />
      {renderAmount(t('quotes.totals.total'), total, 'cardTitle')}
    </Stack>
  );
}
