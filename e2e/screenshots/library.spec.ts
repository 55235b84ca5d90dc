import {
  chooseFiles,
  fillField,
  getControl,
  getText,
  openTab,
  pressButton,
  pressText,
  test,
} from '../fixtures';
import { createPagePhoto, createPdfFile } from '../libraryFiles';
import { captureScreen, launchLocalizedApp, t } from './capture';

const MANUAL_TITLE = 'Nordfrost CU-240 service manual';
const INDEXING_TIMEOUT_MS = 120_000;

async function openLibrary(page, options = {}) {
  await launchLocalizedApp(page, options);
  await openTab(page, t('common.tabs.More'));
  await pressText(page, t('library.title'));
}

async function importFiles(page, sourceKey, files) {
  await pressButton(page, t('library.import.title'));
  await chooseFiles(page, () => pressText(page, t(sourceKey)), files);
}

function fillSearch(page, text) {
  return getControl(page, 'searchbox', t('library.search.placeholder')).last().fill(text);
}

test('empty library and a refused PDF', async ({ page }) => {
  await openLibrary(page, { data: 'empty' });
  await captureScreen(page, 'library-empty');
  await pressButton(page, t('library.import.title'));
  await captureScreen(page, 'library-import');
  const file = { name: 'manual.pdf', mimeType: 'application/pdf', buffer: Buffer.from('<html>') };
  await chooseFiles(page, () => pressText(page, t('library.import.pdf')), file);
  await getText(page, t('library.errors.corrupt')).waitFor();
  await captureScreen(page, 'library-refused');
});

test('search and viewer', async ({ page }) => {
  await openLibrary(page);
  await fillSearch(page, 'e04');
  await captureScreen(page, 'library-search');
  await fillSearch(page, 'controller');
  await captureScreen(page, 'library-search-titles');
  await fillSearch(page, 'wiring');
  await pressText(page, MANUAL_TITLE);
  await getControl(page, 'img', 'PDF page 4').waitFor();
  await captureScreen(page, 'library-viewer');

  await pressButton(page, t('library.search.inManual'));
  await fillSearch(page, 'high pressure');
  await captureScreen(page, 'library-viewer-search');
  await pressText(page, t('library.page', { pageNumber: 3 }));
  await pressButton(page, t('library.viewer.position', { pageNumber: 3, pageCount: 5 }));
  await pressButton(page, t('library.viewer.showPage'));
  await captureScreen(page, 'library-go-to-page');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.moreActions'));
  await pressText(page, t('library.systems.title'));
  await captureScreen(page, 'library-systems');
});

test('photos and indexing', async ({ page }) => {
  const photos = [await createPagePhoto(page, 'Safety'), await createPagePhoto(page, 'Wiring')];
  const longPdf = await createPdfFile(
    page,
    'Rack_controller.pdf',
    Array(400).fill('Parameter list '.repeat(20)),
  );
  await openLibrary(page);
  await importFiles(page, 'archive.source.library', photos);
  const title = 'Polaria BF-60 Speiseeismaschine Wartungs- und Schaltunterlagen';
  await fillField(page, t('library.manualTitle'), title);
  await captureScreen(page, 'library-photos');
  await pressButton(page, t('common.save'));
  await getText(page, t('library.import.added')).waitFor();
  await getText(page, t('library.import.added')).waitFor({ state: 'hidden' });
  await pressText(page, t('library.indexing.failed', { count: 2 }));
  await captureScreen(page, 'library-photo-viewer');
  await pressButton(page, t('common.back'));

  await importFiles(page, 'library.import.pdf', longPdf);
  await getText(page, t('library.import.added')).waitFor();
  await getText(page, t('library.import.added')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'library-list');
  await fillSearch(page, 'ammonia');
  await captureScreen(page, 'library-no-matches');
});

test('a search with more matches than are ranked', async ({ page }) => {
  test.setTimeout(2 * INDEXING_TIMEOUT_MS);
  const pdf = await createPdfFile(page, 'Rack_controller.pdf', Array(401).fill('Parameter list'));
  await openLibrary(page, { data: 'empty' });
  await importFiles(page, 'library.import.pdf', pdf);
  await fillSearch(page, 'param');
  await getText(page, t('library.search.rankingLimited')).waitFor({ timeout: INDEXING_TIMEOUT_MS });
  await captureScreen(page, 'library-ranking-limited');
});

test('manuals of a system', async ({ page }) => {
  await launchLocalizedApp(page);
  await openTab(page, t('common.tabs.Customers'));
  await pressText(page, 'Macelleria Conti');
  await pressText(page, 'Cold room');
  await getText(page, MANUAL_TITLE).scrollIntoViewIfNeeded();
  await captureScreen(page, 'library-system-card');
  await pressButton(page, t('library.systems.linkManual'));
  await captureScreen(page, 'library-picker');
});
