import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { createPresentationTracker } from '@/domain/barcodePresentations';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createStyles, radius, spacing } from '@/theme';

import { CameraControl } from './CameraControl';
import { Viewfinder } from './Viewfinder';

interface CameraPaneProps {
  /** `false` shows the frame without a camera, while the permission is being asked. */
  isPermitted: boolean;
  caption: string;
  /** Called once each time a code comes into view. */
  onPresentation(payload: string): void;
  onTypeCode(): void;
}

export function CameraPane({ isPermitted, caption, onPresentation, onTypeCode }: CameraPaneProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { views, shell } = useServiceContext().device;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [tracker] = useState(createPresentationTracker);

  useFocusEffect(
    useCallback(() => {
      tracker.resumeTracking(Date.now());
      return shell.keepScreenAwake();
    }, [shell, tracker]),
  );
  useOnForeground(() => tracker.resumeTracking(Date.now()));

  function handleFrame(payload: string) {
    if (tracker.registerFrame(payload, Date.now())) onPresentation(payload.trim());
  }

  return (
    <View style={styles.pane}>
      {isPermitted && isFocused && (
        <views.BarcodeCamera isTorchOn={isTorchOn} onBarcode={handleFrame} />
      )}
      <View style={styles.target}>
        <Viewfinder />
        <AppText
          variant="label"
          color="onHeader"
          align="center"
          aria-live="polite"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.caption}
        >
          {caption}
        </AppText>
      </View>
      <Row justify="space-between" gap="sm">
        <CameraControl icon="keypad-outline" label={t('scanner.typeCode')} onPress={onTypeCode} />
        <CameraControl
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('scanner.torch')}
          isOn={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: {
    flex: 1,
    gap: spacing.sm,
    minHeight: 190,
    padding: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.headerStart,
  },
  target: {
    flex: 1,
    gap: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  caption: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.headerStart,
  },
}));
