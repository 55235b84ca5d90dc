import type { Session } from '@/database/connection';
import { allocateDocumentNumber } from '@/database/numberSequences';
import { assertPro, getProfile } from '@/database/profile';
import {
  findLastRates,
  getQuote,
  insertQuote,
  type NewQuote,
  updateQuote,
} from '@/database/quotes';
import { addCalendarDays, toCalendarDate } from '@/domain/calendarDate';
import { DEFAULT_VALIDITY_DAYS, type QuoteDraft } from '@/domain/quote';

import type { ServiceContext } from './serviceContext';

type DraftFields = Pick<NewQuote, 'customerId'> & Partial<NewQuote>;

/** Call inside a transaction. The rates default to those of the last quote in the currency. */
export async function insertDraftQuote(session: Session, fields: DraftFields): Promise<string> {
  await assertPro(session, 'quotes');
  const currency = fields.currency ?? (await getProfile(session)).currency;
  const lastRates = await findLastRates(session, currency);
  const now = new Date();
  const issueDate = toCalendarDate(now);
  return insertQuote(session, {
    number: await allocateDocumentNumber(session, 'quote', now.getFullYear()),
    status: 'draft',
    issueDate,
    validUntil: addCalendarDays(issueDate, DEFAULT_VALIDITY_DAYS),
    currency,
    calloutFee: lastRates?.calloutFee ?? '0',
    taxPct: lastRates?.taxPct ?? '0',
    systemId: null,
    sourceJobId: null,
    startedJobId: null,
    subject: '',
    notes: '',
    lines: [],
    ...fields,
  });
}

export function createQuote({ database }: ServiceContext, customerId: string): Promise<string> {
  return database.runTransaction((session) => insertDraftQuote(session, { customerId }));
}

/** The copy is a draft with its own number and dates, and no linked jobs. */
export function duplicateQuote({ database }: ServiceContext, quoteId: string): Promise<string> {
  return database.runTransaction(async (session) => {
    const quote = await getQuote(session, quoteId);
    const { customerId, systemId, subject, currency, calloutFee, taxPct, notes } = quote;
    const lines = quote.lines.map((line) => ({ ...line, id: session.createId() }));
    const fields = { customerId, systemId, subject, currency, calloutFee, taxPct, notes, lines };
    return insertDraftQuote(session, fields);
  });
}

/** A change of customer drops the links to the previous customer's system and jobs. */
export function saveQuote(
  { database }: ServiceContext,
  quoteId: string,
  changes: Partial<QuoteDraft>,
): Promise<void> {
  return database.runTransaction(async (session) => {
    await assertPro(session, 'quotes');
    const quote = await getQuote(session, quoteId);
    const isSameCustomer = (changes.customerId ?? quote.customerId) === quote.customerId;
    const links = isSameCustomer ? {} : { systemId: null, sourceJobId: null, startedJobId: null };
    await updateQuote(session, quote, { ...links, ...changes });
  });
}
