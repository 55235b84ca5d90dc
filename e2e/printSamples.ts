import { updateProfile } from '@/database/profile';
import { UNIT_PRESETS } from '@/domain/units';
import { getTranslator } from '@/i18n';
import { printDocument } from '@/services/shareDocument';
import { openServiceContext } from '@/services/startup';

import { createFakeDevice } from '../test/fakeDevice';
import { seedSampleDocuments } from './sampleDocuments';
import { renderSampleImages } from './sampleImages';

export const SAMPLE_PROFILES = {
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

/** Prints each sample into `outputDirectory`, and gives its path and the images in its HTML. */
export async function printSamples(page, { profile, deviceDirectory, outputDirectory }) {
  const context = await createContext(page, deviceDirectory, profile);
  const loaders = await seedSampleDocuments(context, getTranslator(profile.language));
  const samples = [];
  for (const [name, loadDocument] of Object.entries(loaders)) {
    const path = `${outputDirectory}/${name}.pdf`;
    context.device.pdfPrinter.printToPdf = (request) => {
      samples.push({ name, path, imageCount: request.html.match(/<img /g)?.length ?? 0 });
      return printWithChromium(page, request, path);
    };
    await printDocument(context, loadDocument);
  }
  return samples;
}
