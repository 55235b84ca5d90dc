import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { useServiceContext } from '@/hooks/useServiceContext';
import { spacing } from '@/theme';

export function PdfContent({ path }: { path: string }) {
  const { t } = useTranslation();
  const { fileStore, views } = useServiceContext().device;
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="document-lock"
        tone="warning"
        title={t('archive.viewer.errorTitle')}
        message={t('archive.viewer.pdfError')}
      />
    );
  }
  return (
    <>
      <views.PdfViewer
        uri={fileStore.getUri(path)}
        initialPageNumber={1}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={() => setHasFailed(true)}
      />
      {position && position.pageCount > 1 && (
        <View style={styles.pageBadge}>
          <Badge label={t('archive.viewer.page', position)} tone="primary" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pageBadge: { position: 'absolute', top: spacing.md, right: spacing.md },
});
