import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet } from '@/components/Sheet';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useTheme } from '@/theme';

import { CameraDeniedCard } from './CameraDeniedCard';
import { CameraPane } from './CameraPane';
import { useCameraPermission } from './useCameraPermission';

interface BarcodeSheetProps {
  onScan(payload: string): void;
  onClose(): void;
}

/** Reads one code for a form field, and closes. */
export function BarcodeSheet({ onScan, onClose }: BarcodeSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { feedback } = useServiceContext().device;
  const isPermitted = useCameraPermission();

  function acceptBarcode(payload: string) {
    feedback.playBeep();
    feedback.playHaptic('success');
    onClose();
    onScan(payload);
  }

  return (
    <Sheet title={t('scanner.scanBarcode')} onClose={onClose} isFullHeight={isPermitted !== false}>
      {isPermitted === false ? (
        <CameraDeniedCard onTypeCode={onClose} />
      ) : (
        <View
          style={{ flex: 1, paddingBottom: insets.bottom, backgroundColor: colors.headerStart }}
        >
          <CameraPane
            isPermitted={isPermitted === true}
            caption={t('scanner.aimHint')}
            onPresentation={acceptBarcode}
            onTypeCode={onClose}
          />
        </View>
      )}
    </Sheet>
  );
}
