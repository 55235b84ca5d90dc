import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import type { Visit } from '@/domain/visit';
import { useFormats } from '@/stores/profileStore';

export function VisitProgressCard({ visit: { entries, number, doneDate } }: { visit: Visit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const doneCount = entries.filter(({ status }) => status === 'done').length;
  const skippedCount = entries.filter(({ status }) => status === 'skipped').length;
  const progress = t('visits.progress', { doneCount, totalCount: entries.length });
  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText variant="figure">{progress}</AppText>
        {skippedCount > 0 && (
          <Badge
            label={t('visits.skippedCount', { count: skippedCount })}
            tone="warning"
            icon="play-skip-forward"
          />
        )}
      </Row>
      <ProgressBar fraction={(doneCount + skippedCount) / (entries.length || 1)} label={progress} />
      <AppText variant="caption" color="textSecondary">
        {doneDate
          ? t('visits.finished', { date: formatDate(doneDate), number })
          : t('visits.signsOnce')}
      </AppText>
    </Card>
  );
}
