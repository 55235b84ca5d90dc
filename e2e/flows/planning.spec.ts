import {
  expect,
  fillField,
  getControl,
  getText,
  launchApp,
  openTab,
  pressButton,
  pressText,
  test,
} from '../fixtures';

test('a new plan appears in Today and opens its job', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Customers');
  await pressText(page, 'Hotel Belvedere');
  await page
    .getByRole('button', { name: /^Lobby split.*R-32/ })
    .last()
    .click();
  await pressText(page, 'Add a service plan');
  await getControl(page, 'radio', '6 months').click();
  await getControl(page, 'button', /^Next service/).click();
  await page.getByLabel('Pick date').fill('2020-01-01');
  await pressButton(page, 'Set');
  await pressButton(page, 'Save plan');
  await expect(getText(page, /^Service \d+ days late$/)).toBeVisible();

  await page.reload();
  await pressText(page, 'R-32 · Service');
  await expect(getControl(page, 'heading', 'Lobby split')).toBeVisible();
});

test('a reminder made in the calendar survives a restart and can be completed', async ({
  page,
}) => {
  await launchApp(page, { data: 'empty' });
  await pressButton(page, 'Calendar');
  await pressButton(page, 'Next month');
  await pressButton(page, 'New reminder');
  await fillField(page, 'Title', 'Order door seal');
  await pressButton(page, 'Save');
  await expect(getControl(page, 'radio', /Reminder: 1$/)).toBeChecked();

  await page.reload();
  await getControl(page, 'checkbox', 'Done: Order door seal').click();
  await expect(getControl(page, 'checkbox', 'Done: Order door seal')).toBeChecked();
});

test('a swipe changes the month', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Calendar');
  const grid = page.getByRole('radiogroup');
  const initialMonth = await grid.getAttribute('aria-label');
  const { x, y, width } = await grid.boundingBox();
  await page.mouse.move(x + width - 20, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 100, { steps: 10 });
  await page.mouse.up();
  await expect(grid).not.toHaveAttribute('aria-label', initialMonth);

  await pressButton(page, 'Previous month');
  await expect(grid).toHaveAttribute('aria-label', initialMonth);
});
