import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ToastHost';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { savePhotosToTarget, takePendingPhotos } from '@/services/pendingPhotos';

import { useRecoveredDraftStore } from '../systems/recoveredDraftStore';

/** After Android destroyed the activity during a pick, saves the photo and reopens its screen. */
export function usePendingPhotoRecovery(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();

  const recovery = useAction(async () => {
    const pending = await takePendingPhotos(context);
    if (!pending) return;
    const { target, paths } = pending;
    if (target.kind === 'systemDraft') {
      useRecoveredDraftStore.setState({
        draft: { input: target.input, nameplateSourcePath: paths[0] },
      });
      navigation.navigate('SystemEditor', target.editorParams);
      return;
    }
    if (paths.length === 0) return;

    await savePhotosToTarget(context, target, paths);
    if (target.kind === 'attachment') navigation.navigate('Archive', target.owner);
    if (target.kind === 'nameplate') navigation.navigate('System', { systemId: target.systemId });
    if (target.kind === 'jobPhoto') navigation.navigate('Job', { jobId: target.jobId });
    showToast(t('archive.photosSaved', { count: paths.length }));
  });

  const recoverPhotos = useEffectEvent(recovery.run);
  useEffect(() => recoverPhotos(), []);
}
