import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { LabeledValue } from '@/components/LabeledValue';
import { Row } from '@/components/Row';
import type { LeakCheckRecord } from '@/domain/job';

import { LeakResultBadge } from './LeakResultBadge';

export function LeakCheckRecordCard({ leakCheck }: { leakCheck: LeakCheckRecord }) {
  const { result, method, location, repair } = leakCheck;
  const { t } = useTranslation();
  return (
    <Card title={t('jobs.leakCheck.title')}>
      <Row>
        <LeakResultBadge result={result} />
      </Row>
      {method && (
        <LabeledValue label={t('jobs.leakCheck.method')} value={t(`jobs.leakMethod.${method}`)} />
      )}
      {location !== '' && <LabeledValue label={t('jobs.leakCheck.location')} value={location} />}
      {repair !== '' && <LabeledValue label={t('jobs.leakCheck.repair')} value={repair} />}
    </Card>
  );
}
