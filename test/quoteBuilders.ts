import { createQuoteLine } from '@/domain/quote';
import { insertDraftQuote } from '@/services/editQuote';

import { addCustomer } from './testContext';

export function buildLine({ database }, fields = {}) {
  const defaults = { kind: 'item', description: 'Door gasket', unitPrice: '10' };
  return createQuoteLine(database.createId(), { ...defaults, ...fields });
}

/** Needs a Pro context. `lines` may be partial. Adds a customer too, unless `customerId` is given. */
export async function addQuote(context, { customerId = undefined, lines = [], ...fields } = {}) {
  const quoteFields = {
    ...fields,
    customerId: customerId ?? (await addCustomer(context)),
    lines: lines.map((line) => buildLine(context, line)),
  };
  return context.database.runTransaction((session) => insertDraftQuote(session, quoteFields));
}
