import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findPartByBarcode, findPartByCode } from '@/database/parts';
import { MAXIMUM_BARCODE_LENGTH } from '@/domain/barcode';
import type { Part } from '@/domain/part';
import { showErrorAlert, useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { LocalizedError } from '@/i18n/errors';
import { changePartDetails } from '@/services/savePart';
import { showConfirm } from '@/stores/dialogStore';

export interface PartScannerOptions {
  /** `true` if scans add to a list, which then also receives a part that the user creates. */
  isCounting: boolean;
  onPart(part: Part): Promise<void> | void;
}

/** Resolves scanned and typed codes to parts, and holds the last code that matched none. */
export function usePartScanner({ isCounting, onPart }: PartScannerOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { database, device } = context;
  const [unknownCode, setUnknownCode] = useState<string | null>(null);
  const [lastPartName, setLastPartName] = useState<string | null>(null);
  const reportError = (error: unknown) => void showErrorAlert(error, t);

  async function acceptPart(part: Part) {
    await onPart(part);
    device.feedback.playBeep();
    device.feedback.playHaptic('success');
    setLastPartName(isCounting ? part.name : null);
  }

  async function resolveCode(code: string, findPart: (code: string) => Promise<Part | null>) {
    const part = await findPart(code);
    if (part) return acceptPart(part);
    device.feedback.playHaptic('error');
    setLastPartName(null);
    setUnknownCode(code);
  }

  async function findTypedPart(code: string) {
    return (await findPartByBarcode(database, code)) ?? findPartByCode(database, code);
  }

  async function findScannedPart(code: string) {
    const barcodeOwner = await findPartByBarcode(database, code);
    if (barcodeOwner) return barcodeOwner;
    const codeOwner = await findPartByCode(database, code);
    // A label that encodes both the barcode and the code of a part would otherwise count twice.
    return codeOwner?.barcode === null ? codeOwner : null;
  }

  async function acceptCreatedPart() {
    const part = unknownCode && (await findTypedPart(unknownCode));
    if (!part) return;
    setUnknownCode(null);
    if (isCounting) await acceptPart(part);
  }

  const handleFocus = useEffectEvent(() => void acceptCreatedPart().catch(reportError));
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  const assignBarcode = useAction(async (part: Part, barcode: string) => {
    if (barcode.length > MAXIMUM_BARCODE_LENGTH) {
      throw new LocalizedError(
        `barcode.length=${barcode.length} exceeds ${MAXIMUM_BARCODE_LENGTH}`,
        'scanner.unknown.tooLong',
        { maximum: MAXIMUM_BARCODE_LENGTH },
      );
    }
    const isConfirmed =
      part.barcode === null ||
      (await showConfirm({
        title: t('scanner.replace.title'),
        message: t('scanner.replace.message', { name: part.name, barcode: part.barcode }),
        confirmLabel: t('scanner.replace.confirm'),
      }));
    if (!isConfirmed) return;
    await changePartDetails(context, part.id, { barcode });
    setUnknownCode(null);
    await acceptPart(part);
  });

  return {
    unknownCode,
    lastPartName,
    assignBarcode: assignBarcode.run,
    dismissUnknownCode: () => setUnknownCode(null),
    // Not through useAction, which would drop the second of two codes in one frame.
    submitScannedCode: (code: string) => void resolveCode(code, findScannedPart).catch(reportError),
    submitTypedCode: (code: string) => void resolveCode(code, findTypedPart).catch(reportError),
    createPart: (barcode: string) =>
      navigation.navigate('PartEditor', { barcode, returnsToCaller: isCounting }),
  };
}
