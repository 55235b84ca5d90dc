import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ZoomableImage } from '@/components/ZoomableImage';
import { findAttachment } from '@/database/attachments';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';
import { shareStoredFile } from '@/services/shareStoredFile';

import { AttachmentMenuButton } from './AttachmentMenuButton';
import { PdfContent } from './PdfContent';

/** Shows any stored photo or PDF. An attachment can also be renamed and deleted. */
export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>) {
  const { path, kind, attachmentId } = route.params;
  const { t } = useTranslation();
  const context = useServiceContext();
  const { data: attachment } = useDatabaseQuery(['attachment', attachmentId], async (session) =>
    attachmentId ? findAttachment(session, attachmentId) : null,
  );
  const title = attachment?.title ?? route.params.title;
  const share = useAction(() => shareStoredFile(context, { path, kind, title }));

  return (
    <Screen
      title={title}
      subtitle={attachment ? t(`archive.category.${attachment.category}`) : undefined}
      isScrollable={false}
      actions={attachment && <AttachmentMenuButton attachment={attachment} />}
      footer={
        <Button
          label={t('common.share')}
          icon="share-outline"
          variant="secondary"
          isLoading={share.isRunning}
          onPress={share.run}
        />
      }
    >
      {kind === 'photo' ? <ZoomableImage path={path} label={title} /> : <PdfContent path={path} />}
    </Screen>
  );
}
