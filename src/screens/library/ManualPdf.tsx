import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { PdfViewerProps } from '@/device/views';
import { useServiceContext } from '@/hooks/useServiceContext';

interface ManualPdfProps extends Omit<PdfViewerProps, 'uri' | 'onError'> {
  path: string;
}

export function ManualPdf({ path, ...viewerProps }: ManualPdfProps) {
  const { t } = useTranslation();
  const { fileStore, views } = useServiceContext().device;
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('archive.viewer.errorTitle')}
        message={t('library.errors.unreadable')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={() => setHasFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <views.PdfViewer
      {...viewerProps}
      uri={fileStore.getUri(path)}
      onError={() => setHasFailed(true)}
    />
  );
}
