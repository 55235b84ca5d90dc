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

async function openArchive(page) {
  await launchApp(page);
  await openTab(page, 'Customers');
  await pressText(page, 'Macelleria Conti');
  await pressText(page, 'Photos and documents');
}

test('a new customer and system survive a restart and are found by serial number', async ({
  page,
}) => {
  await launchApp(page, { data: 'empty' });
  await openTab(page, 'Customers');
  await pressButton(page, 'Add customer');
  await fillField(page, 'Name', 'Trattoria del Ponte');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add system');
  await fillField(page, 'Name', 'Wine cellar');
  await fillField(page, 'Serial number', 'WC-7731');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Serial WC-7731')).toBeVisible();

  await page.reload();
  await openTab(page, 'Customers');
  await page.getByRole('searchbox').fill('wc7731');
  await pressText(page, 'Wine cellar');
  await expect(getControl(page, 'heading', 'Wine cellar')).toBeVisible();
});

test('a job for a customer without systems starts with the system editor', async ({ page }) => {
  await launchApp(page, { data: 'empty' });
  await openTab(page, 'Customers');
  await pressButton(page, 'Add customer');
  await fillField(page, 'Name', 'Trattoria del Ponte');
  await pressButton(page, 'Save');
  await pressButton(page, 'New job');
  await fillField(page, 'Name', 'Wine cellar');
  await pressButton(page, 'Save and continue');
  await expect(getControl(page, 'heading', 'New job')).toBeVisible();
});

test('a photo is added, opened and shared under its title', async ({ page }) => {
  await openArchive(page);
  await pressButton(page, 'Add photo or PDF');
  await chooseFiles(page, () => pressText(page, 'Choose from photos'), 'assets/icon.png');
  await fillField(page, 'Title', 'Gauge');
  await pressButton(page, 'Save');
  await pressText(page, 'Gauge');
  const file = await receiveSharedFile(page, () => pressButton(page, 'Share'));
  expect(file.name).toBe('Gauge.jpg');
});

test('the zoom button enlarges a photo', async ({ page }) => {
  await openArchive(page);
  await pressText(page, 'Ground floor');
  const getPhotoWidth = async () =>
    (await getControl(page, 'img', 'Ground floor').boundingBox()).width;
  const { width } = page.viewportSize();
  await expect.poll(getPhotoWidth).toBeCloseTo(width, 0);
  await pressButton(page, 'Zoom in');
  await expect.poll(getPhotoWidth).toBeCloseTo(width * 2, 0);
});
