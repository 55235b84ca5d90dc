import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServiceContext } from '@/hooks/useServiceContext';
import { createStyles, type IconName, radius, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText';
import { IconBox } from '../IconBox';
import { Stack } from '../Stack';

interface DialogFrameProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  onDismiss(): void;
  children?: ReactNode;
  /** Buttons, which stay in view while the content scrolls. */
  actions?: ReactNode;
}

/**
 * A panel at the bottom of the screen, within reach of a thumb. It is a plain view and not a
 * native modal, because iOS cannot present a picker or a share sheet while a modal is closing.
 */
export function DialogFrame(props: DialogFrameProps) {
  const { title, message, icon, tone, onDismiss, children, actions } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shell } = useServiceContext().device;
  useEffect(() => shell.interceptBackButton(onDismiss), [shell, onDismiss]);
  // Screen readers announce only native modals by themselves.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={{ flexGrow: 1, minHeight: insets.top + spacing.xl }}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, { marginBottom: insets.bottom + spacing.md }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {icon && <IconBox icon={icon} tone={tone} size={48} />}
          <Stack gap="xs">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          </Stack>
          {children}
        </ScrollView>
        {actions && (
          <Stack gap="sm" style={styles.actions}>
            {actions}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const PANEL_PADDING = 20;

const useStyles = createStyles(({ colors }) => ({
  overlay: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    paddingBottom: PANEL_PADDING,
    overflow: 'hidden',
    marginHorizontal: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: PANEL_PADDING, paddingBottom: 0 },
  actions: { paddingHorizontal: PANEL_PADDING, paddingTop: spacing.lg },
}));
