import { fillField, getControl, getText, openTab, pressButton, pressText, test } from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

async function openQuotes(page, options = {}) {
  await launchLocalizedApp(page, options);
  await openTab(page, new RegExp(t('common.tabs.More')));
  await pressText(page, t('settings.more.quotes'));
}

function scrollToText(page, text) {
  return getText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('list and editor', async ({ page }) => {
  await openQuotes(page);
  await captureScreen(page, 'quotes-list');
  await pressText(page, 'Repair the liquid line and recharge');
  await captureScreen(page, 'quotes-editor');
  await scrollToText(page, t('quotes.calloutFee'));
  await captureScreen(page, 'quotes-editor-totals');
  await pressText(page, 'Compressor oil');
  await fillField(page, t('documents.quantity'), '0');
  await scrollToText(page, 'Filter drier 3/8″ (FD-083)');
  await captureScreen(page, 'quotes-invalid-item');
  await fillField(page, t('documents.quantity'), '1');
  await pressButton(page, /EUR$/);
  await pressText(page, 'USD');
  await captureScreen(page, 'quotes-currency');
  await pressText(page, t('quotes.currency.clear'));
  await pressButton(page, t('quotes.share'));
  await captureScreen(page, 'quotes-blocked');
});

test('new quote', async ({ page }) => {
  await openQuotes(page);
  await pressButton(page, t('quotes.add'));
  await pressText(page, /^Müller/);
  await getText(page, t('quotes.lines.empty')).waitFor();
  await captureScreen(page, 'quotes-new');
  await pressButton(page, t('quotes.kind.labour'));
  await fillField(page, t('quotes.line.workers'), '2');
  await captureScreen(page, 'quotes-labour');
});

test('accepted quote', async ({ page }) => {
  await openQuotes(page);
  await pressText(page, 'Chiller fan capacitors');
  await getControl(page, 'button', t('jobs.start.button')).waitFor();
  await captureScreen(page, 'quotes-accepted');
  await pressButton(page, t('common.moreActions'));
  await pressText(page, t('quotes.menu.delete'));
  await captureScreen(page, 'quotes-delete');
});

test('failed save', async ({ page }) => {
  await openQuotes(page);
  await pressText(page, 'Night blinds');
  // The preview stores its database in IndexedDB on each commit.
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('disk is full');
    };
  });
  await fillField(page, t('quotes.subject'), 'Night blinds and doors');
  await getText(page, t('common.errors.diskFull')).waitFor();
  await captureScreen(page, 'quotes-not-saved');
});

test('no customer to quote for', async ({ page }) => {
  await openQuotes(page, { data: 'empty', tier: 'pro' });
  await pressButton(page, t('quotes.add'));
  await getText(page, t('customers.empty.title')).waitFor();
  await captureScreen(page, 'quotes-no-customer');
});

test('free tier', async ({ page }) => {
  await openQuotes(page, { tier: 'free' });
  await captureScreen(page, 'quotes-list-read-only');
  await pressText(page, 'Night blinds');
  await captureScreen(page, 'quotes-read-only');
});

for (const tier of ['free', 'pro']) {
  test(`empty list, tier=${tier}`, async ({ page }) => {
    await openQuotes(page, { data: 'empty', tier });
    await captureScreen(page, `quotes-empty-${tier}`);
  });
}
