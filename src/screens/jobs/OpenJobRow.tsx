import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import type { OpenJobSummary } from '@/database/jobLists';
import { useToday } from '@/hooks/useToday';
import { useFormats } from '@/stores/profileStore';

import { JOB_KIND_ICONS } from './jobKindIcons';

interface OpenJobRowProps {
  job: OpenJobSummary;
  title: string;
  subtitle?: string;
}

export function OpenJobRow({ job, title, subtitle }: OpenJobRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const navigation = useNavigation();
  const today = useToday();
  const isLate = job.scheduledFor < today;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={JOB_KIND_ICONS[job.kind]}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    >
      <Row>
        {job.status === 'planned' ? (
          <Badge
            label={t('jobs.dueBy', { date: formatDate(job.scheduledFor) })}
            tone={isLate ? 'danger' : 'warning'}
            icon={isLate ? 'alert-circle' : 'time'}
          />
        ) : (
          <Badge label={t('jobs.inProgress')} tone="info" icon="play" />
        )}
      </Row>
    </ListRow>
  );
}
