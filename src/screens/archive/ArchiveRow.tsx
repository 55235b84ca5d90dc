import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import type { AttachmentOwner } from '@/domain/attachment';

import { useAttachmentCounts } from './useAttachmentCounts';

export function ArchiveRow(owner: AttachmentOwner) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { totalCount } = useAttachmentCounts(owner);
  return (
    <ListRow
      title={t('archive.title')}
      subtitle={
        totalCount > 0 ? t('archive.fileCount', { count: totalCount }) : t('archive.emptyTitle')
      }
      icon="folder-open"
      onPress={() => navigation.navigate('Archive', owner)}
    />
  );
}
