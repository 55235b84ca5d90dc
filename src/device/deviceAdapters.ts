import type { Billing } from './billing';
import type { PdfPrinter, Sharing, ZipArchive } from './fileExchange';
import type { FileStore } from './fileStore';
import type { PdfPages, TextRecognizer } from './manualReading';
import type { CameraPermission, DocumentPicker, ImageConverter, PhotoPicker } from './media';
import type { Notifications, PhoneCalendar } from './scheduling';
import type { Feedback, Shell } from './shell';
import type { SqlDriver } from './sqlDriver';
import type { NativeViews } from './views';

/** Everything that the app needs from the phone. The entry point passes it to `App`. */
export interface DeviceAdapters {
  billing: Billing;
  cameraPermission: CameraPermission;
  createId(): string;
  documentPicker: DocumentPicker;
  feedback: Feedback;
  fileStore: FileStore;
  imageConverter: ImageConverter;
  notifications: Notifications;
  pdfPages: PdfPages;
  pdfPrinter: PdfPrinter;
  phoneCalendar: PhoneCalendar;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  shell: Shell;
  sqlDriver: SqlDriver;
  textRecognizer: TextRecognizer;
  views: NativeViews;
  zipArchive: ZipArchive;
}
