import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/errors';

import { IconButton } from './IconButton';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

interface ErrorCardProps {
  /** The title of the card that failed to load. */
  title: string;
  error: unknown;
  onRetry(): void;
}

/** `ErrorState` for one card among others. */
export function ErrorCard({ title, error, onRetry }: ErrorCardProps) {
  const { t } = useTranslation();
  const retryButton = (
    <IconButton icon="refresh" label={t('common.retry')} variant="plain" onPress={onRetry} />
  );
  return (
    <ListCard title={title} action={retryButton}>
      <ListRow
        icon="alert-circle"
        tone="danger"
        title={t('common.errors.loadTitle')}
        subtitle={describeError(error, t)}
      />
    </ListCard>
  );
}
