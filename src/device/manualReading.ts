export type PdfOpenResult =
  | { status: 'opened'; document: PdfDocument }
  | { status: 'passwordProtected' }
  | { status: 'corrupt' };

/** Page numbers start at 1. */
export interface PdfDocument {
  pageCount: number;
  extractPageText(pageNumber: number): Promise<string>;
  /** Writes the page as a JPEG on a white background. */
  renderPageImage(options: {
    pageNumber: number;
    longEdgePx: number;
    targetPath: string;
  }): Promise<void>;
  close(): Promise<void>;
}

export interface PdfPages {
  openDocument(path: string): Promise<PdfOpenResult>;
}

export interface TextRecognizer {
  recognizeText(imagePath: string): Promise<string>;
}
