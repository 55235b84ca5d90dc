import { readFileSync } from 'node:fs';

import {
  chooseFiles,
  expect,
  getControl,
  getText,
  launchApp,
  openTab,
  pressButton,
  pressText,
  receiveSharedFile,
  test,
} from '../fixtures';

async function openSpreadsheets(page) {
  await openTab(page, 'More');
  await pressText(page, 'Spreadsheets');
}

test('a 4,000-line Windows-1252 price list is imported and exported again', async ({ page }) => {
  const rows = Array.from(
    { length: 4000 },
    (_, index) => `${String(index).padStart(5, '0')};Kältemittelöl ${index};1.000,99`,
  );
  const buffer = Buffer.from(
    ['Preisliste 2027', 'Artikelnummer;Bezeichnung;Preis', ...rows].join('\r\n'),
    'latin1',
  );
  await launchApp(page, { data: 'empty' });
  await openSpreadsheets(page);
  await pressText(page, 'Parts or a price list');
  await chooseFiles(page, () => pressButton(page, 'Choose a file'), {
    name: 'Preise.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await expect(getText(page, 'New: 4,000')).toBeVisible();
  await pressButton(page, 'Import');
  await expect(getControl(page, 'tab', 'Parts')).toHaveAttribute('aria-selected', 'true');

  await openSpreadsheets(page);
  const file = await receiveSharedFile(page, () => pressText(page, 'Parts'));
  expect(readFileSync(file.path, 'utf8')).toContain('"00123\t",Kältemittelöl 123,,1000.99,EUR,0,0');
});
