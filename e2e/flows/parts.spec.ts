import {
  expect,
  fillField,
  getControl,
  getText,
  launchApp,
  openTab,
  pressButton,
  test,
} from '../fixtures';

const DRIER_BARCODE = '2000000000015';
const UNKNOWN_BARCODE = '2000000009995';
const ABSENCE_MS = 1200;

async function sendFrames(page, barcode, frameCount = 1) {
  const camera = getControl(page, 'textbox', 'Simulated barcode');
  await camera.fill(barcode);
  await camera.evaluate((input, count) => {
    for (let index = 0; index < count; index++) {
      input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    }
  }, frameCount);
}

function getPartRow(page, name) {
  return page.getByRole('button').filter({ hasText: name, visible: true });
}

test('a stock-in counts presentations, takes a new part and commits on Done', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Parts');
  await expect(getPartRow(page, 'Filter drier 3/8″')).toContainText('Min 3');
  await pressButton(page, 'Scan');
  await getControl(page, 'radio', 'Stock-in').click();

  await sendFrames(page, DRIER_BARCODE, 30);
  await expect(getControl(page, 'button', 'Quantity of Filter drier 3/8″: 1')).toBeVisible();
  await page.waitForTimeout(ABSENCE_MS);
  await sendFrames(page, DRIER_BARCODE);
  await pressButton(page, 'Quantity of Filter drier 3/8″: 2');
  await fillField(page, 'Quantity', '12');
  await pressButton(page, 'Save');

  await sendFrames(page, UNKNOWN_BARCODE);
  await pressButton(page, 'Create part');
  await fillField(page, 'Name', 'Door gasket');
  await pressButton(page, 'Save');
  await expect(getControl(page, 'button', 'Quantity of Door gasket: 1')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getText(page, 'Leave this stock-in?')).toBeVisible();
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');

  await expect(getText(page, 'Stock updated for 2 parts')).toBeVisible();
  await expect(getPartRow(page, 'Door gasket')).toHaveText(/1$/);
  await expect(getPartRow(page, 'Filter drier 3/8″')).toHaveText(/13$/);
  await getPartRow(page, 'Filter drier 3/8″').click();
  await expect(getText(page, '+12')).toBeVisible();
});
