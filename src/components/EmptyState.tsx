import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { IconBox } from './IconBox';
import { Stack } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The action to take next. */
  children?: ReactNode;
}

/** Also serves the error, Pro-locked and permission-denied states. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Stack gap="lg" style={styles.container}>
      <IconBox icon={icon} tone={tone} size={80} />
      <Stack gap="sm" style={styles.block}>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.block}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.sm,
  },
  block: { width: '100%', maxWidth: 320 },
});
