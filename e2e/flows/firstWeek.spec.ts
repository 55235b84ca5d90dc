import { readFileSync } from 'node:fs';

import {
  chooseFiles,
  expect,
  fillField,
  getControl,
  getText,
  launchApp,
  openTab,
  pressButton,
  pressText,
  receiveSharedFile,
  test,
} from '../fixtures';
import { drawSignature, openStep } from '../jobSteps';
import { createPdfFile } from '../libraryFiles';

const CABINET_COUNT = 30;

async function returnToTabs(page) {
  while (!(await getControl(page, 'tab', 'More').isVisible())) await pressButton(page, 'Back');
}

async function setUpBusiness(page) {
  await pressText(page, 'Set up your business');
  await fillField(page, 'Business name', 'Kälte Nord');
  await pressButton(page, 'Save');
}

async function repairLeakAtNewCustomer(page) {
  await pressButton(page, 'New job or reminder');
  await pressText(page, 'New job');
  await pressButton(page, 'Add customer');
  await fillField(page, 'Name', 'Trattoria Ponte');
  await pressButton(page, 'Save and continue');
  await expect(getControl(page, 'button', /^Refrigerant:/)).toBeVisible();
  await fillField(page, 'Name', 'Cold room');
  await pressButton(page, /^Refrigerant:/);
  await page.getByRole('dialog').getByRole('searchbox').fill('449');
  await pressText(page, 'R-449A');
  await fillField(page, 'Charge', '10');
  await pressButton(page, 'Save and continue');
  await getControl(page, 'radio', 'Repair').click();
  await pressButton(page, 'Start job');
  await pressButton(page, 'Tick all remaining');
  await getControl(page, 'radio', 'Leak repaired').click();
  await openStep(page, 'Sign');
  await pressButton(page, 'Confirm close');
  await pressButton(page, 'Close job');
}

async function buyProToShareReport(page) {
  await pressButton(page, 'Share report');
  await pressButton(page, /^Buy for/);
  const report = await receiveSharedFile(page, () => pressButton(page, 'Continue'));
  expect(readFileSync(report.path, 'utf8')).toContain('Kälte Nord');
}

async function importSupermarket(page) {
  const rows = Array.from(
    { length: CABINET_COUNT },
    (_, index) => `Aurora,Cabinet ${index + 1},R290,0.15`,
  );
  const buffer = Buffer.from(['Customer,System,Refrigerant,Charge (kg)', ...rows].join('\n'));
  await openTab(page, 'More');
  await pressText(page, 'Spreadsheets');
  await pressText(page, 'Customers and systems');
  await chooseFiles(page, () => pressButton(page, 'Choose a file'), {
    name: 'Aurora.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await pressButton(page, 'Import');
  await pressText(page, 'Aurora');
  await pressText(page, 'Cabinet 1');
  await pressText(page, 'Add a service plan');
  await getControl(page, 'radio', '6 months').click();
  await page.getByRole('switch').filter({ visible: true }).click();
  await pressButton(page, 'Save plan');
  await expect(getControl(page, 'button', 'Start job')).toBeVisible();
}

async function visitSupermarket(page) {
  await openTab(page, 'Today');
  await pressButton(page, /^Visit .*30 systems/);
  await pressButton(page, 'Next: Cabinet 1');
  for (let cabinetNumber = 1; cabinetNumber <= CABINET_COUNT; cabinetNumber++) {
    await expect(getControl(page, 'heading', `Cabinet ${cabinetNumber}`)).toBeVisible();
    await pressButton(page, 'Tick all remaining');
    await pressButton(page, 'Confirm close');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Close/ })
      .click();
  }
  await pressButton(page, 'Collect signature');
  await fillField(page, 'Name of the person signing', 'Store manager');
  await drawSignature(page);
  await pressButton(page, 'Sign and finish visit');
  const report = await receiveSharedFile(page, () => pressButton(page, 'Share visit report'));
  expect(readFileSync(report.path, 'utf8')).toContain('Cabinet 30');
}

async function writeQuote(page) {
  await openTab(page, 'Customers');
  await pressText(page, 'Trattoria Ponte');
  await pressText(page, 'Quotes');
  await pressButton(page, 'New quote');
  await pressButton(page, 'Labour');
  await fillField(page, 'Hours each', '2');
  await fillField(page, 'Hourly rate', '45');
  await expect(getControl(page, 'status', 'Total: €90.00')).toBeVisible();
}

async function stockNewPart(page) {
  await openTab(page, 'Parts');
  await pressButton(page, /^Scan/);
  await getControl(page, 'radio', 'Stock-in').click();
  await fillField(page, 'Simulated barcode', '2000000000015');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Create part');
  await fillField(page, 'Name', 'Filter drier');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');
  await expect(getText(page, 'Stock updated for 1 part')).toBeVisible();
}

async function importManual(page) {
  const pdf = await createPdfFile(page, 'Controller.pdf', ['Safety', 'Alarm E04: high pressure']);
  await openTab(page, 'Tools');
  await pressButton(page, 'Manuals');
  await pressButton(page, 'Add a manual');
  await chooseFiles(page, () => pressText(page, 'Import a PDF'), pdf);
  await expect(getText(page, 'PDF · 2 pages')).toBeVisible();
}

async function moveToNewPhone(page) {
  await openTab(page, 'More');
  await pressText(page, 'Backup');
  await pressButton(page, 'Export backup');
  const archive = await receiveSharedFile(page, () => pressText(page, 'Share'));

  await launchApp(page, { data: 'empty', billing: 'owned' });
  await pressText(page, 'Restore a backup');
  await chooseFiles(page, () => pressButton(page, 'Import backup'), archive.path);
  await pressButton(page, 'Replace all data');
  await pressButton(page, 'OK');
}

test("a new user's first week, from an empty free installation to a new phone", async ({
  page,
}) => {
  test.slow();
  await launchApp(page, { data: 'empty' });
  await setUpBusiness(page);
  await repairLeakAtNewCustomer(page);
  await buyProToShareReport(page);
  for (const step of [
    importSupermarket,
    visitSupermarket,
    writeQuote,
    stockNewPart,
    importManual,
    moveToNewPhone,
  ]) {
    await returnToTabs(page);
    await test.step(step.name, () => step(page));
  }

  await returnToTabs(page);
  await expect(getText(page, /^Leak recheck by/)).toBeVisible();
  await openTab(page, 'Tools');
  await pressButton(page, 'Manuals');
  await page.getByRole('searchbox').filter({ visible: true }).fill('e-04');
  await pressText(page, 'E04');
  await expect(getControl(page, 'img', 'PDF page 2')).toBeVisible();
});
