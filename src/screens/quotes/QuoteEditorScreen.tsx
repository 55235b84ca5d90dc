import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';
import { loadQuoteDetails } from '@/services/quoteDetails';
import { useIsPro } from '@/stores/profileStore';

import { QuoteEditor } from './QuoteEditor';
import { ReadOnlyQuote } from './ReadOnlyQuote';

export function QuoteEditorScreen({ route }: ScreenProps<'QuoteEditor'>) {
  const { quoteId } = route.params;
  const { t } = useTranslation();
  const isPro = useIsPro();
  const query = useDatabaseQuery(['quote', quoteId], (session) =>
    loadQuoteDetails(session, quoteId),
  );
  return (
    <QueryScreen title={t('quotes.quote')} query={query}>
      {(details) =>
        isPro ? (
          <QuoteEditor key={details.quote.id} details={details} />
        ) : (
          <ReadOnlyQuote details={details} />
        )
      }
    </QueryScreen>
  );
}
