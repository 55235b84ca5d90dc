import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { DeviceAdapters } from '../deviceAdapters';
import type { NativeViews } from '../views';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { BarcodeCamera } from './BarcodeCamera';
import { createBilling } from './billing';
import { createCameraPermission } from './cameraPermission';
import { createDocumentPicker } from './documentPicker';
import { createFeedback } from './feedback';
import { createFileStore } from './fileStore';
import { createImageConverter } from './imageConverter';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createNotifications } from './notifications';
import { createPdfPages } from './pdfPages';
import { createPdfPrinter } from './pdfPrinter';
import { PdfViewer } from './PdfViewer';
import { createPhoneCalendar } from './phoneCalendar';
import { createPhotoPicker } from './photoPicker';
import { createSharing } from './sharing';
import { createShell } from './shell';
import { SignaturePad } from './SignaturePad';
import { createSqlDriver } from './sqlDriver';
import { recognizeText } from './textRecognizer';
import { createZipArchive } from './zipArchive';

// With inline requires, a getter defers each view and its library until a screen reads it.
const views: NativeViews = {
  get PdfViewer() {
    return PdfViewer;
  },
  get BarcodeCamera() {
    return BarcodeCamera;
  },
  get SignaturePad() {
    return SignaturePad;
  },
  get DateTimePicker() {
    return Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
  },
};

/** Call once, before the first render. Inline requires load each library on its first use. */
export function createNativeAdapters(): DeviceAdapters {
  return {
    billing: createBilling(),
    cameraPermission: createCameraPermission(),
    createId: () => randomUUID(),
    documentPicker: createDocumentPicker(),
    feedback: createFeedback(),
    fileStore: createFileStore(),
    imageConverter: createImageConverter(),
    notifications: createNotifications(),
    pdfPages: createPdfPages(),
    pdfPrinter: createPdfPrinter(),
    phoneCalendar: createPhoneCalendar(),
    photoPicker: createPhotoPicker(),
    sharing: createSharing(),
    shell: createShell(),
    sqlDriver: createSqlDriver(),
    // Metro does not inline ML Kit's default import, so its whole adapter module is deferred.
    textRecognizer: { recognizeText: (imagePath) => recognizeText(imagePath) },
    views,
    zipArchive: createZipArchive(),
  };
}
