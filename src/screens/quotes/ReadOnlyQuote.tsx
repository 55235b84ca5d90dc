import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LabeledValue } from '@/components/LabeledValue';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { hasCalloutFee } from '@/domain/quote';
import { useAction } from '@/hooks/useAction';
import { usePrintAndShare } from '@/hooks/useShareDocument';
import { createQuoteLoader, type QuoteDetails } from '@/services/quoteDetails';
import { useFormats } from '@/stores/profileStore';

import { QuoteLineRow } from './QuoteLineRow';
import { QuoteMenuButton } from './QuoteMenuButton';
import { QuoteStatusRow } from './QuoteStatusRow';
import { QuoteTotalsTable } from './QuoteTotalsTable';
import { ReadOnlyNotice } from './ReadOnlyNotice';

/** A quote that was restored into the free tier. */
export function ReadOnlyQuote({ details }: { details: QuoteDetails }) {
  const { quote, customer, system } = details;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormats();
  const share = useAction(usePrintAndShare());
  const facts = [
    { label: t('quotes.subject'), value: quote.subject.trim() },
    { label: t('documents.system.title'), value: system?.label ?? '' },
    { label: t('quotes.validUntil'), value: formatDate(quote.validUntil) },
    { label: t('quotes.notes'), value: quote.notes.trim() },
  ].filter(({ value }) => value !== '');

  return (
    <Screen
      title={t('quotes.quote')}
      subtitle={`${quote.number} · ${customer.name}`}
      actions={
        <QuoteMenuButton quote={quote} onShare={() => share.run(createQuoteLoader(quote.id))} />
      }
    >
      <ReadOnlyNotice />
      <ListCard>
        <QuoteStatusRow quote={quote} />
      </ListCard>
      <ListCard title={t('quotes.lines.title')}>
        {quote.lines.map((line) => (
          <QuoteLineRow key={line.id} line={line} currency={quote.currency} />
        ))}
        {hasCalloutFee(quote) && (
          <ListRow
            title={t('quotes.calloutFee')}
            trailing={
              <AppText variant="bodyStrong">
                {formatMoney(quote.calloutFee, quote.currency)}
              </AppText>
            }
          />
        )}
      </ListCard>
      <Card>
        <QuoteTotalsTable quote={quote} />
      </Card>
      <Card title={t('quotes.details')}>
        {facts.map((fact) => (
          <LabeledValue key={fact.label} {...fact} />
        ))}
      </Card>
    </Screen>
  );
}
