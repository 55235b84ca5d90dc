import { useTranslation } from 'react-i18next';

import {
  listPhotoSourceChoices,
  type PhotoSource,
  usePhotoPicker,
} from '@/components/usePhotoPicker';
import {
  type AttachmentCategory,
  type AttachmentDetails,
  type AttachmentOwner,
  buildTitleFromFileName,
  MAXIMUM_PHOTOS_PER_PICK,
} from '@/domain/attachment';
import { useServiceContext } from '@/hooks/useServiceContext';
import { addPdfAttachment, addPhotoAttachments } from '@/services/attachments';
import { runWithProgress, showChoice } from '@/stores/dialogStore';

export interface AddedAttachments {
  ids: string[];
  details: AttachmentDetails;
}

/**
 * Returns a function that asks for a source and saves the picked files at once, under a default
 * title, so that leaving the details sheet afterwards loses nothing. It gives `null` on cancel.
 */
export function useAddAttachments(owner: AttachmentOwner, category: AttachmentCategory) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { pickPhotos } = usePhotoPicker();

  async function addPhotos(source: PhotoSource) {
    const details = { title: t('archive.kind.photo'), category };
    const paths = await pickPhotos({
      source,
      selectionLimit: MAXIMUM_PHOTOS_PER_PICK,
      target: { kind: 'attachment', owner, details },
    });
    if (paths.length === 0) return null;
    const ids = await runWithProgress(t('archive.saving'), () =>
      addPhotoAttachments(context, owner, paths, details),
    );
    return { ids, details };
  }

  async function addPdf() {
    const { documentPicker } = context.device;
    const pdf = await documentPicker.pickDocument({ mimeTypes: ['application/pdf'] });
    if (!pdf) return null;
    const details = { title: buildTitleFromFileName(pdf.name) ?? t('archive.kind.pdf'), category };
    const ids = await runWithProgress(t('archive.saving'), () =>
      addPdfAttachment(context, owner, pdf, details),
    );
    return { ids, details };
  }

  return async function addAttachments(): Promise<AddedAttachments | null> {
    const source = await showChoice<PhotoSource | 'pdf'>({
      title: t('archive.add'),
      choices: [
        ...listPhotoSourceChoices(t),
        { value: 'pdf', label: t('archive.source.pdf'), icon: 'document-text' },
      ],
    });
    if (!source) return null;
    return source === 'pdf' ? addPdf() : addPhotos(source);
  };
}
