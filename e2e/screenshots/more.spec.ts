import {
  chooseFiles,
  getControl,
  getText,
  openTab,
  pressButton,
  pressText,
  receiveSharedFile,
  test,
} from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

async function openMore(page, options = {}) {
  await launchLocalizedApp(page, options);
  await openTab(page, t('common.tabs.More'));
}

test('More and its screens', async ({ page }) => {
  await openMore(page);
  await captureScreen(page, 'more-pro');
  await pressText(page, t('settings.title'));
  await captureScreen(page, 'more-settings');
  await pressButton(page, t('common.back'));
  await pressText(page, t('settings.about.title'));
  await captureScreen(page, 'more-about');
  await pressButton(page, t('common.back'));
  await pressText(page, t('settings.business.summary'));
  await captureScreen(page, 'more-business');
  await pressButton(page, `${t('settings.currency.title')}: EUR`);
  await captureScreen(page, 'more-currency');
  await pressText(page, 'CHF');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'more-discard');
});

test('the free tier and a purchase', async ({ page }) => {
  await openMore(page, { data: 'empty' });
  await captureScreen(page, 'more-free');
  await pressText(page, t('paywall.upgrade'));
  await captureScreen(page, 'paywall-offer');
  await pressButton(page, t('paywall.buy', { price: '€39.99' }));
  await captureScreen(page, 'paywall-purchased');
  await pressButton(page, t('paywall.continue'));
});

for (const billing of ['pending', 'failed', 'offline']) {
  test(`a purchase that is ${billing}`, async ({ page }) => {
    await openMore(page, { data: 'empty', billing });
    await pressText(page, t('paywall.upgrade'));
    if (billing !== 'offline') await pressButton(page, t('paywall.buy', { price: '€39.99' }));
    await captureScreen(page, `paywall-${billing}`);
  });
}

test('backup', async ({ page }) => {
  const importFile = (file) =>
    chooseFiles(page, () => pressButton(page, t('backup.restore.action')), file);
  await openMore(page, { tier: 'free' });
  await pressText(page, t('backup.title'));
  await captureScreen(page, 'backup-never');
  await pressButton(page, t('backup.export.action'));
  await captureScreen(page, 'backup-destination');
  const archive = await receiveSharedFile(page, () =>
    pressText(page, t('backup.export.saveToDirectory')),
  );
  await getText(page, t('backup.export.saved')).waitFor();
  await captureScreen(page, 'backup-saved');
  await importFile('package.json');
  await captureScreen(page, 'backup-refused');
  await pressButton(page, t('common.ok'));
  await importFile(archive.path);
  await getControl(page, 'button', t('backup.restore.confirm')).waitFor();
  await captureScreen(page, 'backup-confirm');
  await pressButton(page, t('backup.restore.confirm'));
  await getText(page, t('backup.restore.doneTitle')).waitFor();
  await captureScreen(page, 'backup-restored');
});

test('an overdue backup', async ({ page }) => {
  await launchLocalizedApp(page);
  await page.clock.setFixedTime(Date.now() + 40 * 24 * 60 * 60 * 1000);
  await page.reload();
  await openTab(page, t('common.tabs.More'));
  await captureScreen(page, 'backup-overdue');
});
