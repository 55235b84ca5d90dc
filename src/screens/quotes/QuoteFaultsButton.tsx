import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { findQuoteBySourceJob } from '@/database/quotes';
import { hasFault } from '@/domain/checklist';
import type { Job } from '@/domain/job';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import { quoteJobFaults } from '@/services/quoteJobs';
import { useIsPro } from '@/stores/profileStore';

export function QuoteFaultsButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { data: quote } = useDatabaseQuery(['jobQuote', job.id], (session) =>
    findQuoteBySourceJob(session, job.id),
  );
  const openQuote = useAction(async () => {
    navigation.navigate('QuoteEditor', { quoteId: await quoteJobFaults(context, job.id) });
  });

  const count = job.checklist.filter(hasFault).length;
  if (count === 0) return null;
  return (
    <Button
      label={
        quote
          ? t('quotes.faults.open', { number: quote.number })
          : t('quotes.faults.create', { count })
      }
      icon={isPro || quote ? 'receipt-outline' : 'lock-closed'}
      variant="secondary"
      onPress={openQuote.run}
    />
  );
}
