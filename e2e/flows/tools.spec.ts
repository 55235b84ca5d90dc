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

const SCALE_POSITIONS = { pressure: 0.25, temperature: 0.75 };

function getReadout(page, label) {
  return getControl(page, 'button', new RegExp(`^${label}: `));
}

async function readValue(page, label) {
  const text = await getReadout(page, label).getAttribute('aria-label');
  return parseFloat(text.split(': ')[1].replace('−', '-'));
}

/** Presses on a scale and moves by `distance`, downwards if positive, without releasing. */
async function dragScale(page, scale, distance) {
  const box = await getControl(page, 'slider', 'P/T slider').boundingBox();
  const x = box.x + box.width * SCALE_POSITIONS[scale];
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 20 });
}

async function releaseWithoutFling(page) {
  await page.waitForTimeout(400);
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { data: 'empty' });
  await openTab(page, 'Tools');
});

test('the readouts follow a drag of either scale', async ({ page }) => {
  await dragScale(page, 'temperature', 170);
  await expect.poll(() => readValue(page, 'Dew point')).toBeGreaterThan(-2);
  await releaseWithoutFling(page);
  await expect(getControl(page, 'button', 'Raise temperature')).toBeVisible();

  await dragScale(page, 'pressure', -200);
  await expect.poll(() => readValue(page, 'Pressure')).toBeLessThan(2.6);
  await releaseWithoutFling(page);
  await expect(getControl(page, 'button', 'Raise pressure')).toBeVisible();
});

test('a release after a pause leaves the slider where it is', async ({ page }) => {
  await dragScale(page, 'temperature', 170);
  await page.waitForTimeout(400);
  const heldTemperature = await readValue(page, 'Dew point');
  await page.mouse.up();
  await page.waitForTimeout(1000);
  expect(await readValue(page, 'Dew point')).toBe(heldTemperature);
});

test('the slider stops at the critical point and says why', async ({ page }) => {
  await pressText(page, 'R-448A');
  await getControl(page, 'searchbox', 'Number or name').fill('co2');
  await pressText(page, 'R-744');
  await getReadout(page, 'Saturation').click();
  await fillField(page, 'Saturation', '27');
  await pressButton(page, 'Done');
  await page.waitForTimeout(400);

  await dragScale(page, 'temperature', 150);
  await page.mouse.up();
  await expect.poll(() => readValue(page, 'Saturation')).toBe(30);
  await expect(getText(page, 'No saturation above the critical point, 31.0 °C.')).toBeInViewport();
});

test('superheat updates while the readings are typed', async ({ page }) => {
  await pressButton(page, 'R-404A');
  await getControl(page, 'radio', 'Superheat').click();
  await getControl(page, 'textbox', 'Pressure (LP)').pressSequentially('3,294');
  await pressButton(page, 'Change sign of Suction line');
  await getControl(page, 'textbox', 'Suction line').press('End');
  await page.keyboard.type('4');
  await expect(getText(page, '6.0 K')).toBeVisible();
});
