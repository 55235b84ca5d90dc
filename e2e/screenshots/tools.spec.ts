import { fillField, getControl, openTab, pressButton, pressText, test } from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

function openTool(page, name) {
  return getControl(page, 'radio', t(`tools.names.${name}`)).click();
}

function pressLabeledValue(page, label) {
  return getControl(page, 'button', new RegExp(`^${label}: `))
    .first()
    .click();
}

async function pickRefrigerant(page, code) {
  await getControl(page, 'searchbox', t('tools.picker.search')).fill(code);
  await page.getByRole('dialog').getByText(code, { exact: true }).click();
}

async function changeRefrigerant(page, code) {
  await pressText(page, 'R-448A');
  await pickRefrigerant(page, code);
}

test.beforeEach(async ({ page }) => {
  await launchLocalizedApp(page, { data: 'empty' });
  await openTab(page, t('common.tabs.Tools'));
});

test('P/T slider', async ({ page }) => {
  await captureScreen(page, 'tools-slider');

  await pressText(page, 'R-448A');
  await captureScreen(page, 'tools-picker');
  await pickRefrigerant(page, 'R-744');
  await captureScreen(page, 'tools-slider-out-of-range');

  await pressLabeledValue(page, t('tools.slider.labels.saturation'));
  await fillField(page, t('tools.slider.labels.saturation'), '30');
  await captureScreen(page, 'tools-slider-typing');
  await pressButton(page, t('common.done'));
  await captureScreen(page, 'tools-slider-critical-point');
});

test('superheat and subcooling', async ({ page }) => {
  await openTool(page, 'superheat');
  await captureScreen(page, 'tools-superheat-empty');
  await fillField(page, t('tools.superheat.pressure'), '2.6');
  await fillField(page, t('tools.superheat.line'), '-3.5');
  await captureScreen(page, 'tools-superheat');

  await openTool(page, 'subcooling');
  await fillField(page, t('tools.subcooling.pressure'), '15.2');
  await fillField(page, t('tools.subcooling.line'), '36');
  await captureScreen(page, 'tools-subcooling-negative');
  await fillField(page, t('tools.subcooling.pressure'), '152');
  await captureScreen(page, 'tools-subcooling-out-of-range');
});

test('F-gas', async ({ page }) => {
  await openTool(page, 'fgas');
  await captureScreen(page, 'tools-fgas-empty');
  await fillField(page, t('fgas.charge'), '12');
  await captureScreen(page, 'tools-fgas');

  await changeRefrigerant(page, 'R-404A');
  await fillField(page, t('fgas.charge'), '130');
  await page.getByText(t('tools.fgas.scope')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tools-fgas-bans');
});

test('conversions', async ({ page }) => {
  await openTool(page, 'conversions');
  await captureScreen(page, 'tools-conversions');
});

test('charts', async ({ page }) => {
  await openTool(page, 'charts');
  await captureScreen(page, 'tools-chart');
  for (const code of ['R-134a', 'R-410A']) {
    await pressButton(page, t('tools.charts.compare'));
    await pickRefrigerant(page, code);
  }
  await captureScreen(page, 'tools-chart-comparison');
  await getControl(page, 'radio', t('tools.charts.views.table')).click();
  await captureScreen(page, 'tools-chart-table');
});
