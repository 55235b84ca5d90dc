import { fillField, getControl, getText, openTab, pressButton, pressText, test } from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

async function openParts(page, options = {}) {
  await launchLocalizedApp(page, options);
  await openTab(page, t('common.tabs.Parts'));
}

async function scanCode(page, barcode) {
  const camera = getControl(page, 'textbox', 'Simulated barcode');
  await camera.fill(barcode);
  // A real key press would also activate the button that regains focus when a sheet closes.
  await camera.dispatchEvent('keydown', { key: 'Enter' });
}

test('parts list and order list', async ({ page }) => {
  await openParts(page);
  await captureScreen(page, 'parts-list');
  await page.getByRole('radio').filter({ visible: true }).last().click();
  await captureScreen(page, 'parts-low-stock');
  await pressButton(page, t('parts.order.title'));
  await captureScreen(page, 'parts-order-list');
});

test('part and its editor', async ({ page }) => {
  await openParts(page);
  await pressText(page, 'Filter drier 3/8″');
  await captureScreen(page, 'parts-detail');
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'parts-movements');
  await pressButton(page, t('parts.correctStock.title'));
  await captureScreen(page, 'parts-correction');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('parts.add'));
  await captureScreen(page, 'parts-editor');
  await pressButton(page, t('scanner.scanBarcode'));
  await captureScreen(page, 'parts-editor-scan');
  await scanCode(page, '2000000000015');
  await getText(page, t('parts.duplicate.title')).waitFor();
  await captureScreen(page, 'parts-duplicate');
});

test('scanner', async ({ page }) => {
  await openParts(page);
  await pressButton(page, t('parts.scan'));
  await captureScreen(page, 'scanner-lookup');
  await scanCode(page, '2000000009995');
  await captureScreen(page, 'scanner-unknown');
  await pressButton(page, t('scanner.unknown.choose'));
  await captureScreen(page, 'scanner-picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await pressButton(page, t('common.close'));
  await getControl(page, 'radio', t('scanner.mode.stockIn')).click();
  await captureScreen(page, 'scanner-stock-in-empty');
  for (const barcode of ['2000000000107', '2000000000022', '2000000000015']) {
    await scanCode(page, barcode);
  }
  await pressButton(page, t('parts.line.increment', { name: 'Filter drier 3/8″' }));
  await getControl(page, 'switch', t('scanner.torch')).click();
  await captureScreen(page, 'scanner-stock-in');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'scanner-leave');
  await pressText(page, t('scanner.leave.keep'));
  await captureScreen(page, 'scanner-resume');
});

test('parts of a system and of a job', async ({ page }) => {
  await openParts(page);
  await pressText(page, 'Sight glass 1/2″');
  await pressText(page, 'Cold room');
  await getControl(page, 'button', t('parts.links.linkPart')).evaluate((button) =>
    button.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'parts-of-system');
  await pressButton(page, t('jobs.start.button'));
  await pressText(page, t('jobs.kindHint.installation'));
  await getControl(page, 'tab', t('jobs.steps.parts')).click();
  await captureScreen(page, 'parts-of-job-empty');
  await pressButton(page, t('parts.job.search'));
  await captureScreen(page, 'parts-of-job-picker');
  await page.getByRole('dialog').getByText('Fan motor 16 W').click();
  await pressButton(page, t('parts.scan'));
  await scanCode(page, '2000000000053');
  await captureScreen(page, 'scanner-job');
  await pressButton(page, t('common.done'));
  await captureScreen(page, 'parts-of-job');
});

test('no parts and no camera permission', async ({ page }) => {
  await openParts(page, { data: 'empty', deny: 'camera' });
  await captureScreen(page, 'parts-empty');
  await pressButton(page, t('parts.scan'));
  await captureScreen(page, 'scanner-denied');
  await pressButton(page, t('scanner.typeCode'));
  await fillField(page, t('scanner.codeLabel'), 'FD-083');
  await captureScreen(page, 'scanner-code-entry');
});
