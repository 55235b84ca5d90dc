import { printToFileAsync } from 'expo-print';

import { setPlatform, writeLibraryFile } from '../../../test/nativeEnvironment';
import { createFileStore } from './fileStore';
import { createPdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const REQUEST = {
  html: '<head></head><body>Report</body>',
  pageWidthPt: 595.28,
  pageHeightPt: 841.89,
  marginPt: 36,
  targetPath: 'cache/exports/Report 1.pdf',
};
const printer = createPdfPrinter();

beforeEach(() => {
  printToFileAsync.mockResolvedValue({ uri: writeLibraryFile('generated.pdf', 'pdf') });
});
afterEach(() => jest.useRealTimers());

it('passes margins only as an option on iOS', async () => {
  await printer.printToPdf(REQUEST);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: REQUEST.html,
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('passes margins only as CSS on Android', async () => {
  setPlatform('android');
  await printer.printToPdf(REQUEST);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<head><style>@page { margin: 36pt; }</style></head><body>Report</body>',
    width: 595,
    height: 842,
  });
});

it('replaces an earlier file at the target path', async () => {
  const fileStore = createFileStore();
  await fileStore.writeText(REQUEST.targetPath, 'earlier');
  await printer.printToPdf(REQUEST);
  expect(await fileStore.readText(REQUEST.targetPath)).toBe('pdf');
});

it('rejects when the web process never answers', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const printing = printer.printToPdf(REQUEST);
  jest.runAllTimers();
  await expect(printing).rejects.toThrow('did not settle');
});
