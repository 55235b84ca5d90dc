import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDialogOpen } from '@/stores/dialogStore';
import { spacing, useTheme } from '@/theme';

import { PartPicker } from '../parts/PartPicker';
import { CameraDeniedCard } from './CameraDeniedCard';
import { CameraPane } from './CameraPane';
import { CodeEntrySheet } from './CodeEntrySheet';
import { UnknownCodeCard } from './UnknownCodeCard';
import { useCameraPermission } from './useCameraPermission';
import { type PartScannerOptions, usePartScanner } from './usePartScanner';

interface PartScannerProps extends PartScannerOptions {
  isPaused?: boolean;
  /** The list that the scans add to. */
  children?: ReactNode;
}

/** The camera, or the reason why it is off, above a scrolling panel. */
export function PartScanner({ isPaused = false, children, ...options }: PartScannerProps) {
  const { isCounting } = options;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isPermitted = useCameraPermission();
  const isDialogOpen = useIsDialogOpen();
  const scanner = usePartScanner(options);
  const { unknownCode, lastPartName } = scanner;
  const [openSheet, setOpenSheet] = useState<'codeEntry' | 'partPicker' | null>(null);
  const panelRef = useRef<ScrollView>(null);
  const isDenied = isPermitted === false;
  const hasPanel = isCounting || isDenied || unknownCode !== null;
  const closeSheet = () => setOpenSheet(null);
  const openCodeEntry = () => setOpenSheet('codeEntry');

  useEffect(() => {
    if (unknownCode !== null) panelRef.current?.scrollTo({ y: 0 });
  }, [unknownCode]);

  function handlePresentation(payload: string) {
    const isUserBusy = isDialogOpen || openSheet !== null || Keyboard.isVisible();
    if (!isPaused && !isUserBusy) scanner.submitScannedCode(payload);
  }

  return (
    <>
      {!isDenied && (
        <CameraPane
          isPermitted={isPermitted === true}
          caption={
            isCounting && lastPartName !== null ? `+1  ${lastPartName}` : t('scanner.aimHint')
          }
          onPresentation={handlePresentation}
          onTypeCode={openCodeEntry}
        />
      )}
      {hasPanel ? (
        <ScrollView
          ref={panelRef}
          keyboardShouldPersistTaps="handled"
          style={isCounting || isDenied ? styles.tallPanel : styles.fittedPanel}
          contentContainerStyle={[
            styles.panelContent,
            !isCounting && { paddingBottom: spacing.lg + insets.bottom },
          ]}
        >
          {unknownCode !== null && (
            <UnknownCodeCard
              code={unknownCode}
              onCreatePart={() => scanner.createPart(unknownCode)}
              onChoosePart={() => setOpenSheet('partPicker')}
              onDismiss={scanner.dismissUnknownCode}
            />
          )}
          {isDenied && <CameraDeniedCard onTypeCode={openCodeEntry} />}
          {children}
        </ScrollView>
      ) : (
        <View style={{ height: insets.bottom, backgroundColor: colors.headerStart }} />
      )}
      {openSheet === 'codeEntry' && (
        <CodeEntrySheet onSubmit={scanner.submitTypedCode} onClose={closeSheet} />
      )}
      {openSheet === 'partPicker' && unknownCode !== null && (
        <PartPicker
          onClose={closeSheet}
          onSelect={(part) => {
            closeSheet();
            scanner.assignBarcode(part, unknownCode);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tallPanel: { flexGrow: 1.4, flexBasis: 0 },
  fittedPanel: { flexGrow: 0 },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
