import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import type { ClosedJobSummary } from '@/database/jobLists';
import { useFormats } from '@/stores/profileStore';

import { JOB_KIND_ICONS } from './jobKindIcons';
import { LeakResultBadge } from './LeakResultBadge';

export function ClosedJobRow({ job }: { job: ClosedJobSummary }) {
  const { id, kind, doneDate, reportNumber, leakCheckResult, faultCount } = job;
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`jobs.kind.${kind}`)}
      subtitle={`${formatDate(doneDate)} · ${reportNumber}`}
      icon={JOB_KIND_ICONS[kind]}
      onPress={() => navigation.navigate('Job', { jobId: id })}
    >
      {(leakCheckResult !== null || faultCount > 0) && (
        <Row gap="xs" wrap>
          {leakCheckResult && <LeakResultBadge result={leakCheckResult} />}
          {faultCount > 0 && (
            <Badge
              label={t('jobs.faultCount', { count: faultCount })}
              tone="warning"
              icon="warning"
            />
          )}
        </Row>
      )}
    </ListRow>
  );
}
