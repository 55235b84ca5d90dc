import { readFileSync } from 'node:fs';

import {
  expect,
  fillField,
  getControl,
  launchApp,
  openTab,
  pressButton,
  pressText,
  receiveSharedFile,
  test,
} from '../fixtures';

test('a new quote is priced, shared as a PDF and marked as sent', async ({ page, context }) => {
  await launchApp(page);
  await openTab(page, /Customers/);
  await pressText(page, 'Gelateria Nuvola');
  await pressText(page, 'Quotes');
  await pressButton(page, 'New quote');

  await fillField(page, 'Subject', 'Recharge <batch freezer>');
  await pressButton(page, 'Labour');
  await fillField(page, 'Workers', '2');
  await fillField(page, 'Hours each', '3');
  await pressButton(page, 'Refrigerant');
  await page.getByRole('dialog').getByText('R-404A', { exact: true }).click();
  await fillField(page, 'Quantity', '1,5');
  await fillField(page, 'Price per kg', '80.05');
  await pressButton(page, 'Stock part');
  await pressText(page, 'Filter drier 3/8″');
  // The hourly rate of 45, the call-out fee of 50 and the 22% tax come from the demo quotes.
  await expect(getControl(page, 'status', 'Total: €554.59')).toBeInViewport();

  const file = await receiveSharedFile(page, () => pressButton(page, 'Share PDF'));
  expect(file.name).toMatch(/^Quote \d{4}-0006 - Gelateria Nuvola\.pdf/);
  await pressButton(page, 'Mark as sent');
  await pressButton(page, 'Back');
  await expect(getControl(page, 'button', /Recharge.*€554\.59.*Sent/)).toBeVisible();

  const printPage = await context.newPage();
  await printPage.setContent(readFileSync(file.path, 'utf8'));
  for (const text of ['Recharge <batch freezer>', '€120.08', 'FD-083', '€554.59']) {
    await expect(printPage.locator('body')).toContainText(text);
  }
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
