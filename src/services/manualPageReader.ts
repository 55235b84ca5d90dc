import type { PendingPage } from '@/database/manualPages';
import { CACHE_DIRECTORY } from '@/device/fileStore';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { PdfDocument } from '@/device/manualReading';
import { listWords } from '@/domain/manualTokens';

/** A scan or a drawing often has real text only in its header, footer or watermark. */
const MINIMUM_EXTRACTED_WORD_COUNT = 20;
/** Text recognition needs about 16 px per character. */
const RECOGNITION_LONG_EDGE_PX = 2800;

export interface PageReader {
  readText(page: PendingPage): Promise<string>;
  close(): Promise<void>;
}

/** Reads one page at a time, and keeps the current PDF open between its pages. */
export function createPageReader(device: DeviceAdapters): PageReader {
  let openPdf: { path: string; document: PdfDocument } | null = null;

  async function close() {
    const closingPdf = openPdf;
    openPdf = null;
    await closingPdf?.document.close();
  }

  async function openDocument(path: string) {
    if (openPdf?.path === path) return openPdf.document;
    await close();
    const result = await device.pdfPages.openDocument(path);
    if (result.status !== 'opened') throw new Error(`path=${path} has status=${result.status}`);
    openPdf = { path, document: result.document };
    return result.document;
  }

  async function recognizePdfPage(pdfDocument: PdfDocument, pageNumber: number) {
    const targetPath = `${CACHE_DIRECTORY}/${device.createId()}.jpg`;
    try {
      await pdfDocument.renderPageImage({
        pageNumber,
        longEdgePx: RECOGNITION_LONG_EDGE_PX,
        targetPath,
      });
      return await device.textRecognizer.recognizeText(targetPath);
    } finally {
      await device.fileStore.delete(targetPath);
    }
  }

  async function readText({ kind, path, pageNumber }: PendingPage) {
    if (kind === 'photo') return device.textRecognizer.recognizeText(path);

    const pdfDocument = await openDocument(path);
    // A page with a broken font can still be rendered and recognized.
    const extractedText = await pdfDocument.extractPageText(pageNumber).catch(() => '');
    const wordCount = listWords(extractedText).length;
    if (wordCount >= MINIMUM_EXTRACTED_WORD_COUNT) return extractedText;
    try {
      return `${await recognizePdfPage(pdfDocument, pageNumber)}\n${extractedText}`;
    } catch (error) {
      if (wordCount === 0) throw error;
      return extractedText;
    }
  }

  return { readText, close };
}
