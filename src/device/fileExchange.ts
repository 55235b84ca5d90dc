export interface PrintRequest {
  /** A complete document with a `</head>` tag and no `@page` rule. */
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
  marginPt: number;
  targetPath: string;
}

export interface PdfPrinter {
  printToPdf(request: PrintRequest): Promise<void>;
}

export interface SharedFile {
  /** The last path segment is the name that the receiver sees. */
  path: string;
  mimeType: string;
}

export interface Sharing {
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Copies the file into a directory that the user picks. `false` if the user cancels. */
  saveFileToDirectory(file: SharedFile): Promise<boolean>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface ZipEntry {
  name: string;
  isDirectory: boolean;
  uncompressedBytes: number;
}

export interface ZipArchive {
  /** Puts the children of `sourceDirectory` at the root of a new archive. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  /** Rejects if the file is not a readable zip. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /** Extracts `entryNames`, or every entry if it is omitted. */
  extractArchive(
    archivePath: string,
    targetDirectory: string,
    entryNames?: string[],
  ): Promise<void>;
}
