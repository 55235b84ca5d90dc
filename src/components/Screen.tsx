import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export type ScreenScrollHandle = KeyboardAwareScrollViewRef;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The primary action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** `false` gives the children the whole unpadded body, for a list, camera or viewer. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollHandle>;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  scrollRef,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeightAboveKeyboard = footer ? measuredFooterHeight - insets.bottom : 0;
  const contentBottomInset = footer || headerProps.isTab ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeightAboveKeyboard + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xxl + contentBottomInset },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
