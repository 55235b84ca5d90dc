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
import { drawSignature, openStep, restartPreview } from '../jobSteps';

test('the main path: from a new customer to a closed job that survives a restart', async ({
  page,
}) => {
  await launchApp(page, { data: 'empty', tier: 'free' });
  await openTab(page, 'Customers');
  await pressButton(page, 'Add your first customer');
  await fillField(page, 'Name', 'Trattoria Ponte');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add system');
  await fillField(page, 'Name', 'Walk-in cooler');
  await getControl(page, 'button', /^Refrigerant:/).click();
  await page.getByRole('dialog').locator('input').fill('407c');
  await pressText(page, 'R-407C');
  await fillField(page, 'Charge', '4,5');
  await pressButton(page, 'Save');

  await pressButton(page, 'Start job');
  await pressText(page, 'Service');
  await getControl(page, 'checkbox', 'Clean the condenser and check its fans').click();
  await getControl(page, 'checkbox', /^Not applicable: Test the defrost/).click();
  await pressButton(page, 'Tick all remaining');
  await pressButton(page, 'Next: Readings');
  await fillField(page, 'Low pressure (LP)', '4');
  await fillField(page, 'Suction line', '8');
  await fillField(page, 'High pressure (HP)', '16');
  await fillField(page, 'Liquid line', '35');
  await expect(page.getByText(/^5\.6/).filter({ visible: true })).toBeVisible();
  await openStep(page, 'Sign');
  await pressButton(page, 'Confirm close');
  await pressButton(page, 'Close job');
  await expect(getText(page, 'Job closed')).toBeVisible();

  await restartPreview(page);
  await openTab(page, 'Customers');
  await pressText(page, 'Trattoria Ponte');
  await pressText(page, 'Walk-in cooler');
  await pressText(page, 'Service');
  await expect(getText(page, 'Job closed')).toBeVisible();
  await expect(getText(page, '5.6 K')).toBeVisible();
  await expect(getText(page, 'N/A')).toBeVisible();
});

test('a blocked close scrolls to the open item', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 560 });
  await launchApp(page);
  await pressText(page, 'Lobby split');
  await pressButton(page, 'Tick all remaining');
  await getControl(page, 'checkbox', 'Test cooling, heating and the controls').click();
  await openStep(page, 'Sign');
  await pressButton(page, 'Confirm close');
  await expect(getText(page, 'Still open')).toBeInViewport();
});

test('a whole-site visit resumes after a restart and ends in one signed PDF', async ({ page }) => {
  async function closeSystem(label) {
    await expect(getControl(page, 'heading', label)).toBeVisible();
    await pressButton(page, 'Tick all remaining');
    await pressButton(page, 'Confirm close');
    await pressButton(page, 'Close and go to next');
  }

  await launchApp(page);
  await pressButton(page, 'Visit 30 systems');
  await pressButton(page, 'Skip Cabinet 2');
  await pressText(page, 'No access');
  await pressButton(page, 'Next: Cabinet 1');
  await closeSystem('Cabinet 1');
  await closeSystem('Cabinet 3');
  await expect(getControl(page, 'heading', 'Cabinet 4')).toBeVisible();

  await restartPreview(page);
  await pressText(page, 'Site visit');
  await expect(getText(page, '2 of 30 done')).toBeVisible();
  await pressButton(page, 'More actions');
  await pressText(page, 'Skip all remaining');
  await pressText(page, 'Left for another day');
  await pressButton(page, 'Collect signature');
  await drawSignature(page);
  await pressButton(page, 'Sign and finish visit');

  const report = await receiveSharedFile(page, () => pressButton(page, 'Share visit report'));
  const html = readFileSync(report.path, 'utf8');
  for (const text of ['Cabinet 3', 'No access', 'Store manager']) expect(html).toContain(text);
  await pressButton(page, 'Back');
  await expect(getControl(page, 'button', 'Visit 28 systems')).toBeVisible();
});
