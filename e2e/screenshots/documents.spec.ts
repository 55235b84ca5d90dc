import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { updateProfile } from '@/database/profile';
import { UNIT_PRESETS } from '@/domain/units';
import { getTranslator } from '@/i18n';
import { printDocument } from '@/services/shareDocument';
import { openServiceContext } from '@/services/startup';

import { createFakeDevice } from '../../test/fakeDevice';
import { seedSampleDocuments } from './sampleDocuments';
import { renderSampleImages } from './sampleImages';

const PROFILES = {
  en: { language: 'en' },
  de: { language: 'de' },
  'fr-letter': { language: 'fr', paperSize: 'letter', ...UNIT_PRESETS.imperial },
};

async function createContext(page, rootDirectory, profile) {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const context = await openServiceContext(
    createFakeDevice(await initializeSqlite(), rootDirectory),
  );
  await updateProfile(context.database, { ...profile, proSource: 'purchase' });
  for (const [name, bytes] of Object.entries(await renderSampleImages(page))) {
    await context.device.fileStore.writeBytes(`files/${name}`, bytes);
  }
  return context;
}

async function printWithChromium(page, { html, pageWidthPt, pageHeightPt, marginPt }, path) {
  const pageRule = `@page { size: ${pageWidthPt}pt ${pageHeightPt}pt; margin: ${marginPt}pt }`;
  await page.setContent(html);
  await page.addStyleTag({ content: pageRule });
  await page.pdf({ path, preferCSSPageSize: true });
}

/** Each page's text, and the number of images that it draws. */
async function readPages(path) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(readFileSync(path)), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const { fnArray } = await page.getOperatorList();
    pages.push({
      text: items.map(({ str }) => str).join(''),
      imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
    });
  }
  await pdf.destroy();
  return pages;
}

for (const [profileName, profile] of Object.entries(PROFILES)) {
  test(`field case 21: no document in ${profileName} has a blank page or a split photo`, async ({
    page,
  }, testInfo) => {
    const context = await createContext(page, testInfo.outputPath('device'), profile);
    const loaders = await seedSampleDocuments(context, getTranslator(profile.language));

    for (const [name, loadDocument] of Object.entries(loaders)) {
      const path = `screenshots/documents/${profileName}/${name}.pdf`;
      let expectedImageCount;
      context.device.pdfPrinter.printToPdf = (request) => {
        expectedImageCount = request.html.match(/<img /g)?.length ?? 0;
        return printWithChromium(page, request, path);
      };
      await printDocument(context, loadDocument);

      const pages = await readPages(path);
      expect
        .soft(
          pages.filter(({ text }) => text.trim() === ''),
          name,
        )
        .toEqual([]);
      // A photo that a page break splits is drawn on both pages.
      const imageCount = pages.reduce((sum, printedPage) => sum + printedPage.imageCount, 0);
      expect.soft(imageCount, name).toBe(expectedImageCount);
    }
  });
}
