import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PdfPrinter, PrintRequest } from '../fileExchange';
import { moveIntoStore } from './filePaths';
import { awaitWithTimeout } from './timeout';

const PRINT_TIMEOUT_MS = 90_000;

/** iOS takes margins as an option and Android as CSS. Passing both could add them up. */
function applyMargins({ html, marginPt }: PrintRequest): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return { html, margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt } };
  }
  return {
    html: html.replace('</head>', `<style>@page { margin: ${marginPt}pt; }</style></head>`),
  };
}

export function createPdfPrinter(): PdfPrinter {
  return {
    async printToPdf(request) {
      const printing = printToFileAsync({
        ...applyMargins(request),
        width: Math.round(request.pageWidthPt),
        height: Math.round(request.pageHeightPt),
      });
      const { uri } = await awaitWithTimeout(printing, PRINT_TIMEOUT_MS, 'printToFileAsync');
      await moveIntoStore(uri, request.targetPath);
    },
  };
}
