import { useTranslation } from 'react-i18next';

import { assessLeakCheck, type LeakCheckInput } from '@/domain/leakCheck';
import {
  describeLeakCheckReason,
  describeLeakCheckStatus,
  formatRuleQuantity,
  getRegulationName,
} from '@/i18n/leakCheckText';
import { useFormats } from '@/stores/profileStore';

import { AppText } from './AppText';
import { LabeledValue } from './LabeledValue';
import { LeakCheckBandBar } from './LeakCheckBandBar';
import { Notice } from './Notice';
import { Row } from './Row';
import { Stack } from './Stack';

/** The statutory leak-check interval and how it was reached. It goes inside a `Card`. */
export function LeakCheckSummary({ input }: { input: LeakCheckInput }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { refrigerantCode, chargeKg, hasLeakDetection } = input;
  const assessment = assessLeakCheck(input);
  const tonnes = assessment.co2EquivalentTonnes;

  return (
    <Stack gap="md">
      <Row wrap gap="sm" align="flex-start" justify="space-between">
        <LabeledValue label={t('tools.refrigerant')} value={refrigerantCode || '–'} />
        <LabeledValue
          label={t('fgas.charge')}
          value={chargeKg === null ? '–' : formats.mass.format(chargeKg)}
        />
        <LabeledValue
          label={t('fgas.co2Equivalent')}
          value={tonnes === null ? '–' : formatRuleQuantity('hfcTonnes', tonnes, formats)}
        />
      </Row>
      <LeakCheckBandBar assessment={assessment} />
      <Stack aria-live="polite">
        <AppText variant="bodyStrong">{describeLeakCheckStatus(assessment, t)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeLeakCheckReason(assessment, hasLeakDetection, t, formats)}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {getRegulationName(assessment, t)}
        </AppText>
      </Stack>
      {assessment.isDetectorMandatory && !hasLeakDetection && (
        <Notice tone="warning" message={t('fgas.detectorMandatory')} />
      )}
    </Stack>
  );
}
