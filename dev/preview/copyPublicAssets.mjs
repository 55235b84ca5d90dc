// Metro cannot bundle these libraries, so the preview serves them as static files.
import { cpSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PUBLIC_FILES = [
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js',
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  'pdfjs-dist/build/pdf.min.mjs',
  'pdfjs-dist/build/pdf.worker.min.mjs',
];

const previewDirectory = path.dirname(fileURLToPath(import.meta.url));
for (const file of PUBLIC_FILES) {
  cpSync(
    path.join(previewDirectory, '../../node_modules', file),
    path.join(previewDirectory, 'public/vendor', path.basename(file)),
  );
}
