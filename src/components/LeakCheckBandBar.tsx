import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeakCheckAssessment } from '@/domain/leakCheck';
import { BAND_THRESHOLDS } from '@/domain/leakCheckRules';
import { RULE_UNITS } from '@/i18n/leakCheckText';
import { createStyles, radius } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';
import { Stack } from './Stack';

/** The four bands of the deciding rule, with the current one marked. */
export function LeakCheckBandBar({ assessment }: { assessment: LeakCheckAssessment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decidingRule, bandIndex } = assessment;
  if (decidingRule === null || bandIndex === null) return null;

  const quantities = BAND_THRESHOLDS[decidingRule].map(
    (threshold) => `${threshold}\u00a0${RULE_UNITS[decidingRule]}`,
  );
  const labels = [
    t('fgas.bandUnder', { quantity: quantities[0] }),
    ...quantities.map((quantity) => t('fgas.bandFrom', { quantity })),
  ];
  return (
    <Row gap="xs" align="flex-start" accessible role="img" aria-label={labels[bandIndex]}>
      {labels.map((label, index) => (
        <Stack key={label} grow gap="xs">
          <View style={[styles.segment, index === bandIndex && styles.currentSegment]} />
          <AppText
            variant={index === bandIndex ? 'label' : 'caption'}
            color={index === bandIndex ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { height: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  currentSegment: { backgroundColor: colors.primary },
}));
