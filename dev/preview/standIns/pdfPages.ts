import type { FileStore } from '@/device/fileStore';
import type { PdfPages } from '@/device/manualReading';

// PLACEHOLDER
export function createPdfPages(_fileStore: FileStore): PdfPages {
  return { openDocument: async () => ({ status: 'corrupt' }) };
}
