import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';

interface UnlinkableRowProps {
  /** Names the row in the button's label. */
  name: string;
  onUnlink(): void;
  children: ReactNode;
}

export function UnlinkableRow({ name, onUnlink, children }: UnlinkableRowProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Stack grow>{children}</Stack>
      <IconButton
        icon="unlink-outline"
        label={t('common.unlink', { name })}
        variant="plain"
        color="textSecondary"
        onPress={onUnlink}
      />
    </Row>
  );
}
