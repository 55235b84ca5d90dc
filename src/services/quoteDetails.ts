import type { Session } from '@/database/connection';
import { findCustomer } from '@/database/customers';
import { findJob } from '@/database/jobs';
import { getProfile } from '@/database/profile';
import { findQuote } from '@/database/quotes';
import { findSystem } from '@/database/systems';
import { buildQuoteDocument } from '@/documents/quoteDocument';
import type { Customer } from '@/domain/customer';
import type { Job } from '@/domain/job';
import { findPrintBlocker, type Quote } from '@/domain/quote';
import type { System } from '@/domain/system';
import { LocalizedError } from '@/i18n/errors';

import type { DocumentLoader } from './shareDocument';

export interface QuoteDetails {
  quote: Quote;
  customer: Customer;
  system: System | null;
  startedJob: Job | null;
}

/** A cancelled job does not count, so that the quote can start another. */
export async function findStartedJob(session: Session, quote: Quote): Promise<Job | null> {
  const job = quote.startedJobId ? await findJob(session, quote.startedJobId) : null;
  return job?.status === 'cancelled' ? null : job;
}

export async function loadQuoteDetails(
  session: Session,
  quoteId: string,
): Promise<QuoteDetails | null> {
  const quote = await findQuote(session, quoteId);
  const customer = quote && (await findCustomer(session, quote.customerId));
  if (!quote || !customer) return null;
  return {
    quote,
    customer,
    system: quote.systemId ? await findSystem(session, quote.systemId) : null,
    startedJob: await findStartedJob(session, quote),
  };
}

export function createQuoteLoader(quoteId: string): DocumentLoader {
  return async (session, locale) => {
    const details = await loadQuoteDetails(session, quoteId);
    if (!details) return null;
    const blocker = findPrintBlocker(details.quote);
    if (blocker) {
      const message = `quoteId=${quoteId} cannot be printed: blocker=${blocker}`;
      throw new LocalizedError(message, `quotes.blockers.${blocker}`);
    }
    return buildQuoteDocument({ ...details, profile: await getProfile(session) }, locale);
  };
}
