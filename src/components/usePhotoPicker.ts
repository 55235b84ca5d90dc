import { useTranslation } from 'react-i18next';

import { useServiceContext } from '@/hooks/useServiceContext';
import type { Translate } from '@/i18n';
import { type PhotoTarget, runWithPendingPhotoTarget } from '@/services/pendingPhotos';
import { type Choice, showChoice, showConfirm } from '@/stores/dialogStore';

export type PhotoSource = 'camera' | 'library';

interface PhotoRequest {
  /** The user is asked if it is omitted. */
  source?: PhotoSource;
  selectionLimit: number;
  /** Receives the photos if Android destroys the activity while the picker is open. */
  target?: PhotoTarget;
}

export function listPhotoSourceChoices(t: Translate): Choice<PhotoSource>[] {
  return [
    { value: 'camera', label: t('archive.source.camera'), icon: 'camera' },
    { value: 'library', label: t('archive.source.library'), icon: 'images' },
  ];
}

export function usePhotoPicker() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { photoPicker, shell } = context.device;

  async function explainDenial() {
    const opensSettings = await showConfirm({
      title: t('archive.cameraDenied.title'),
      message: t('archive.cameraDenied.message'),
      icon: 'camera',
      tone: 'warning',
      confirmLabel: t('common.openSettings'),
    });
    if (opensSettings) await shell.openAppSettings();
  }

  /** Resolves to paths in the cache, or to none if the user cancels or denies the camera. */
  async function pickPhotos({ source, selectionLimit, target }: PhotoRequest): Promise<string[]> {
    const chosenSource =
      source ??
      (await showChoice({ title: t('archive.addPhoto'), choices: listPhotoSourceChoices(t) }));
    if (!chosenSource) return [];

    const openPicker = () =>
      chosenSource === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos({ selectionLimit });
    const result = await (target
      ? runWithPendingPhotoTarget(context, target, openPicker)
      : openPicker());
    if (result.status === 'denied') await explainDenial();
    return result.status === 'picked' ? result.paths : [];
  }

  return { pickPhotos };
}
