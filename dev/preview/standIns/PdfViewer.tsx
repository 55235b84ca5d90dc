import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { PdfViewerProps } from '@/device/views';

import { loadPdf, renderPage } from './pdfPages';

const LONG_EDGE_PX = 2000;

/** Shows one page at a time, and a double click zooms. The phone's viewer scrolls and pinches. */
export function PdfViewer({ ref, uri, initialPageNumber, onPageChange, onError }: PdfViewerProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [image, setImage] = useState<{ url: string; pageNumber: number }>();
  const [isZoomed, setIsZoomed] = useState(false);
  const reportPage = useEffectEvent(onPageChange);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ goToPage: setPageNumber }));

  useEffect(() => {
    loadPdf(uri).then(setPdf, reportError);
  }, [uri]);

  useEffect(() => {
    if (!pdf) return;
    let isCurrent = true;
    reportPage(pageNumber, pdf.numPages);
    pdf
      .getPage(pageNumber)
      .then((page) => renderPage(page, LONG_EDGE_PX))
      .then((blob) => isCurrent && setImage({ url: URL.createObjectURL(blob), pageNumber }))
      .catch(reportError);
    return () => {
      isCurrent = false;
    };
  }, [pdf, pageNumber]);

  return (
    <div style={{ flex: '1 1 0', display: 'grid', alignItems: 'center', overflow: 'auto' }}>
      {image && (
        <img
          src={image.url}
          alt={`PDF page ${image.pageNumber}`}
          style={{ width: isZoomed ? '300%' : '100%' }}
          onDoubleClick={() => setIsZoomed(!isZoomed)}
        />
      )}
    </div>
  );
}
