import { readFileSync } from 'node:fs';

import {
  expect,
  fillField,
  getControl,
  getText,
  launchApp,
  openTab,
  pressButton,
  pressText,
  receiveSharedFile,
  test,
} from '../fixtures';
import { openStep } from '../jobSteps';

test('a leak and a top-up reach the logbook, its PDF and the yearly totals', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Customers');
  await pressText(page, 'Gelateria Nuvola');
  await pressText(page, 'Batch freezer');
  await pressText(page, 'F-gas logbook');
  await pressButton(page, 'Start job');
  await pressText(page, 'Repair');

  await pressButton(page, 'Tick all remaining');
  await getControl(page, 'radio', 'Leak repaired').click();
  await fillField(page, 'Where the leak is', 'Service valve');
  await openStep(page, 'Parts');
  await pressButton(page, 'Record refrigerant');
  await fillField(page, 'Quantity', '0,75');
  await fillField(page, 'Cylinder number', 'B-1042');
  await pressButton(page, 'Save');
  await openStep(page, 'Sign');
  await pressButton(page, 'Confirm close');
  await pressButton(page, 'Close job');
  await expect(getText(page, 'Job closed')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getText(page, 'Location: Service valve')).toBeVisible();
  await expect(getText(page, '0.75 kg of R-452A added')).toBeVisible();
  const logbook = await receiveSharedFile(page, () => pressButton(page, 'Share logbook PDF'));
  for (const text of ['Service valve', 'Cylinder B-1042', 'Certificate FG-000123']) {
    expect(readFileSync(logbook.path, 'utf8')).toContain(text);
  }

  for (const heading of ['F-gas logbook', 'Batch freezer', 'Gelateria Nuvola']) {
    await expect(getControl(page, 'heading', heading)).toBeVisible();
    await pressButton(page, 'Back');
  }
  await openTab(page, 'More');
  await pressText(page, 'Refrigerant totals');
  const totals = await receiveSharedFile(page, () => pressButton(page, /^Export \d{4} as CSV$/));
  expect(readFileSync(totals.path, 'utf8')).toContain(',R-452A,0.75,0.75,0,0,0,');
});
