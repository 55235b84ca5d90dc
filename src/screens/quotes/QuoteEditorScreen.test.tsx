import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/database/profile';
import { findQuote } from '@/database/quotes';
import { deleteCustomer } from '@/services/deleteCustomer';

import { extractText } from '../../../test/documentBuilders';
import { addClosedJob } from '../../../test/jobBuilders';
import { addPart } from '../../../test/partBuilders';
import { addQuote } from '../../../test/quoteBuilders';
import { fillField, openTab, pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { addCustomer, addSystem, createTestContext } from '../../../test/testContext';

let context;
let customerId;

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
  customerId = await addCustomer(context);
});

async function openQuoteList() {
  await openTab(/More/);
  await pressButton(/Quotes/);
}

async function openQuote(fields) {
  const quoteId = await addQuote(context, { customerId, ...fields });
  await renderApp(context);
  await openQuoteList();
  await pressButton(/Macelleria Conti/);
  return quoteId;
}

async function startNewQuote() {
  await renderApp(context);
  await openQuoteList();
  await pressButton('New quote');
  await pressButton(/Macelleria Conti/);
}

async function addRefrigerant(qty, price) {
  await pressButton('Refrigerant');
  await pressButton(/^R-404A/);
  await fillField('Quantity', qty);
  await fillField('Price per kg', price);
}

async function expectTotal(amount, label = 'Total') {
  expect(await screen.findByLabelText(`${label}: ${amount}`)).toBeOnTheScreen();
}

async function expectRow(name, text) {
  expect(await screen.findByRole('button', { name })).toHaveTextContent(text);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

test('acceptance check 8: labour, refrigerant and a call-out fee total 410.00', async () => {
  await startNewQuote();
  await pressButton('Labour');
  await fillField('Workers', '2');
  await fillField('Hours each', '3');
  await fillField('Hourly rate', '40');
  await addRefrigerant('1.5', '80');
  await fillField('Call-out fee', '50');
  await fillField('Tax rate', '0');
  await expectTotal('€410.00');
});

test('field case 13: the editor, the PDF and the list agree on 146.50', async () => {
  const printToPdf = jest.spyOn(context.device.pdfPrinter, 'printToPdf');
  await startNewQuote();
  await addRefrigerant('1,5', '80.05');
  await fillField('Tax rate', '22');
  await pressButton('Done');
  await expectRow(/R-404A/, /€120\.08/);
  await expectText('€26.42');
  await expectTotal('€146.50');

  await pressButton('Share PDF');
  await pressButton('Mark as sent');
  expect(extractText(printToPdf.mock.calls[0][0].html)).toMatch(
    /1\.5 kg €80\.05 €120\.08 .* Tax 22% €26\.42 Total €146\.50/,
  );
  await pressButton('Back');
  await expectRow(/€146\.50/, /Sent/);
});

test('edits survive a termination with a line still open', async () => {
  await startNewQuote();
  await fillField('Notes', 'Net 30');
  await pressButton('Item');
  await fillField('Description', 'Door gasket');
  await fillField('Price each', '35');
  await restartApp(context);
  await openQuoteList();
  await pressButton(/Macelleria Conti/);
  await expectRow(/Door gasket/, /€35\.00/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Net 30');
});

test('invalid text restores the value from before the edit and blocks sharing', async () => {
  await openQuote({ lines: [{}] });
  await pressButton(/Door gasket/);
  await fillField('Price each', '1.000');
  await fillField('Price each', '1.000,50');
  await expectText(/without thousands separators/);
  await expectTotal('€10.00');
  await pressButton('Share PDF');
  await expectText('Check “Price each”');
});

test('a failed save is shown, and Retry saves the change', async () => {
  const quoteId = await openQuote({});
  await context.database.executeScript(
    `CREATE TRIGGER fail_save BEFORE UPDATE ON quotes BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
  await fillField('Subject', 'New compressor');
  await expectText(/out of storage/);
  await context.database.executeScript('DROP TRIGGER fail_save');
  await pressButton('Retry');
  expect((await findQuote(context.database, quoteId)).subject).toBe('New compressor');
  expect(screen.queryByText(/out of storage/)).toBeNull();
});

test('a stock price is used only in its own currency', async () => {
  await addPart(context, { name: 'Filter drier', unitPrice: '14.5' });
  await addPart(context, { name: 'Fan motor', unitPrice: '38', currency: 'USD' });
  await openQuote({});
  for (const name of [/Filter drier/, /Fan motor/]) {
    await pressButton('Stock part');
    await pressButton(name);
  }
  await expectText('Enter this part’s price in EUR.');
  await expectTotal('€14.50', 'Total so far');
});

test('a currency change asks first, and new prices are needed before sharing', async () => {
  await openQuote({ lines: [{}], calloutFee: '50' });
  await pressButton(/EUR$/);
  await pressButton(/GBP/);
  await pressButton(/Enter new prices/);
  await expectTotal('£0.00', 'Total so far');
  await pressButton('Share PDF');
  await expectText(/Every line needs a description and a price/);
});

test('a line can be moved and removed', async () => {
  const lines = ['First', 'Second', 'Third'].map((description) => ({ description }));
  const quoteId = await openQuote({ lines });
  await pressButton(/Third/);
  await pressButton('Move up');
  await pressButton(/First/);
  await pressButton('Remove line');
  await pressButton('Remove');
  expect((await findQuote(context.database, quoteId)).lines).toMatchObject([lines[2], lines[1]]);
});

test('duplicating opens the copy', async () => {
  await openQuote({ status: 'rejected', lines: [{}] });
  await pressButton('More actions');
  await pressButton(/Duplicate quote/);
  await expectText(/^\d{4}-0002 · Macelleria Conti$/);
  await expectTotal('€10.00');
});

test('an accepted quote starts a job with its parts', async () => {
  await addSystem(context, { customerId });
  await openQuote({ lines: [{ kind: 'part', partId: await addPart(context) }] });
  await pressButton('Change');
  await pressButton(/Accepted/);
  await pressButton('Start job');
  await pressButton(/Cold room/);
  await pressButton(/Repair/);
  await openTab(/Parts/);
  await expectText('Filter drier');
});

test('an accepted quote for a customer without a system offers to add one', async () => {
  await openQuote({ status: 'accepted' });
  await pressButton('Start job');
  await expectText('Add the system first');
  await pressButton('Add system');
  await expectText('New system');
});

test('an accepted quote can add the system that it installs', async () => {
  await addSystem(context, { customerId });
  await openQuote({ status: 'accepted' });
  await pressButton('Start job');
  await pressButton('Add system');
  await expectText('New system');
});

test('a first quote offers to add the first customer', async () => {
  await deleteCustomer(context, customerId);
  await renderApp(context);
  await openQuoteList();
  await pressButton('New quote');
  await pressButton('Add your first customer');
  await expectText('New customer');
});

test('deleting a quote asks first and returns to the list', async () => {
  const quoteId = await openQuote({});
  await pressButton('More actions');
  await pressButton(/Delete quote/);
  await expectText(/Its number will not be used again/);
  await pressButton('Delete');
  await expectText('No quotes yet');
  expect(await findQuote(context.database, quoteId)).toBeNull();
});

test('a job’s fault notes start a quote', async () => {
  const checklist = [{ text: 'Door gasket', status: 'checked', faultNote: 'Torn' }];
  await addClosedJob(context, await addSystem(context, { customerId }), { checklist });
  await renderApp(context);
  await openTab(/Customers/);
  for (const name of [/Macelleria Conti/, /Cold room/, /Jan 2027/, 'Quote for the fault']) {
    await pressButton(name);
  }
  await expectRow(/Torn/, /Needs a price/);
});

test('a quote in the free tier is readable and has no fields', async () => {
  await addQuote(context, { customerId, notes: 'Net 30', lines: [{}] });
  await updateProfile(context.database, { proSource: 'none' });
  await renderApp(context);
  await openQuoteList();
  await pressButton(/Macelleria Conti/);
  await expectText('Door gasket');
  await expectText('Net 30');
  expect(screen.queryByLabelText('Notes')).toBeNull();
});
