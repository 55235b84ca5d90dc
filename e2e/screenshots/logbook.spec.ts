import { getControl, openTab, pressButton, pressText, test } from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

async function openLogbook(page, customerName, systemLabel) {
  await openTab(page, t('common.tabs.Customers'));
  await pressText(page, customerName);
  await pressText(page, systemLabel);
  await pressText(page, t('logbook.title'));
}

function openTrends(page) {
  return getControl(page, 'radio', t('logbook.sections.trends')).click();
}

test('logbook with records', async ({ page }) => {
  await launchLocalizedApp(page);
  await openLogbook(page, 'Macelleria Conti', 'Cold room');
  await captureScreen(page, 'logbook-records');
  await openTrends(page);
  await captureScreen(page, 'logbook-trends');
});

test('logbook on the free tier', async ({ page }) => {
  await launchLocalizedApp(page, { tier: 'free' });
  await openLogbook(page, 'Hotel Belvedere', 'Roof chiller');
  await captureScreen(page, 'logbook-free');
});

test('logbook without a certificate number', async ({ page }) => {
  await launchLocalizedApp(page);
  await openTab(page, t('common.tabs.More'));
  await pressText(page, 'Frigo Service Emilia');
  await page.getByRole('textbox').and(page.locator('[value="FG-000123"]')).fill('');
  await pressButton(page, t('common.save'));
  await openLogbook(page, 'Macelleria Conti', 'Cold room');
  await captureScreen(page, 'logbook-no-certificate');
});

test('empty logbook', async ({ page }) => {
  await launchLocalizedApp(page);
  await openLogbook(page, 'Gelateria Nuvola', 'Batch freezer');
  await captureScreen(page, 'logbook-empty');
  await openTrends(page);
  await captureScreen(page, 'logbook-trends-empty');
});

for (const data of ['demo', 'empty']) {
  test(`refrigerant totals with data=${data}`, async ({ page }) => {
    await launchLocalizedApp(page, { data });
    await openTab(page, t('common.tabs.More'));
    await pressText(page, t('logbook.totals.title'));
    await captureScreen(page, `logbook-totals-${data}`);
  });
}
