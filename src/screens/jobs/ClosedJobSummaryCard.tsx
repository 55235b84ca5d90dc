import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Divider } from '@/components/Divider';
import { IconBox } from '@/components/IconBox';
import { LabeledValue } from '@/components/LabeledValue';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { Job, JobSnapshot } from '@/domain/job';
import { useFormats } from '@/stores/profileStore';

export function ClosedJobSummaryCard({ job, snapshot }: { job: Job; snapshot: JobSnapshot }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  return (
    <Card>
      <Row>
        <IconBox icon="checkmark-done" tone="success" size={48} />
        <Stack grow>
          <AppText variant="cardTitle" role="heading">
            {t('jobs.closed.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${t(`jobs.kind.${job.kind}`)} · ${t('jobs.reportNumber', { number: job.reportNumber })}`}
          </AppText>
        </Stack>
      </Row>
      <Divider />
      <Columns minimumWidth={110}>
        {job.doneDate && (
          <LabeledValue label={t('jobs.closed.doneDate')} value={formatDate(job.doneDate)} />
        )}
        {snapshot.nextDue && (
          <LabeledValue label={t('jobs.closed.nextDue')} value={formatDate(snapshot.nextDue)} />
        )}
      </Columns>
    </Card>
  );
}
