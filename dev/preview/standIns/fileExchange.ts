import type { PdfPrinter, SharedFile, Sharing } from '@/device/fileExchange';
import type { FileStore } from '@/device/fileStore';

/** A page cannot make a PDF, so the file holds the HTML, ready for the browser's Print. */
export function createHtmlPrinter(fileStore: FileStore): PdfPrinter {
  return {
    printToPdf({ html, pageWidthPt, pageHeightPt, marginPt, targetPath }) {
      const pageRule = `@page { size: ${pageWidthPt}pt ${pageHeightPt}pt; margin: ${marginPt}pt }`;
      return fileStore.writeText(
        targetPath,
        html.replace('</head>', `<style>${pageRule}</style></head>`),
      );
    },
  };
}

function downloadFile(name: string, content: BlobPart) {
  const href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Sharing is a download. */
export function createDownloadSharing(fileStore: FileStore): Sharing {
  async function shareFile({ path }: SharedFile) {
    const bytes = new Uint8Array(await fileStore.readBytes(path));
    const isPrintedHtml = path.endsWith('.pdf') && bytes[0] === '<'.charCodeAt(0);
    downloadFile(`${path.split('/').pop()}${isPrintedHtml ? '.html' : ''}`, bytes);
  }
  return {
    shareFile,
    saveFileToDirectory: (file) => shareFile(file).then(() => true),
    shareText: async (text) => downloadFile('shared.txt', text),
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}
