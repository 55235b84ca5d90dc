import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { spacing } from '@/theme';

interface DetailRowProps {
  label: string;
  value: string;
  /** Buttons that act on the value. */
  children?: ReactNode;
}

export function DetailRow({ label, value, children }: DetailRowProps) {
  return (
    <Row style={{ paddingVertical: spacing.sm }}>
      <Stack grow>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" selectable>
          {value}
        </AppText>
      </Stack>
      {children}
    </Row>
  );
}
