import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { JobDraft, JobPhoto, RefrigerantMovement, UsedPart } from '@/domain/job';
import { useFormats } from '@/stores/profileStore';

import { ChecklistRecordCard } from './ChecklistRecordCard';
import { LeakCheckRecordCard } from './LeakCheckRecordCard';
import { MovementRow } from './MovementRow';
import { PhotosRecordCard } from './PhotosRecordCard';
import { ReadingsRecordCard } from './ReadingsRecordCard';

interface JobRecordCardsProps {
  record: JobDraft;
  photos: JobPhoto[];
  parts: UsedPart[];
  movements: RefrigerantMovement[];
}

/** The read-only content of a signed or closed job. */
export function JobRecordCards({ record, photos, parts, movements }: JobRecordCardsProps) {
  const { checklist, leakCheck, readings, notes } = record;
  const { t } = useTranslation();
  const { formatQuantity } = useFormats();
  return (
    <>
      <ChecklistRecordCard checklist={checklist} />
      {leakCheck && <LeakCheckRecordCard leakCheck={leakCheck} />}
      <ReadingsRecordCard readings={readings} />
      {photos.length > 0 && <PhotosRecordCard photos={photos} />}
      {parts.length > 0 && (
        <ListCard title={t('jobs.steps.parts')}>
          {parts.map(({ name, code, qty }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={code}
              trailing={<AppText variant="bodyStrong">{`× ${formatQuantity(qty)}`}</AppText>}
            />
          ))}
        </ListCard>
      )}
      {movements.length > 0 && (
        <ListCard title={t('jobs.refrigerant.title')}>
          {movements.map((movement) => (
            <MovementRow key={movement.id} movement={movement} />
          ))}
        </ListCard>
      )}
      {notes !== '' && (
        <Card title={t('jobs.notes')}>
          <AppText>{notes}</AppText>
        </Card>
      )}
    </>
  );
}
