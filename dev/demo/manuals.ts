import { savePageText } from '@/database/manualPages';
import { insertManual, linkManual } from '@/database/manuals';
import type { ServiceContext } from '@/services/serviceContext';
import { type NewFile, saveFilesWithRecords } from '@/services/storedFiles';

import type { DemoRecords } from './customers';
import { CABINET_PAGES, CHILLER_PAGES, CONDENSING_UNIT_PAGES } from './manualPages';
import { buildManualPdf, type PageContent } from './manualPdf';

/** The pages are saved as already indexed, so that launching the preview loads no PDF library. */
export async function seedManuals(context: ServiceContext, records: DemoRecords): Promise<void> {
  async function addManual(title: string, pages: PageContent[], systemIds: string[]) {
    const { bytes, pageTexts } = buildManualPdf(title, pages);
    const file: NewFile = {
      extension: 'pdf',
      write: (path) => context.device.fileStore.writeBytes(path, bytes),
    };
    await saveFilesWithRecords(context, [file], async (session, [pdfPath = '']) => {
      const manualId = await insertManual(session, title, { pdfPath, pageCount: pages.length });
      for (const [index, text] of pageTexts.entries()) {
        await savePageText(session, { manualId, pageNumber: index + 1 }, text);
      }
      for (const systemId of systemIds) await linkManual(session, manualId, systemId);
    });
  }

  const { systemIds, cabinetIds } = records;
  await addManual('Nordfrost CU-240 service manual', CONDENSING_UNIT_PAGES, [systemIds.coldRoom]);
  await addManual('Aerotherm AC-180 Betriebsanleitung', CHILLER_PAGES, [systemIds.roofChiller]);
  await addManual('Vetrafrio MD-375 controller', CABINET_PAGES, cabinetIds.slice(0, 3));
}
