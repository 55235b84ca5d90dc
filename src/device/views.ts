import type { ComponentType, Ref } from 'react';

export interface PdfViewerHandle {
  goToPage(pageNumber: number): void;
}

export interface PdfViewerProps {
  ref?: Ref<PdfViewerHandle>;
  /** From `FileStore.getUri`. */
  uri: string;
  /** Read on mount only; the first page is 1. */
  initialPageNumber: number;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(error: Error): void;
}

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called on every frame in which a code is visible. */
  onBarcode(payload: string): void;
}

export interface SignaturePadHandle {
  clear(): void;
  /** A black-on-white PNG as base64, cropped to the strokes, or `null` if nothing is drawn. */
  readSignature(): Promise<string | null>;
}

export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  onStrokeEnd(): void;
}

/** Opens when mounted. The parent unmounts it after either callback. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

/** Views that exist only natively. All but the picker fill their parent. */
export interface NativeViews {
  PdfViewer: ComponentType<PdfViewerProps>;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
