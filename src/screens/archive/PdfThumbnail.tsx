import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useServiceContext } from '@/hooks/useServiceContext';
import { renderPdfThumbnail } from '@/services/pdfThumbnail';
import { createStyles, radius, spacing } from '@/theme';

/** The first page, or an icon while it loads and for a PDF that cannot be rendered. */
export function PdfThumbnail({ path, size }: { path: string; size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useServiceContext();
  const { data: imagePath } = useQuery({
    queryKey: ['pdfThumbnail', path],
    queryFn: () => renderPdfThumbnail(context, path),
  });
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {imagePath ? (
        <Image
          source={{ uri: context.device.fileStore.getUri(imagePath) }}
          recyclingKey={imagePath}
          cachePolicy="memory"
          // The letterhead and the title identify a document.
          contentPosition="top"
          accessibilityLabel=""
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="document-text" size={26} color="primary" />
      )}
      <AppText variant="badge" color="onPrimary" allowFontScaling={false} style={styles.label}>
        {t('archive.kind.pdf')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryTint,
  },
  label: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.primary,
  },
}));
