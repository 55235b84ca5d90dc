import { listUsedParts } from '@/database/jobParts';
import { findJob, listOpenSystemJobs, updateOpenJob } from '@/database/jobs';
import { deletePart, getPart } from '@/database/parts';
import { updateProfile } from '@/database/profile';
import { findQuote } from '@/database/quotes';
import { ProRequiredError } from '@/domain/proPolicy';

import { addClosedJob } from '../../test/jobBuilders';
import { addPart } from '../../test/partBuilders';
import { addQuote } from '../../test/quoteBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { saveQuote } from './editQuote';
import { quoteJobFaults, startQuoteJob } from './quoteJobs';

let context;
let customerId;
let systemId;

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
  customerId = await addCustomer(context);
  systemId = await addSystem(context, { customerId });
});

describe('quoteJobFaults', () => {
  const checklist = [
    { text: 'Door gasket', status: 'checked', faultNote: 'Torn at the hinge ' },
    { text: 'Condenser', status: 'checked', faultNote: '' },
    { text: 'Drain heater', status: 'notApplicable', faultNote: 'Left over' },
  ];

  test('each fault becomes an unpriced line', async () => {
    const quoteId = await quoteJobFaults(
      context,
      await addClosedJob(context, systemId, { checklist }),
    );
    expect(await findQuote(context.database, quoteId)).toMatchObject({
      customerId,
      systemId,
      subject: 'Repairs: Cold room',
      lines: [{ description: 'Door gasket: Torn at the hinge', unitPrice: null }],
    });
  });

  test('a second call gives the same quote', async () => {
    const jobId = await addClosedJob(context, systemId, { checklist });
    expect(await quoteJobFaults(context, jobId)).toBe(await quoteJobFaults(context, jobId));
  });
});

describe('startQuoteJob', () => {
  let partId;
  let quoteId;
  const startRepair = (id = systemId) =>
    startQuoteJob(context, quoteId, { systemId: id, kind: 'repair' });

  beforeEach(async () => {
    partId = await addPart(context, { qty: '5' });
    const partLine = { kind: 'part', description: 'Filter drier', partId };
    const lines = [{ ...partLine, qty: '2' }, { kind: 'labour' }, { unit: 'lump' }, partLine];
    quoteId = await addQuote(context, { customerId, status: 'accepted', lines });
  });

  test('the job has the quoted parts, and no stock moves', async () => {
    const parts = await listUsedParts(context.database, await startRepair());
    expect(parts).toMatchObject([{ name: 'Filter drier', qty: '3' }]);
    expect((await getPart(context.database, partId)).qty).toBe('5');
  });

  test('the notes list the items and the parts that have been deleted', async () => {
    await deletePart(context.database, partId);
    const { notes } = await findJob(context.database, await startRepair());
    expect(notes).toMatch(/^Quote \d{4}-0001\n• Filter drier \(2\spc\)\n• Door gasket\n/);
  });

  test('a second call gives the same job', async () => {
    expect(await startRepair()).toBe(await startRepair());
  });

  test('a cancelled job can be replaced', async () => {
    const jobId = await startRepair();
    await updateOpenJob(context.database, jobId, { status: 'cancelled' });
    expect(await startRepair()).not.toBe(jobId);
  });

  test('a failure while adding parts leaves no job', async () => {
    await context.database.executeScript(
      `CREATE TRIGGER reject_part BEFORE INSERT ON job_parts BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );
    await expect(startRepair()).rejects.toThrow('full');
    expect(await listOpenSystemJobs(context.database, systemId)).toEqual([]);
  });

  test('a quote that is not accepted is refused', async () => {
    await saveQuote(context, quoteId, { status: 'sent' });
    await expect(startRepair()).rejects.toThrow('status=sent');
  });

  test('the system of another customer is refused', async () => {
    await expect(startRepair(await addSystem(context))).rejects.toThrow('does not belong');
  });

  test('the free tier is refused', async () => {
    await updateProfile(context.database, { proSource: 'none' });
    await expect(startRepair()).rejects.toThrow(ProRequiredError);
  });
});
