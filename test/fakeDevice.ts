import { randomUUID } from 'node:crypto';

import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { DeviceAdapters } from '@/device/deviceAdapters';

import { createFakeBilling } from '../dev/standIns/fakeBilling';
import { createFakeNotifications } from '../dev/standIns/fakeNotifications';
import { createWasmSqlDriver } from '../dev/standIns/wasmSqlDriver';
import { createMemoryZipArchive } from '../dev/standIns/zipArchive';
import { createNodeFileStore } from './nodeFileStore';

const EmptyView = () => null;

/**
 * Real SQLite, files and zips; everything else succeeds or is cancelled. A test scripts or
 * observes a call with `jest.spyOn`. It imports no React Native, so benchmarks use it too.
 */
export function createFakeDevice(sqlite3: Sqlite3Static, rootDirectory: string) {
  const fileStore = createNodeFileStore(rootDirectory);
  return {
    billing: createFakeBilling(),
    cameraPermission: { getStatus: async () => 'granted', request: async () => 'granted' },
    createId: () => randomUUID(),
    documentPicker: { pickDocument: async () => null },
    feedback: { playHaptic() {}, playBeep() {} },
    fileStore,
    imageConverter: {
      convertImage: ({ sourcePath, targetPath }) => fileStore.copy(sourcePath, targetPath),
    },
    notifications: createFakeNotifications(),
    pdfPages: { openDocument: async () => ({ status: 'corrupt' }) },
    pdfPrinter: { printToPdf: ({ html, targetPath }) => fileStore.writeText(targetPath, html) },
    phoneCalendar: { addEvent: async () => ({ status: 'added', eventId: randomUUID() }) },
    photoPicker: {
      takePhoto: async () => ({ status: 'cancelled' }),
      pickPhotos: async () => ({ status: 'cancelled' }),
      getPendingPhotoPaths: async () => [],
    },
    sharing: {
      async shareFile() {},
      saveFileToDirectory: async () => true,
      async shareText() {},
      async copyText() {},
    },
    shell: {
      getLocale: () => ({
        languageTags: ['en-IE'],
        regionCode: 'IE',
        currencyCode: 'EUR',
        firstWeekday: 1,
        uses24HourClock: true,
      }),
      openDialer: async () => true,
      openDirections: async () => true,
      async openAppSettings() {},
      interceptBackButton: () => () => {},
      keepScreenAwake: () => () => {},
      setTheme() {},
      hideSplashScreen() {},
    },
    sqlDriver: createWasmSqlDriver({ sqlite3, fileStore }),
    textRecognizer: { recognizeText: async () => '' },
    views: {
      BarcodeCamera: EmptyView,
      DateTimePicker: EmptyView,
      PdfViewer: EmptyView,
      SignaturePad: EmptyView,
    },
    zipArchive: createMemoryZipArchive(fileStore),
  } satisfies DeviceAdapters;
}
