import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import type { JobSnapshot } from '@/domain/job';
import { useShareDocument } from '@/hooks/useShareDocument';
import { QuoteFaultsButton } from '@/screens/quotes/QuoteFaultsButton';
import type { JobDetails } from '@/services/jobDetails';

import { ClosedJobSummaryCard } from './ClosedJobSummaryCard';
import { buildJobHeader } from './jobHeader';
import { JobRecordCards } from './JobRecordCards';
import { JobSystemRow } from './JobSystemRow';
import { RecheckNotice } from './RecheckNotice';
import { SharePdfButton } from './SharePdfButton';
import { SignatureRecordCard } from './SignatureRecordCard';

interface ClosedJobViewProps {
  details: JobDetails;
  snapshot: JobSnapshot;
}

export function ClosedJobView({ details, snapshot }: ClosedJobViewProps) {
  const { job, photos, movements, visit, recheck } = details;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareJobReport, isRunning } = useShareDocument();

  return (
    <Screen
      {...buildJobHeader(snapshot)}
      footer={
        <SharePdfButton
          label={t('jobs.closed.shareReport')}
          isLoading={isRunning}
          onPress={() => shareJobReport(job.id)}
        />
      }
    >
      <ClosedJobSummaryCard job={job} snapshot={snapshot} />
      {recheck && job.leakCheck?.result === 'leakRepaired' && <RecheckNotice recheck={recheck} />}
      <QuoteFaultsButton job={job} />
      <JobRecordCards record={job} photos={photos} parts={snapshot.parts} movements={movements} />
      {(job.signaturePath !== null || !visit) && <SignatureRecordCard {...job} />}
      <ListCard>
        {visit && (
          <ListRow
            title={t('visits.title')}
            subtitle={t('visits.signsOnce')}
            icon="business"
            onPress={() => navigation.navigate('Visit', { visitId: visit.id }, { pop: true })}
          />
        )}
        <JobSystemRow systemId={job.systemId} />
      </ListCard>
    </Screen>
  );
}
