import { getControl, openTab, pressText, test } from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

async function openLogbook(page, customerName, systemLabel, options = {}) {
  await launchLocalizedApp(page, options);
  await openTab(page, t('common.tabs.Customers'));
  await pressText(page, customerName);
  await pressText(page, systemLabel);
  await pressText(page, t('logbook.title'));
}

function openTrends(page) {
  return getControl(page, 'radio', t('logbook.sections.trends')).click();
}

test('logbook with records', async ({ page }) => {
  await openLogbook(page, 'Macelleria Conti', 'Cold room');
  await captureScreen(page, 'logbook-records');
  await openTrends(page);
  await captureScreen(page, 'logbook-trends');
});

test('logbook on the free tier', async ({ page }) => {
  await openLogbook(page, 'Hotel Belvedere', 'Roof chiller', { tier: 'free' });
  await captureScreen(page, 'logbook-free');
});

test('empty logbook', async ({ page }) => {
  await openLogbook(page, 'Gelateria Nuvola', 'Batch freezer');
  await captureScreen(page, 'logbook-empty');
  await openTrends(page);
  await captureScreen(page, 'logbook-trends-empty');
});

for (const data of ['demo', 'empty']) {
  test(`refrigerant totals with data=${data}`, async ({ page }) => {
    await launchLocalizedApp(page, { data });
    await openTab(page, t('common.tabs.More'));
    await pressText(page, t('settings.more.refrigerantTotals'));
    await captureScreen(page, `logbook-totals-${data}`);
  });
}
