import { createQuoteLoader } from '@/services/quoteDetails';

import { extractText, printHtml } from '../../test/documentBuilders';
import { addQuote } from '../../test/quoteBuilders';
import { createTestContext } from '../../test/testContext';

async function printQuote(fields, profile = {}) {
  const context = await createTestContext({ isPro: true, ...profile });
  return printHtml(context, createQuoteLoader(await addQuote(context, fields)));
}

test('each line has its quantity, price and amount, and the call-out fee comes last', async () => {
  const lines = [
    { kind: 'labour', description: 'Labour', workers: 2, hours: '3', unitPrice: '40' },
    { unit: 'lump', unitPrice: '85' },
  ];
  expect(extractText(await printQuote({ lines, calloutFee: '50' }))).toContain(
    '1 Labour 2 × 3 h €40.00 €240.00 2 Door gasket Lump sum €85.00 3 Call-out fee Lump sum €50.00',
  );
});

test.each([
  ['JPY', 'Total JP¥500 '],
  ['KWD', 'Total KWD 499.500 '],
])('%s prints its own number of decimals', async (currency, expected) => {
  const html = await printQuote({ currency, lines: [{ qty: '1.5', unitPrice: '333' }] });
  expect(extractText(html)).toContain(expected);
});

test('the quote is written in the app’s language', async () => {
  const html = await printQuote({ taxPct: '19', lines: [{ qty: '100' }] }, { language: 'de' });
  expect(extractText(html)).toContain('MwSt. 19 % 190,00 € Gesamtbetrag 1.190,00 €');
});

test('the user’s text stays text', async () => {
  const text = '<img src=x> & "Söhne"';
  const html = await printQuote({ subject: text, notes: text, lines: [{ description: text }] });
  expect(html).not.toContain('<img');
  expect(extractText(html).split(text)).toHaveLength(4);
});

test('a line without a price is never printed as free', async () => {
  await expect(printQuote({ lines: [{ unitPrice: null }] })).rejects.toThrow('incompleteLine');
});
