import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import type { Attachment } from '@/domain/attachment';
import { toCalendarDate } from '@/domain/calendarDate';
import { useFormats } from '@/stores/profileStore';

import { PdfThumbnail } from './PdfThumbnail';

const THUMBNAIL_SIZE = 64;

export function AttachmentRow({ attachment }: { attachment: Attachment }) {
  const { id: attachmentId, kind, path, title, category, createdAt } = attachment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const date = formatDate(toCalendarDate(new Date(createdAt)));
  const Preview = kind === 'photo' ? Thumbnail : PdfThumbnail;
  return (
    <ListRow
      title={title}
      subtitle={t(`archive.category.${category}`)}
      leading={<Preview path={path} size={THUMBNAIL_SIZE} />}
      onPress={() => navigation.navigate('FileViewer', { path, kind, title, attachmentId })}
    >
      <AppText variant="caption" color="textSecondary">
        {date}
      </AppText>
    </ListRow>
  );
}
