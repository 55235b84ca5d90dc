import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** Clears the tab bar and a screen's primary action. */
const BOTTOM_OFFSET = 104;

/** A short confirmation. Failures go in a dialog instead. */
export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Toast
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      visibilityTime={2500}
      config={{
        success: ({ text1, isVisible }) =>
          isVisible && (
            <Row gap="sm" style={styles.toast}>
              <Icon name="checkmark-circle" size={20} color="onHeaderSuccess" />
              <AppText variant="bodyStrong" color="onHeader" style={styles.text}>
                {text1}
              </AppText>
            </Row>
          ),
      }}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.headerEnd,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
}));
