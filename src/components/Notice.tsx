import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, radius, spacing, type Tone, toneColors, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Shown under the message, such as a text button. */
  children?: ReactNode;
}

/** A tinted message inside a screen or card. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <Row
      align="flex-start"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Stack grow style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  text: { gap: 2, paddingTop: 1 },
});
