import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { getDisplayStatus, type Quote, QUOTE_STATUSES, type QuoteStatus } from '@/domain/quote';
import { useToday } from '@/hooks/useToday';
import { showChoice } from '@/stores/dialogStore';
import { useFormats } from '@/stores/profileStore';

import { QUOTE_STATUS_STYLES } from './quoteStatusStyles';

interface QuoteStatusRowProps {
  quote: Quote;
  /** Omit it for a read-only row. */
  onChange?(status: QuoteStatus): void;
}

export function QuoteStatusRow({ quote, onChange }: QuoteStatusRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const displayStatus = getDisplayStatus(quote, useToday());

  async function chooseStatus() {
    Keyboard.dismiss();
    const chosenStatus = await showChoice({
      title: t('quotes.status.title'),
      selectedValue: quote.status,
      choices: QUOTE_STATUSES.map((status) => ({
        value: status,
        label: t(`quotes.status.${status}`),
        icon: QUOTE_STATUS_STYLES[status].icon,
      })),
    });
    if (chosenStatus) onChange?.(chosenStatus);
  }

  return (
    <ListRow
      {...QUOTE_STATUS_STYLES[displayStatus]}
      title={t(`quotes.status.${displayStatus}`)}
      subtitle={t('quotes.issuedOn', { date: formatDate(quote.issueDate) })}
      onPress={onChange && chooseStatus}
      trailing={
        onChange && (
          <AppText variant="bodyStrong" color="primary">
            {t('quotes.status.change')}
          </AppText>
        )
      }
    />
  );
}
