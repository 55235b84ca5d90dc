/** From a job's faults to a quote, and from an accepted quote to a job. */
import { getSystem } from '@/database/systems';
import { addJobPart } from '@/database/jobParts';
import { getJob } from '@/database/jobs';
import { assertPro, getProfile } from '@/database/profile';
import { findQuoteBySourceJob, getQuote, updateQuote } from '@/database/quotes';
import type { DocumentLocale } from '@/documents/printableDocument';
import { hasFault } from '@/domain/checklist';
import type { JobKind } from '@/domain/job';
import { createQuoteLine, type Quote } from '@/domain/quote';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/textLimits';
import { describeLineQty } from '@/i18n/quoteTexts';

import { insertDraftQuote } from './editQuote';
import { findStartedJob } from './quoteDetails';
import type { ServiceContext } from './serviceContext';
import { createDocumentLocale } from './shareDocument';
import { insertStartedJob } from './startJob';

/** Gives the job's quote, which is created with one unpriced lump sum per fault if there is none. */
export function quoteJobFaults(context: ServiceContext, jobId: string): Promise<string> {
  return context.database.runTransaction(async (session) => {
    const existingQuote = await findQuoteBySourceJob(session, jobId);
    if (existingQuote) return existingQuote.id;

    const { t } = createDocumentLocale(context, await getProfile(session));
    const job = await getJob(session, jobId);
    const system = await getSystem(session, job.systemId);
    const lines = job.checklist.filter(hasFault).map(({ text, faultNote }) =>
      createQuoteLine(session.createId(), {
        kind: 'item',
        unit: 'lump',
        description: t('documents.labelledValue', { label: text, value: faultNote.trim() }),
      }),
    );
    return insertDraftQuote(session, {
      customerId: system.customerId,
      systemId: system.id,
      sourceJobId: jobId,
      subject: t('quotes.faults.subject', { system: system.label }),
      lines,
    });
  });
}

/** The quote's number, and the work and materials that the job's part list cannot hold. */
function buildJobNotes(quote: Quote, { t, formats }: DocumentLocale): string {
  const lineTexts = quote.lines
    .filter((line) => line.kind !== 'labour' && line.partId === null && line.description.trim())
    .map((line) => {
      const qtyText = line.unit === 'lump' ? '' : ` (${describeLineQty(line, t, formats)})`;
      return `• ${line.description.trim()}${qtyText}`;
    });
  return [t('quotes.numberedTitle', { number: quote.number }), quote.subject.trim(), ...lineTexts]
    .filter(Boolean)
    .join('\n')
    .slice(0, MAXIMUM_NOTE_LENGTH);
}

/** Gives the quote's job, which is started with the quoted parts if there is none. */
export function startQuoteJob(
  context: ServiceContext,
  quoteId: string,
  { systemId, kind }: { systemId: string; kind: JobKind },
): Promise<string> {
  return context.database.runTransaction(async (session) => {
    await assertPro(session, 'quotes');
    const quote = await getQuote(session, quoteId);
    if (quote.status !== 'accepted') {
      throw new Error(`quoteId=${quoteId} has status=${quote.status}, expected accepted`);
    }
    const startedJob = await findStartedJob(session, quote);
    if (startedJob) return startedJob.id;
    if ((await getSystem(session, systemId)).customerId !== quote.customerId) {
      throw new Error(`systemId=${systemId} does not belong to customerId=${quote.customerId}`);
    }

    const notes = buildJobNotes(quote, createDocumentLocale(context, await getProfile(session)));
    const jobId = await insertStartedJob(session, { systemId, kind, notes });
    for (const { partId, qty } of quote.lines) {
      if (partId) await addJobPart(session, jobId, partId, qty);
    }
    await updateQuote(session, quote, { startedJobId: jobId });
    return jobId;
  });
}
