import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Columns } from '@/components/Columns';
import { LabeledValue } from '@/components/LabeledValue';
import { LeakCheckBandBar } from '@/components/LeakCheckBandBar';
import { Notice } from '@/components/Notice';
import { Reading } from '@/components/Reading';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { assessLeakCheck, type LeakCheckInput } from '@/domain/leakCheck';
import {
  describeLeakCheckReason,
  describeLeakCheckStatus,
  formatRuleQuantity,
  getRegulationName,
} from '@/i18n/leakCheckText';
import type { Measure } from '@/i18n/measureFormats';
import { useFormats } from '@/stores/profileStore';
import { createStyles, radius, spacing } from '@/theme';

/** Rounds up to 0.01 of the unit, so that the charge shown is inside the next band. */
function formatBandStart(chargeKg: number, mass: Measure): string {
  const hundredths = Number((mass.fromMetric(chargeKg) * 100).toFixed(6));
  return mass.format(mass.toMetric(Math.ceil(hundredths) / 100));
}

export function FgasResult({ input }: { input: LeakCheckInput }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const assessment = assessLeakCheck(input);
  const { intervalMonths, co2EquivalentTonnes, hfoKg, nextBand } = assessment;

  return (
    <>
      <Stack gap="xs" accessible aria-live="polite" style={styles.block}>
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="bodyStrong">{t('tools.fgas.interval')}</AppText>
          <AppText variant="label" color="info">
            {getRegulationName(assessment, t)}
          </AppText>
        </Row>
        {intervalMonths === null ? (
          <AppText variant="figure">{describeLeakCheckStatus(assessment, t)}</AppText>
        ) : (
          <Reading value={String(intervalMonths)} unit={t('tools.fgas.months')} isLarge />
        )}
        <AppText variant="caption" color="textSecondary">
          {describeLeakCheckReason(assessment, input.hasLeakDetection, t, formats)}
        </AppText>
      </Stack>
      {co2EquivalentTonnes !== null && (
        <Columns minimumWidth={110}>
          <LabeledValue
            label={t('fgas.co2Equivalent')}
            value={formatRuleQuantity('hfcTonnes', co2EquivalentTonnes, formats)}
          />
          {hfoKg > 0 && (
            <LabeledValue
              label={t('fgas.hfoContent')}
              value={formatRuleQuantity('hfoKg', hfoKg, formats)}
            />
          )}
        </Columns>
      )}
      <LeakCheckBandBar assessment={assessment} />
      {nextBand && (
        <AppText variant="caption" color="textSecondary">
          {t('tools.fgas.nextBand', {
            charge: formatBandStart(nextBand.chargeKg, formats.mass),
            months: nextBand.intervalMonths,
          })}
        </AppText>
      )}
      {assessment.isDetectorMandatory && (
        <Notice
          tone={input.hasLeakDetection ? 'info' : 'warning'}
          message={t('fgas.detectorMandatory')}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.infoTint,
  },
}));
