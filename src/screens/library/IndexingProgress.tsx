import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Stack } from '@/components/Stack';
import type { Manual } from '@/domain/manual';

export function IndexingProgress({ manual: { pageCount, pendingPageCount } }: { manual: Manual }) {
  const { t } = useTranslation();
  const doneCount = pageCount - pendingPageCount;
  const label = t('library.indexing.progress', { doneCount, pageCount });
  return (
    <Stack gap="xs">
      <ProgressBar fraction={doneCount / pageCount} label={label} />
      <AppText variant="caption" color="textSecondary" aria-hidden>
        {label}
      </AppText>
    </Stack>
  );
}
