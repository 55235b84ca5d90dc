import { chooseFiles, getText, openTab, pressButton, pressText, test } from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

const SITE_LIST = `Service contracts 2027
Cliente;Indirizzo;Impianto;Gas;Carica (kg);Garanzia;Zona
Pasticceria Lume;Via Zamboni 8, Bologna;Blast chiller;R452A;2,4;01/02/2028;Centro
Pasticceria Lume;Via Zamboni 8, Bologna;Cold room;R449A;6,5;;Centro
Ristorante Faro;Via del Porto 3, Rimini;Ice machine;R290;about one;;Costa
Hotel Belvedere;Viale dei Colli 3, Imola;Roof chiller;R513A;52;;Colli`;

function pickFile(page, text) {
  const file = { name: 'Clienti 2027.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  return chooseFiles(page, () => pressButton(page, t('spreadsheets.import.chooseFile')), file);
}

test.beforeEach(async ({ page }) => {
  await launchLocalizedApp(page, { tier: 'free' });
  await openTab(page, t('common.tabs.More'));
  await pressText(page, t('settings.more.spreadsheets'));
});

test('a customer list', async ({ page }) => {
  await captureScreen(page, 'spreadsheets-menu');
  await pressText(page, t('spreadsheets.import.customers.title'));
  await captureScreen(page, 'spreadsheets-intro');
  await pickFile(page, SITE_LIST);
  await getText(page, t('spreadsheets.convention.title')).waitFor();
  await captureScreen(page, 'spreadsheets-question');
  await page.getByRole('radio').filter({ visible: true }).first().click();
  await getText(page, t('spreadsheets.preview.samples')).evaluate((heading) =>
    heading.scrollIntoView(),
  );
  await captureScreen(page, 'spreadsheets-preview');
  await pressText(page, 'Zona');
  await captureScreen(page, 'spreadsheets-column');
});

test('files that need attention', async ({ page }) => {
  await pressText(page, t('spreadsheets.import.parts.title'));
  await pickFile(page, 'Code,Name\nA,"Filter');
  await getText(page, t('common.errors.actionTitle')).waitFor();
  await captureScreen(page, 'spreadsheets-refused');
  await pressButton(page, t('common.ok'));
  await pickFile(page, 'FD-083,Filter drier,14.50\nFM-16,Fan motor,38.00');
  await getText(page, t('spreadsheets.import.parts.missingKey')).waitFor();
  await captureScreen(page, 'spreadsheets-unmapped');
});
