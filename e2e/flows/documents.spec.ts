import { readFileSync } from 'node:fs';

import {
  expect,
  fillField,
  getControl,
  launchApp,
  pressButton,
  pressText,
  receiveSharedFile,
  test,
} from '../fixtures';
import { drawSignature, openStep } from '../jobSteps';

test('from Today to a shared report, with the browser offline', async ({ page, context }) => {
  await launchApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await pressText(page, 'Cold room');
  await pressButton(page, 'Tick all remaining');
  await getControl(page, 'radio', 'No leak').click();
  await openStep(page, 'Readings');
  await fillField(page, 'Low pressure (LP)', '2,6');
  await fillField(page, 'Suction line', '-6.5');
  await openStep(page, 'Sign');
  await pressButton(page, 'Collect signature');
  await drawSignature(page);
  await pressButton(page, 'Save signature');
  await pressButton(page, 'Confirm close');
  await pressButton(page, 'Close job');
  const report = await receiveSharedFile(page, () => pressButton(page, 'Share report'));

  expect(report.name).toMatch(/^Service report \d{4}-\d{4} - Macelleria Conti - Cold room\.pdf/);
  const reportPage = await context.newPage();
  await reportPage.setContent(readFileSync(report.path, 'utf8'));
  await expect(reportPage.getByRole('row', { name: 'Superheat 3.4 K', exact: true })).toBeVisible();
  await expect(reportPage.getByRole('cell', { name: /^Next due \d/ })).toBeVisible();
  const signature = reportPage.getByRole('img', { name: 'Customer’s signature' });
  await expect(signature).not.toHaveJSProperty('naturalWidth', 0);
  // An uncropped square pad would print no wider than it is tall.
  const { width, height } = await signature.boundingBox();
  expect(width).toBeGreaterThan(height);
});
