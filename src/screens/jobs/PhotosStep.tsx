import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { type PhotoSource, usePhotoPicker } from '@/components/usePhotoPicker';
import { JOB_PHOTO_KINDS, type JobPhoto, MAXIMUM_JOB_PHOTO_COUNT } from '@/domain/job';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { addJobPhotos, removeJobPhoto } from '@/services/jobFiles';
import { runWithProgress, showConfirm } from '@/stores/dialogStore';

import { PhotoGrid } from './PhotoGrid';

export function PhotosStep({ jobId, photos }: { jobId: string; photos: JobPhoto[] }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { pickPhotos } = usePhotoPicker();
  const selectionLimit = MAXIMUM_JOB_PHOTO_COUNT - photos.length;
  const isFull = selectionLimit <= 0;

  const add = useAction(async (photoKind: JobPhoto['kind'], source: PhotoSource) => {
    const target = { kind: 'jobPhoto', jobId, photoKind } as const;
    const paths = await pickPhotos({ source, selectionLimit, target });
    if (paths.length === 0) return;
    await runWithProgress(t('jobs.photos.saving'), () =>
      addJobPhotos(context, jobId, photoKind, paths),
    );
  });

  const remove = useAction(async (photo: JobPhoto) => {
    const isConfirmed = await showConfirm({
      title: t('jobs.photos.removeTitle'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeJobPhoto(context, jobId, photo.id);
  });

  return (
    <>
      {isFull && <Notice message={t('jobs.photos.limit', { maximum: MAXIMUM_JOB_PHOTO_COUNT })} />}
      {JOB_PHOTO_KINDS.map((kind) => {
        const kindPhotos = photos.filter((photo) => photo.kind === kind);
        const title = t(`jobs.photos.${kind}`);
        return (
          <Card key={kind} title={title}>
            {kindPhotos.length > 0 ? (
              <PhotoGrid photos={kindPhotos} onRemove={remove.run} />
            ) : (
              <AppText color="textSecondary">{t(`jobs.photos.hint.${kind}`)}</AppText>
            )}
            <Row gap="sm">
              <Stack grow>
                <Button
                  label={t(`jobs.photos.take.${kind}`)}
                  icon="camera"
                  variant="secondary"
                  disabled={isFull}
                  onPress={() => add.run(kind, 'camera')}
                />
              </Stack>
              <IconButton
                icon="images"
                label={t('jobs.photos.choose', { kind: title })}
                disabled={isFull}
                onPress={() => add.run(kind, 'library')}
              />
            </Row>
          </Card>
        );
      })}
    </>
  );
}
