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
  test,
} from '../fixtures';
import { createPagePhoto, createPdfFile } from '../libraryFiles';

async function importFiles(page, source, files) {
  await launchApp(page, { data: 'empty', tier: 'free' });
  await openTab(page, 'More');
  await pressText(page, 'Manuals');
  await pressButton(page, 'Add a manual');
  await chooseFiles(page, () => pressText(page, source), files);
}

test('imports a PDF, searches its text and opens the page', async ({ page }) => {
  const pdf = await createPdfFile(page, 'Rack_controller.pdf', [
    'Safety instructions',
    'Approved for R-404A',
    'Alarm E-04: Sauggasüberhitzung zu hoch',
  ]);
  await importFiles(page, 'Import a PDF', pdf);
  await expect(getText(page, 'PDF · 3 pages')).toBeVisible();

  await getControl(page, 'searchbox', 'Word, fault code or part number').fill('e04 uberhitzung');
  await pressText(page, 'Sauggasüberhitzung');
  await expect(getControl(page, 'heading', 'Rack controller')).toBeVisible();
  await expect(getControl(page, 'img', 'PDF page 3')).toBeVisible();

  await pressButton(page, 'Search this manual');
  await page.keyboard.type('r404a');
  await pressText(page, 'R-404A');
  await expect(getControl(page, 'img', 'PDF page 2')).toBeVisible();
  await expect(getControl(page, 'button', 'Page 2 of 3')).toBeVisible();
});

test('refuses a truncated PDF with the cause', async ({ page }) => {
  const pdf = await createPdfFile(page, 'manual.pdf', ['Safety instructions']);
  await importFiles(page, 'Import a PDF', { ...pdf, buffer: pdf.buffer.subarray(0, 200) });
  await expect(page.getByText('This file is damaged or is not a PDF.')).toBeVisible();
});

test('saves photos as a manual, which the preview cannot make searchable', async ({ page }) => {
  const photos = [await createPagePhoto(page, 'Wiring'), await createPagePhoto(page, 'Safety')];
  await importFiles(page, 'Choose from photos', photos);
  await pressButton(page, 'Move page 2 up');
  await fillField(page, 'Title', 'Old chiller');
  await pressButton(page, 'Save');

  await pressText(page, '2 pages not searchable');
  await pressButton(page, 'Next page');
  await expect(getControl(page, 'img', 'Page 2')).toBeVisible();
});
