import { deletePart } from '@/database/parts';
import { updateProfile } from '@/database/profile';
import { findLastLabourRate } from '@/database/quoteLines';
import { deleteQuote, findQuote } from '@/database/quotes';
import { ProRequiredError } from '@/domain/proPolicy';

import { addPart } from '../../test/partBuilders';
import { addQuote, buildLine } from '../../test/quoteBuilders';
import { addCustomer, addSystem, createTestContext, setCurrentTime } from '../../test/testContext';
import { deleteCustomer } from './deleteCustomer';
import { createQuote, duplicateQuote, saveQuote } from './editQuote';

let context;
let customerId;
const loadQuote = (quoteId) => findQuote(context.database, quoteId);

beforeEach(async () => {
  setCurrentTime('2027-12-31T12:00');
  context = await createTestContext({ isPro: true });
  customerId = await addCustomer(context);
});

test('a new quote is a draft that is valid for 30 days', async () => {
  expect(await loadQuote(await createQuote(context, customerId))).toMatchObject({
    number: '2027-0001',
    status: 'draft',
    currency: 'EUR',
    validUntil: '2028-01-30',
  });
});

test('the number of a deleted quote is not reused', async () => {
  await deleteQuote(context.database, await createQuote(context, customerId));
  expect((await loadQuote(await createQuote(context, customerId))).number).toBe('2027-0002');
});

test('numbers restart each year', async () => {
  await createQuote(context, customerId);
  setCurrentTime('2028-01-01T00:30');
  expect((await loadQuote(await createQuote(context, customerId))).number).toBe('2028-0001');
});

test('the rates come from the last quote in the same currency', async () => {
  const labour = (unitPrice) => [{ kind: 'labour', unitPrice }];
  await addQuote(context, { calloutFee: '30', taxPct: '10', lines: labour('40') });
  await addQuote(context, { calloutFee: '50', taxPct: '22', lines: labour('45') });
  await addQuote(context, { currency: 'CHF', calloutFee: '90', taxPct: '8', lines: labour('120') });
  const quote = await loadQuote(await createQuote(context, customerId));
  expect(quote).toMatchObject({ calloutFee: '50', taxPct: '22' });
  expect(await findLastLabourRate(context.database, 'EUR')).toBe('45');
  expect(await findLastLabourRate(context.database, 'USD')).toBeNull();
});

test('saving adds, changes, reorders and removes lines', async () => {
  const quoteId = await addQuote(context, { lines: [{}, { kind: 'labour' }, {}] });
  const [first, second] = (await loadQuote(quoteId)).lines;
  const added = buildLine(context, { description: `3/8" 'Öl' \\ ❄️\n[1]`, unitPrice: '0.1' });
  const lines = [{ ...second, workers: 3, hours: '2.5' }, added, first];
  await saveQuote(context, quoteId, { lines });
  expect((await loadQuote(quoteId)).lines).toEqual(lines);
});

test('an invalid change saves nothing', async () => {
  const quoteId = await addQuote(context, { lines: [{}] });
  const quote = await loadQuote(quoteId);
  const lines = [buildLine(context, { unitPrice: '-1' })];
  await expect(saveQuote(context, quoteId, { notes: 'New', lines })).rejects.toThrow('CHECK');
  expect(await loadQuote(quoteId)).toEqual(quote);
});

test('deleting a part keeps its line, also when an open editor saves afterwards', async () => {
  const partId = await addPart(context);
  const quoteId = await addQuote(context, { lines: [{ kind: 'part', partId }] });
  const { lines } = await loadQuote(quoteId);
  await deletePart(context.database, partId);
  await saveQuote(context, quoteId, { lines });
  expect((await loadQuote(quoteId)).lines).toEqual([{ ...lines[0], partId: null }]);
});

test('deleting a customer deletes its quotes', async () => {
  const quoteId = await addQuote(context, { customerId, lines: [{}] });
  await deleteCustomer(context, customerId);
  expect(await loadQuote(quoteId)).toBeNull();
});

test('changing the customer unlinks the system', async () => {
  const systemId = await addSystem(context, { customerId });
  const quoteId = await addQuote(context, { customerId, systemId });
  await saveQuote(context, quoteId, { customerId: await addCustomer(context) });
  expect((await loadQuote(quoteId)).systemId).toBeNull();
});

test('a duplicate is a new draft with its own lines and dates', async () => {
  const fields = { currency: 'KWD', taxPct: '5', subject: 'Gaskets', notes: 'Net 30' };
  const quoteId = await addQuote(context, { ...fields, status: 'rejected', lines: [{ qty: '4' }] });
  setCurrentTime('2028-03-01T12:00');
  expect(await loadQuote(await duplicateQuote(context, quoteId))).toMatchObject({
    ...fields,
    number: '2028-0001',
    status: 'draft',
    validUntil: '2028-03-31',
    lines: [{ qty: '4' }],
  });
  expect((await loadQuote(quoteId)).lines).toHaveLength(1);
});

test('the free tier can neither create, change nor duplicate a quote', async () => {
  const quoteId = await addQuote(context);
  await updateProfile(context.database, { proSource: 'none' });
  await expect(createQuote(context, customerId)).rejects.toThrow(ProRequiredError);
  await expect(saveQuote(context, quoteId, { status: 'sent' })).rejects.toThrow(ProRequiredError);
  await expect(duplicateQuote(context, quoteId)).rejects.toThrow(ProRequiredError);
});
