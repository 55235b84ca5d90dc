import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewerProps } from '../views';

// Wiring diagrams need more than the library's default of 3.
const MAX_SCALE = 12;
const FIT_WIDTH = 0;

export function PdfViewer({ ref, uri, initialPageNumber, onPageChange, onError }: PdfViewerProps) {
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the document when any native prop changes, so `page` stays constant.
  const [mountPageNumber] = useState(initialPageNumber);
  const currentPageNumber = useRef(initialPageNumber);

  useImperativeHandle(ref, () => ({
    goToPage: (pageNumber) => pdfRef.current?.setPage(pageNumber),
  }));

  function reportPage(pageNumber: number, pageCount: number) {
    currentPageNumber.current = pageNumber;
    onPageChange(pageNumber, pageCount);
  }

  return (
    <Pdf
      ref={pdfRef}
      style={styles.viewer}
      source={{ uri }}
      page={mountPageNumber}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      // Reports the page count even if opening the document causes no page change.
      onLoadComplete={(pageCount) =>
        reportPage(Math.min(currentPageNumber.current, pageCount), pageCount)
      }
      onPageChanged={reportPage}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
