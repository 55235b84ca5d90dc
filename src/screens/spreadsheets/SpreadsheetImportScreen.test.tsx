import { screen } from '@testing-library/react-native';

import { countCustomers } from '@/database/customers';

import { openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { PICKED_SHEET_PATH } from '../../../test/spreadsheetFixtures';
import { createTestContext } from '../../../test/testContext';

async function pickFile(rowName, text) {
  const context = await createTestContext();
  await context.device.fileStore.writeText(PICKED_SHEET_PATH, text);
  jest
    .spyOn(context.device.documentPicker, 'pickDocument')
    .mockResolvedValue({ path: PICKED_SHEET_PATH, name: 'List.csv', sizeBytes: text.length });
  await renderApp(context);
  await openTab('More');
  await pressButton(/^Spreadsheets/);
  await pressButton(rowName);
  await pressButton('Choose a file');
  return context;
}

test('the user maps a column that was not recognized', async () => {
  await pickFile('Parts or a price list', 'Thing,Price\nFan motor,38');
  await pressButton(/^Thing/);
  await pressButton('Name');
  await pressButton('Import');
  await screen.findByRole('tab', { name: 'Parts', selected: true });
  expect(await screen.findByRole('button', { name: 'Fan motor' })).toHaveTextContent(/€38\.00/);
});

test('an ambiguous number blocks the import until the user chooses', async () => {
  await pickFile('Parts or a price list', 'Name;Price\nCompressor;1.234\nFan;38');
  await screen.findByText('How is this written?');
  expect(screen.getByRole('button', { name: /^Import/ })).toBeDisabled();
  await pressControl('radio', /Decimal comma/);
  expect(await screen.findByText('€1,234.00')).toBeOnTheScreen();
});

test('a row limit is named in the refusal', async () => {
  await pickFile('Parts or a price list', `Name\n${'Fan\n'.repeat(100_001)}`);
  expect(await screen.findByText(/more than 100,000 rows/)).toBeOnTheScreen();
});

test('an import past the free limit continues after the purchase', async () => {
  const context = await pickFile('Customers and systems', 'Customer\nA\nB\nC\nD');
  await pressButton('Import');
  await pressButton(/^Buy for/);
  await pressButton('Continue');
  await screen.findByRole('tab', { name: 'Customers', selected: true });
  expect(await countCustomers(context.database)).toBe(4);
});
