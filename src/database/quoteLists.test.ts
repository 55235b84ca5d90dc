import { addQuote } from '../../test/quoteBuilders';
import { addCustomer, createTestContext, setCurrentTime } from '../../test/testContext';
import { countQuotes, listQuotes } from './quoteLists';

let context;
let customerId;

async function listNumbers(filter, page = { offset: 0, limit: 50 }) {
  return (await listQuotes(context.database, filter, page)).map(({ number }) => number.at(-1));
}

beforeEach(async () => {
  setCurrentTime('2027-01-11T12:00');
  context = await createTestContext({ isPro: true });
  customerId = await addCustomer(context, { name: 'Müller & Söhne' });
  await addQuote(context, { customerId, status: 'sent', subject: 'Compressor' });
  await addQuote(context, { lines: [{ description: 'Refrigerant R-404A' }] });
  await addQuote(context, { customerId });
});

test('the list is paged, newest first', async () => {
  expect(await listNumbers({}, { offset: 1, limit: 2 })).toEqual(['2', '1']);
});

test('the status and customer filters combine', async () => {
  expect(await listNumbers({ customerId, status: 'draft' })).toEqual(['3']);
});

test.each([
  ['muller', ['3', '1']],
  ['söhne compr', ['1']],
  ['r404a', ['2']],
  ['2027-0003', ['3']],
  [`x' OR 1=1 --`, []],
])('the search %s finds %j', async (query, expected) => {
  expect(await listNumbers({ query })).toEqual(expected);
});

test('a customer’s quotes are counted by status', async () => {
  const counts = await countQuotes(context.database, customerId);
  expect(counts).toEqual({ all: 2, draft: 1, sent: 1, accepted: 0, rejected: 0 });
});
