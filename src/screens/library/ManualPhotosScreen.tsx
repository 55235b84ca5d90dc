import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { FormTextField } from '@/components/fields/FormTextField';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/ToastHost';
import { type PhotoSource, usePhotoPicker } from '@/components/usePhotoPicker';
import { MAXIMUM_PHOTO_PAGE_COUNT } from '@/domain/manual';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createRequiredTextSchema } from '@/i18n/fieldSchemas';
import type { ScreenProps } from '@/routes';
import { importPhotoManual } from '@/services/importManual';
import { runWithProgress } from '@/stores/dialogStore';

import { PhotoPageRow } from './PhotoPageRow';

export function ManualPhotosScreen({ navigation, route }: ScreenProps<'ManualPhotos'>) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { pickPhotos } = usePhotoPicker();
  const [photoPaths, setPhotoPaths] = useState(route.params.photoPaths);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ title: createRequiredTextSchema(t) })),
    defaultValues: { title: '' },
  });
  const allowLeaving = useDiscardGuard(photoPaths.length > 0 || formState.isDirty);
  const remainingCount = MAXIMUM_PHOTO_PAGE_COUNT - photoPaths.length;

  const addAction = useAction(async (source: PhotoSource) => {
    const addedPaths = await pickPhotos({ source, selectionLimit: remainingCount });
    setPhotoPaths((paths) => [...paths, ...addedPaths]);
  });
  const saveAction = useAction(
    handleSubmit(async ({ title }) => {
      await runWithProgress(t('library.import.progress'), (reportProgress) =>
        importPhotoManual(context, { title, photoPaths }, reportProgress),
      );
      allowLeaving();
      navigation.goBack();
      showToast(t('library.import.added'));
    }),
  );

  const listOtherPhotos = (path: string) => photoPaths.filter((otherPath) => otherPath !== path);
  function movePhoto(path: string, targetIndex: number) {
    const paths = listOtherPhotos(path);
    paths.splice(targetIndex, 0, path);
    setPhotoPaths(paths);
  }

  return (
    <Screen
      title={t('library.photos.title')}
      subtitle={t('library.pageCount', { count: photoPaths.length })}
      footer={
        <Button
          label={t('common.save')}
          icon="checkmark"
          disabled={photoPaths.length === 0}
          isLoading={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('library.manualTitle')}
          hint={t('library.photos.titleHint')}
          returnKeyType="done"
        />
      </Card>
      {photoPaths.length === 0 ? (
        <Notice message={t('library.photos.empty')} />
      ) : (
        <ListCard title={t('library.pages')}>
          {photoPaths.map((path, index) => (
            <PhotoPageRow
              key={path}
              path={path}
              pageNumber={index + 1}
              isLast={index === photoPaths.length - 1}
              onMove={(offset) => movePhoto(path, index + offset)}
              onRemove={() => setPhotoPaths(listOtherPhotos(path))}
            />
          ))}
        </ListCard>
      )}
      {remainingCount > 0 ? (
        <Columns>
          <Button
            label={t('archive.source.camera')}
            icon="camera"
            variant="secondary"
            onPress={() => addAction.run('camera')}
          />
          <Button
            label={t('library.photos.add')}
            icon="images"
            variant="secondary"
            onPress={() => addAction.run('library')}
          />
        </Columns>
      ) : (
        <Notice
          tone="warning"
          message={t('library.errors.tooManyPhotos', { maximum: MAXIMUM_PHOTO_PAGE_COUNT })}
        />
      )}
    </Screen>
  );
}
