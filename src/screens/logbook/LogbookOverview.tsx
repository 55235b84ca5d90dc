import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { LabeledValue } from '@/components/LabeledValue';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import type { LogbookSummary } from '@/domain/logbook';
import { listSummaryFacts } from '@/i18n/logbookTexts';
import { useFormats, useProfile } from '@/stores/profileStore';

export function LogbookOverview({ summary }: { summary: LogbookSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { certificateNumber } = useProfile();
  return (
    <Stack gap="md">
      <Card>
        <Columns minimumWidth={120}>
          {listSummaryFacts(summary, t, formats).map((fact) => (
            <LabeledValue key={fact.label} {...fact} />
          ))}
        </Columns>
        <AppText variant="caption" color="textSecondary">
          {t('logbook.disclaimer')}
        </AppText>
      </Card>
      {certificateNumber === '' && (
        <Notice tone="warning" icon="ribbon" message={t('logbook.certificate.message')}>
          <Button
            variant="text"
            label={t('logbook.certificate.action')}
            onPress={() => navigation.navigate('BusinessProfile')}
          />
        </Notice>
      )}
    </Stack>
  );
}
