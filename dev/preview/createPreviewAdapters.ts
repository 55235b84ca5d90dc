import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import * as storage from 'idb-keyval';

import { updateProfile } from '@/database/profile';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { FileStore } from '@/device/fileStore';
import type { SqlDriver } from '@/device/sqlDriver';
import { openServiceContext } from '@/services/startup';

import { seedDemoData } from '../demo';
import { createFakeBilling, EARLY_PURCHASE } from '../standIns/fakeBilling';
import { createFakeNotifications } from '../standIns/fakeNotifications';
import { createWasmSqlDriver } from '../standIns/wasmSqlDriver';
import { createMemoryZipArchive } from '../standIns/zipArchive';
import { drawDemoPictures } from './demoPictures';
import type { PreviewOptions } from './previewOptions';
import { BarcodeCamera } from './standIns/BarcodeCamera';
import { DateTimePicker } from './standIns/DateTimePicker';
import { createHtmlPrinter, createDownloadSharing } from './standIns/fileExchange';
import { openBrowserFileStore } from './standIns/fileStore';
import {
  createCanvasImageConverter,
  createInputDocumentPicker,
  createInputPhotoPicker,
} from './standIns/media';
import { createPdfPages } from './standIns/pdfPages';
import { PdfViewer } from './standIns/PdfViewer';
import { createBrowserShell } from './standIns/shell';
import { SignaturePad } from './standIns/SignaturePad';

declare function sqlite3InitModule(): Promise<Sqlite3Static>;

const DATABASE_KEY = 'database';

function createBilling({ billing }: PreviewOptions) {
  if (billing === 'legacy') return createFakeBilling({ originalPurchase: EARLY_PURCHASE });
  return createFakeBilling(billing === 'owned' ? { isOwned: true } : { outcome: billing });
}

function createStandIns(
  options: PreviewOptions,
  fileStore: FileStore,
): Omit<DeviceAdapters, 'sqlDriver'> {
  const getStatus = (permission: string) =>
    options.deniedPermissions.includes(permission) ? 'denied' : 'granted';
  return {
    billing: createBilling(options),
    cameraPermission: {
      getStatus: async () => getStatus('camera'),
      request: async () => getStatus('camera'),
    },
    createId: () => crypto.randomUUID(),
    documentPicker: createInputDocumentPicker(fileStore),
    feedback: { playHaptic() {}, playBeep() {} },
    fileStore,
    imageConverter: createCanvasImageConverter(fileStore),
    notifications: createFakeNotifications(getStatus('notifications')),
    pdfPages: createPdfPages(fileStore),
    pdfPrinter: createHtmlPrinter(fileStore),
    phoneCalendar: {
      addEvent: async () =>
        getStatus('calendar') === 'denied'
          ? { status: 'denied' }
          : { status: 'added', eventId: crypto.randomUUID() },
    },
    photoPicker: createInputPhotoPicker(fileStore, getStatus('camera')),
    sharing: createDownloadSharing(fileStore),
    shell: createBrowserShell(options.languageTag),
    textRecognizer: {
      recognizeText: () => Promise.reject(new Error('Text recognition needs a phone')),
    },
    views: { BarcodeCamera, DateTimePicker, PdfViewer, SignaturePad },
    zipArchive: createMemoryZipArchive(fileStore),
  };
}

/** Answers each query of `table` with `read`, so that screens show their loading or error state. */
function interceptReads(sqlDriver: SqlDriver, table: string, read: () => Promise<never>): void {
  const { openDatabase } = sqlDriver;
  sqlDriver.openDatabase = async () => {
    const connection = await openDatabase();
    return {
      ...connection,
      queryRows: (sql, parameters) =>
        sql.includes(table) ? read() : connection.queryRows(sql, parameters),
    };
  };
}

/** Opens what the last visit stored in IndexedDB, or seeds it anew. */
export async function createPreviewAdapters(options: PreviewOptions): Promise<DeviceAdapters> {
  if (options.data) await storage.clear();
  const initialBytes = await storage.get<Uint8Array>(DATABASE_KEY);
  const fileStore = await openBrowserFileStore();
  const driverOptions = { sqlite3: await sqlite3InitModule(), fileStore };
  const standIns = createStandIns(options, fileStore);

  async function seedDatabase() {
    const context = await openServiceContext({
      ...standIns,
      sqlDriver: createWasmSqlDriver(driverOptions),
    });
    if (options.data !== 'empty') await seedDemoData(context, await drawDemoPictures());
    await updateProfile(context.database, {
      proSource: options.tier === 'pro' ? 'purchase' : 'none',
    });
    await context.database.runExclusive((connection) => connection.exportSnapshot('cache/seed'));
    return fileStore.readBytes('cache/seed');
  }

  const sqlDriver = createWasmSqlDriver({
    ...driverOptions,
    initialBytes: initialBytes ?? (await seedDatabase()),
    onCommit: (bytes) => storage.set(DATABASE_KEY, bytes),
  });
  if (options.failure === 'diskFull') fileStore.getFreeBytes = async () => 0;
  if (options.failure === 'database') {
    sqlDriver.openDatabase = () => Promise.reject(new Error('unable to open database file'));
  }
  if (options.failure === 'readError') {
    interceptReads(sqlDriver, options.table, () => Promise.reject(new Error('disk I/O error')));
  }
  if (options.failure === 'readPending') {
    interceptReads(sqlDriver, options.table, () => new Promise(() => {}));
  }
  return { ...standIns, sqlDriver };
}
