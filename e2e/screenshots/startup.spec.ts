import { getControl, test } from '../fixtures';
import { captureScreen, t } from './capture';

test('startup error', async ({ page }) => {
  await page.goto(`/?data=empty&failure=database&language=${process.env.SCREEN_LANGUAGE ?? 'en'}`);
  await getControl(page, 'button', t('common.retry')).waitFor();
  await captureScreen(page, 'startup-error');
});
