import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Stack } from '@/components/Stack';
import type { QuoteSummary } from '@/database/quoteLists';
import type { CalendarDate } from '@/domain/calendarDate';
import { getDisplayStatus } from '@/domain/quote';
import { useFormats } from '@/stores/profileStore';

import { QUOTE_STATUS_STYLES } from './quoteStatusStyles';

interface QuoteRowProps {
  quote: QuoteSummary;
  today: CalendarDate;
  showsCustomer: boolean;
  onPress(): void;
}

export function QuoteRow({ quote, today, showsCustomer, onPress }: QuoteRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormats();
  const status = getDisplayStatus(quote, today);
  const subject = quote.subject.trim();
  return (
    <ListRow
      title={showsCustomer ? quote.customerName : subject || t('quotes.quote')}
      subtitle={showsCustomer ? subject : undefined}
      onPress={onPress}
      trailing={
        <Stack gap="xs" style={{ alignItems: 'flex-end', maxWidth: '55%' }}>
          <AppText variant="cardTitle" align="right">
            {formatMoney(quote.total, quote.currency)}
          </AppText>
          <Badge label={t(`quotes.status.${status}`)} {...QUOTE_STATUS_STYLES[status]} />
        </Stack>
      }
    >
      <AppText variant="caption" color="textSecondary">
        {`${quote.number} · ${formatDate(quote.issueDate).replaceAll(' ', '\u00a0')}`}
      </AppText>
    </ListRow>
  );
}
