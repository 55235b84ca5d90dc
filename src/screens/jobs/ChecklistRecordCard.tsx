import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { ChecklistItem } from '@/domain/job';

import { ChecklistStatusIcon } from './ChecklistStatusIcon';

export function ChecklistRecordCard({ checklist }: { checklist: ChecklistItem[] }) {
  const { t } = useTranslation();
  return (
    <Card title={t('jobs.steps.checklist')}>
      {checklist.map((item, index) => (
        <Row key={index} align="flex-start">
          <ChecklistStatusIcon item={item} size={20} />
          <Stack grow>
            <AppText>{item.text}</AppText>
            {item.faultNote !== '' && (
              <AppText variant="label" color="warning">
                {item.faultNote}
              </AppText>
            )}
          </Stack>
          {item.status === 'notApplicable' && (
            <AppText variant="label" color="textSecondary">
              {t('jobs.checklist.notApplicable')}
            </AppText>
          )}
        </Row>
      ))}
    </Card>
  );
}
