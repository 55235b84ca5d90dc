import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ToastHost';
import { type PhotoSource, usePhotoPicker } from '@/components/usePhotoPicker';
import { deriveManualTitle, MAXIMUM_PHOTO_PAGE_COUNT } from '@/domain/manual';
import { type Action, useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { importPdfManual } from '@/services/importManual';
import { runWithProgress, showChoice } from '@/stores/dialogStore';

/** Asks for a source, then imports a PDF or continues to the page order of photos. */
export function useManualImport(): Action<[]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { pickPhotos } = usePhotoPicker();

  async function importPdf() {
    const pickedPdf = await context.device.documentPicker.pickDocument({
      mimeTypes: ['application/pdf'],
    });
    if (!pickedPdf) return;
    const title = deriveManualTitle(pickedPdf.name) || t('library.manual');
    await runWithProgress(t('library.import.progress'), () =>
      importPdfManual(context, title, pickedPdf),
    );
    showToast(t('library.import.added'));
  }

  async function importPhotos(source: PhotoSource) {
    const photoPaths = await pickPhotos({ source, selectionLimit: MAXIMUM_PHOTO_PAGE_COUNT });
    if (photoPaths.length > 0) navigation.navigate('ManualPhotos', { photoPaths });
  }

  return useAction(async () => {
    const source = await showChoice<'pdf' | PhotoSource>({
      title: t('library.import.title'),
      choices: [
        { value: 'pdf', label: t('library.import.pdf'), icon: 'document-text' },
        { value: 'camera', label: t('library.import.camera'), icon: 'camera' },
        { value: 'library', label: t('archive.source.library'), icon: 'images' },
      ],
    });
    if (source === 'pdf') await importPdf();
    else if (source) await importPhotos(source);
  });
}
