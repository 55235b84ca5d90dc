import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { JOB_PHOTO_KINDS, type JobPhoto } from '@/domain/job';

import { PhotoGrid } from './PhotoGrid';

/** Before and after are side by side if both fit in one row. */
export function PhotosRecordCard({ photos }: { photos: JobPhoto[] }) {
  const { t } = useTranslation();
  return (
    <Card title={t('jobs.steps.photos')}>
      <Row gap="sm" align="flex-start" wrap>
        {JOB_PHOTO_KINDS.map((kind) => {
          const kindPhotos = photos.filter((photo) => photo.kind === kind);
          if (kindPhotos.length === 0) return null;
          return (
            <Stack key={kind} gap="xs" style={{ maxWidth: '100%' }}>
              <AppText variant="label" color="textSecondary">
                {t(`jobs.photos.${kind}`)}
              </AppText>
              <PhotoGrid photos={kindPhotos} />
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}
