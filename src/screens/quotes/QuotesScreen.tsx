import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NoMatchesState } from '@/components/NoMatchesState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { findCustomer } from '@/database/customers';
import { countQuotes, listQuotes } from '@/database/quoteLists';
import type { QuoteStatus } from '@/domain/quote';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRequirePro } from '@/hooks/useRequirePro';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/routes';
import { createQuote } from '@/services/editQuote';
import { useIsPro } from '@/stores/profileStore';

import { CustomerPicker } from '../customers/CustomerPicker';
import { QuoteRow } from './QuoteRow';
import { QuoteStatusFilter } from './QuoteStatusFilter';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function QuotesScreen({ route, navigation }: ScreenProps<'Quotes'>) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const context = useServiceContext();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<QuoteStatus>();
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);

  const quotes = usePagedQuery(['quotes', customerId, status, query], (session, page) =>
    listQuotes(session, { customerId, status, query }, page),
  );
  const { data: overview } = useDatabaseQuery(['quoteOverview', customerId], async (session) => ({
    counts: await countQuotes(session, customerId),
    customer: customerId ? await findCustomer(session, customerId) : null,
  }));
  const hasQuotes = overview !== undefined && overview.counts.all > 0;

  const addQuote = useAction(async (quotedCustomerId: string | undefined) => {
    setIsPickingCustomer(false);
    if (!(await requirePro('quotes'))) return;
    if (!quotedCustomerId) return setIsPickingCustomer(true);
    navigation.navigate('QuoteEditor', { quoteId: await createQuote(context, quotedCustomerId) });
  });

  function renderEmptyState() {
    if (hasQuotes && query !== '') return <NoMatchesState />;
    const state = hasQuotes ? 'filtered' : isPro ? 'none' : 'locked';
    return (
      <EmptyState
        icon={state === 'locked' ? 'lock-closed' : 'receipt-outline'}
        title={t(`quotes.empty.${state}.title`)}
        message={t(`quotes.empty.${state}.message`)}
      />
    );
  }

  return (
    <Screen
      title={t('quotes.title')}
      subtitle={overview?.customer?.name}
      isScrollable={false}
      headerContent={
        overview?.counts.all !== 0 && (
          <>
            <SearchField
              placeholder={t('quotes.search')}
              value={query}
              onChangeText={setQuery}
              isOnHeader
            />
            <QuoteStatusFilter counts={overview?.counts} value={status} onChange={setStatus} />
          </>
        )
      }
      footer={
        <Button
          label={t(isPro || hasQuotes ? 'quotes.add' : 'quotes.locked.unlock')}
          icon={isPro ? 'add' : 'lock-closed'}
          onPress={() => addQuote.run(customerId)}
        />
      }
    >
      <PagedList
        query={quotes}
        header={hasQuotes && !isPro ? <ReadOnlyNotice /> : undefined}
        emptyState={renderEmptyState()}
        renderRow={(quote) => (
          <QuoteRow
            quote={quote}
            today={today}
            showsCustomer={!customerId}
            onPress={() => navigation.navigate('QuoteEditor', { quoteId: quote.id })}
          />
        )}
      />
      {isPickingCustomer && (
        <CustomerPicker
          onSelect={(customer) => addQuote.run(customer.id)}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
    </Screen>
  );
}
