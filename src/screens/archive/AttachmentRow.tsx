import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import type { Attachment } from '@/domain/attachment';
import { toCalendarDate } from '@/domain/calendarDate';
import { useFormats } from '@/stores/profileStore';
import { createStyles, radius } from '@/theme';

const THUMBNAIL_SIZE = 64;

export function AttachmentRow({ attachment }: { attachment: Attachment }) {
  const { id: attachmentId, kind, path, title, category, createdAt } = attachment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const styles = useStyles();
  const date = formatDate(toCalendarDate(new Date(createdAt)));
  const pdfTile = (
    <View style={styles.pdfTile}>
      <Icon name="document-text" size={26} color="primary" />
      <AppText variant="badge" color="primary" maxFontSizeMultiplier={1.3}>
        {t('archive.kind.pdf')}
      </AppText>
    </View>
  );
  return (
    <ListRow
      title={title}
      subtitle={t(`archive.category.${category}`)}
      leading={kind === 'photo' ? <Thumbnail path={path} size={THUMBNAIL_SIZE} /> : pdfTile}
      onPress={() => navigation.navigate('FileViewer', { path, kind, title, attachmentId })}
    >
      <AppText variant="caption" color="textSecondary">
        {date}
      </AppText>
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pdfTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
