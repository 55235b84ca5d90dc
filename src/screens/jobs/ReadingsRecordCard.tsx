import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { LabeledValue } from '@/components/LabeledValue';
import { Stack } from '@/components/Stack';
import type { JobReadings } from '@/domain/job';
import { hasAnyReading } from '@/domain/jobReadings';
import { createReadingMeasures, isShownAsNegative, type ReadingName } from '@/i18n/readingFormats';
import { useFormats } from '@/stores/profileStore';

export function ReadingsRecordCard({ readings }: { readings: JobReadings }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const measures = createReadingMeasures(formats, readings);
  if (!hasAnyReading(readings)) return null;

  function renderReading(name: ReadingName) {
    const value = readings[name];
    if (value === null) return null;
    const isImplausible =
      (name === 'superheatK' || name === 'subcoolingK') && isShownAsNegative(formats, value);
    return (
      <Stack key={name}>
        <LabeledValue label={t(`jobs.readings.${name}`)} value={measures[name].format(value)} />
        {isImplausible && (
          <AppText variant="label" color="danger">
            {t('tools.result.checkReadings')}
          </AppText>
        )}
      </Stack>
    );
  }

  return (
    <Card title={t('jobs.steps.readings')}>
      <Columns minimumWidth={120}>
        {(Object.keys(measures) as ReadingName[]).map(renderReading)}
      </Columns>
    </Card>
  );
}
