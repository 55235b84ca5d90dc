import {
  chooseFiles,
  expect,
  fillField,
  getControl,
  getText,
  openTab,
  pressButton,
  pressText,
  test,
} from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

const PHOTO_PATH = 'assets/icon.png';

async function openCustomers(page, options = {}) {
  await launchLocalizedApp(page, options);
  await openTab(page, t('common.tabs.Customers'));
}

async function openCustomer(page, name, options = {}) {
  await openCustomers(page, options);
  await pressText(page, name);
}

async function chooseMenuItem(page, key) {
  await pressButton(page, t('common.moreActions'));
  await pressText(page, t(key));
}

function scrollToText(page, text) {
  return getText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function addPhoto(page) {
  await pressButton(page, t('archive.add'));
  await chooseFiles(page, () => pressText(page, t('archive.source.library')), PHOTO_PATH);
}

test('customer list', async ({ page }) => {
  await openCustomers(page);
  await captureScreen(page, 'customers-list');
  const search = getControl(page, 'searchbox', t('customers.searchPlaceholder'));
  await search.fill('AT2');
  await captureScreen(page, 'customers-search');
  await search.fill('zzz');
  await captureScreen(page, 'customers-no-matches');
});

test('first customer and system', async ({ page }) => {
  await openCustomers(page, { data: 'empty' });
  await captureScreen(page, 'customers-empty');
  await pressButton(page, t('customers.add'));
  await fillField(page, t('customers.fields.email'), 'shop');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'customers-editor-errors');
  await fillField(page, t('customers.fields.email'), '');
  await fillField(page, t('customers.fields.name'), 'Trattoria del Ponte');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'customers-detail-new');

  await pressText(page, t('customers.serials.title'));
  await captureScreen(page, 'customers-serials-empty');
  await pressButton(page, t('systems.add'));
  await captureScreen(page, 'systems-editor-new');
  await fillField(page, t('systems.fields.label'), 'Wine cellar');
  await pressButton(page, `${t('systems.fields.refrigerant')}: ${t('common.notSet')}`);
  await page.getByRole('dialog').getByRole('searchbox').fill('999');
  await pressText(page, t('tools.picker.unlisted'));
  await fillField(page, t('systems.unlisted.name'), 'R-999X');
  await fillField(page, t('systems.unlisted.gwp'), '2100');
  await fillField(page, t('systems.fields.charge'), '4,5');
  await captureScreen(page, 'systems-editor-unlisted');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'systems-detail-new');
  await pressText(page, t('archive.title'));
  await captureScreen(page, 'archive-empty');
});

test('free tier', async ({ page }) => {
  await openCustomers(page, { tier: 'free' });
  await captureScreen(page, 'customers-free-limit');
  await pressText(page, 'Macelleria Conti');
  await scrollToText(page, t('customers.sheet.title'));
  await captureScreen(page, 'customers-detail-free-bottom');
});

test('customer detail', async ({ page }) => {
  await openCustomer(page, 'Macelleria Conti');
  await captureScreen(page, 'customers-detail');
  await chooseMenuItem(page, 'customers.delete');
  await captureScreen(page, 'customers-delete');
  await pressButton(page, t('common.cancel'));
  await chooseMenuItem(page, 'customers.edit');
  await captureScreen(page, 'customers-editor');
});

test('long customer name', async ({ page }) => {
  await openCustomer(page, 'Müller & Söhne Tiefkühllogistik und Lebensmittelgroßhandel KG');
  await captureScreen(page, 'customers-detail-long-name');
});

test('site with many systems', async ({ page }) => {
  await openCustomer(page, 'Supermercato Aurora');
  await pressText(page, t('systems.showAll', { total: 30 }));
  await captureScreen(page, 'systems-picker');
  await pressButton(page, t('common.close'));
  await pressText(page, t('customers.serials.title'));
  await captureScreen(page, 'customers-serials');
});

test('system detail', async ({ page }) => {
  await openCustomer(page, 'Macelleria Conti');
  await pressText(page, 'Cold room');
  await captureScreen(page, 'systems-detail');
  await scrollToText(page, t('archive.title'));
  await captureScreen(page, 'systems-detail-bottom');
  await pressButton(page, t('systems.nameplate.view'));
  await captureScreen(page, 'systems-nameplate');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.moreActions'));
  await captureScreen(page, 'systems-menu');
  await pressText(page, t('systems.edit'));
  await captureScreen(page, 'systems-editor');
  await scrollToText(page, t('systems.nameplateAndWarranty'));
  await captureScreen(page, 'systems-editor-bottom');
});

test('archive', async ({ page }) => {
  await openCustomer(page, 'Macelleria Conti', { deny: 'camera' });
  await pressText(page, t('archive.title'));
  // One photo and the first pages of two PDFs.
  await expect(page.locator('img:visible')).toHaveCount(3);
  await captureScreen(page, 'archive-list');
  await pressText(page, 'Ground floor');
  await captureScreen(page, 'archive-photo');
  await pressButton(page, t('common.back'));
  await pressText(page, 'Maintenance contract');
  await getControl(page, 'img', 'PDF page 1').waitFor();
  await captureScreen(page, 'archive-pdf');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('archive.add'));
  await captureScreen(page, 'archive-source');
  await pressText(page, t('archive.source.camera'));
  await captureScreen(page, 'archive-camera-denied');
  await pressButton(page, t('common.cancel'));
  await addPhoto(page);
  await getText(page, t('archive.details.title')).waitFor();
  await captureScreen(page, 'archive-details');
});

test('full disk', async ({ page }) => {
  await openCustomer(page, 'Macelleria Conti', { failure: 'diskFull' });
  await pressText(page, t('archive.title'));
  await addPhoto(page);
  await getText(page, t('common.errors.diskFull')).waitFor();
  await captureScreen(page, 'archive-disk-full');
});
