import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
}
