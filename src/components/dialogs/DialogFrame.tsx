import { type ReactNode, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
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
  children: ReactNode;
}

/**
 * A panel at the bottom of the screen, within reach of a thumb. It is a plain view and not a
 * native modal, because iOS cannot present a picker or a share sheet while a modal is closing.
 */
export function DialogFrame({ title, message, icon, tone, onDismiss, children }: DialogFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shell } = useServiceContext().device;
  useEffect(() => shell.interceptBackButton(onDismiss), [shell, onDismiss]);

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
          <Stack gap="sm">{children}</Stack>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    marginHorizontal: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: 20 },
}));
