import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { printSamples, SAMPLE_PROFILES } from '../printSamples';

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

for (const [profileName, profile] of Object.entries(SAMPLE_PROFILES)) {
  test(`field case 21: no document in ${profileName} has a blank page or a split photo`, async ({
    page,
  }, testInfo) => {
    const samples = await printSamples(page, {
      profile,
      deviceDirectory: testInfo.outputPath('device'),
      outputDirectory: testInfo.outputPath('documents'),
    });
    expect(samples.find(({ name }) => name === 'report-8-photos').imageCount).toBe(10);

    for (const { name, path, imageCount } of samples) {
      const pages = await readPages(path);
      const blankPages = pages.filter(({ text }) => text.trim() === '');
      expect.soft(blankPages, name).toEqual([]);
      // A photo that a page break splits is drawn on both pages.
      const drawnImageCount = pages.reduce((sum, printedPage) => sum + printedPage.imageCount, 0);
      expect.soft(drawnImageCount, name).toBe(imageCount);
    }
  });
}
