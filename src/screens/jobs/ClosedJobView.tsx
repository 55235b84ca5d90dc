import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import type { JobSnapshot } from '@/domain/job';
import { useShareDocument } from '@/hooks/useShareDocument';
import { QuoteFaultsButton } from '@/screens/quotes/QuoteFaultsButton';
import type { JobDetails } from '@/services/jobDetails';
import { useFormats } from '@/stores/profileStore';

import { ChecklistRecordCard } from './ChecklistRecordCard';
import { ClosedJobSummaryCard } from './ClosedJobSummaryCard';
import { LeakCheckRecordCard } from './LeakCheckRecordCard';
import { MovementRow } from './MovementRow';
import { PhotosRecordCard } from './PhotosRecordCard';
import { ReadingsRecordCard } from './ReadingsRecordCard';
import { RecheckNotice } from './RecheckNotice';
import { SignatureRecordCard } from './SignatureRecordCard';

interface ClosedJobViewProps {
  details: JobDetails;
  snapshot: JobSnapshot;
}

export function ClosedJobView({ details, snapshot }: ClosedJobViewProps) {
  const { job, photos, movements, visit, recheck } = details;
  const { t } = useTranslation();
  const { formatQuantity } = useFormats();
  const navigation = useNavigation();
  const { shareJobReport, isRunning } = useShareDocument();

  return (
    <Screen
      title={snapshot.system.label}
      subtitle={[snapshot.customer.name, snapshot.system.refrigerantCode]
        .filter(Boolean)
        .join(' · ')}
      footer={
        <Button
          label={t('jobs.closed.shareReport')}
          icon="share-outline"
          isLoading={isRunning}
          onPress={() => shareJobReport(job.id)}
        />
      }
    >
      <ClosedJobSummaryCard job={job} snapshot={snapshot} />
      {recheck && job.leakCheck?.result === 'leakRepaired' && <RecheckNotice recheck={recheck} />}
      <QuoteFaultsButton job={job} />
      <ChecklistRecordCard checklist={job.checklist} />
      {job.leakCheck && <LeakCheckRecordCard leakCheck={job.leakCheck} />}
      <ReadingsRecordCard readings={job.readings} />
      {photos.length > 0 && <PhotosRecordCard photos={photos} />}
      {snapshot.parts.length > 0 && (
        <ListCard title={t('jobs.steps.parts')}>
          {snapshot.parts.map(({ name, code, qty }, index) => (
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
      {job.notes !== '' && (
        <Card title={t('jobs.notes')}>
          <AppText>{job.notes}</AppText>
        </Card>
      )}
      {(job.signaturePath !== null || !visit) && <SignatureRecordCard {...job} />}
      {visit && (
        <ListCard>
          <ListRow
            title={t('visits.title')}
            subtitle={t('visits.signsOnce')}
            icon="business"
            onPress={() => navigation.navigate('Visit', { visitId: visit.id }, { pop: true })}
          />
        </ListCard>
      )}
    </Screen>
  );
}
