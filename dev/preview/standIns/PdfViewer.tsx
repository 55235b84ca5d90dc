import type { PdfViewerProps } from '@/device/views';

// PLACEHOLDER
export function PdfViewer(_props: PdfViewerProps) {
  return null;
}
