import { getControl, openTab, pressButton, pressText, test } from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

for (const failure of ['readPending', 'readError']) {
  test(`screens with a ${failure}`, async ({ page }) => {
    const isLoading = failure === 'readPending';
    async function captureState(name) {
      if (!isLoading) await getControl(page, 'button', t('common.retry')).first().waitFor();
      await captureScreen(page, `${isLoading ? 'loading' : 'load-error'}-${name}`, { isLoading });
    }

    await launchLocalizedApp(page, { failure });
    await captureState('today');
    await pressButton(page, t('calendar.title'));
    await captureState('calendar');
    await pressButton(page, t('common.back'));
    await openTab(page, t('common.tabs.Customers'));
    await captureState('customers');
    await openTab(page, t('common.tabs.More'));
    await pressText(page, t('quotes.title'));
    await captureState('quotes');
  });
}

test('a card that fails to load', async ({ page }) => {
  await launchLocalizedApp(page, { failure: 'readError', table: 'system_manuals' });
  await openTab(page, t('common.tabs.Customers'));
  await pressText(page, 'Macelleria Conti');
  await pressText(page, 'Cold room');
  await getControl(page, 'button', t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'load-error-card');
});
