import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useCopyText } from '@/components/useCopyText';
import { useAction } from '@/hooks/useAction';

export function CopySerialButton({ serial }: { serial: string }) {
  const { t } = useTranslation();
  const copySerial = useAction(useCopyText());
  return (
    <IconButton
      icon="copy-outline"
      label={t('systems.copySerial', { serial })}
      variant="plain"
      onPress={() => copySerial.run(serial)}
    />
  );
}
