import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

export const JOB_STEPS = ['checklist', 'readings', 'photos', 'parts', 'sign'] as const;
export type JobStep = (typeof JOB_STEPS)[number];

interface StepBarProps {
  step: JobStep;
  completion: Record<JobStep, boolean>;
  onChange(step: JobStep): void;
}

export function StepBar({ step: currentStep, completion, onChange }: StepBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" gap="xs" wrap style={styles.bar}>
      {JOB_STEPS.map((step) => {
        const isCurrent = step === currentStep;
        const isComplete = completion[step];
        return (
          <Touchable
            key={step}
            role="tab"
            aria-label={t(`jobs.steps.${step}`)}
            aria-selected={isCurrent}
            accessibilityHint={isComplete ? t('common.done') : undefined}
            onPress={() => onChange(step)}
            style={styles.step}
          >
            <Row style={styles.trackRow}>
              {isComplete && <Icon name="checkmark-circle" size={14} color="onHeaderSuccess" />}
              <View
                style={[styles.track, isComplete && styles.complete, isCurrent && styles.current]}
              />
            </Row>
            <AppText
              variant="badge"
              color={isCurrent ? 'onHeader' : 'onHeaderSecondary'}
              maxFontSizeMultiplier={1.5}
            >
              {t(`jobs.steps.${step}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The touch targets extend into the header's padding.
  bar: { marginVertical: -spacing.sm },
  step: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    // Equal widths where the labels fit, and at least 48 dp on a 320 dp screen.
    minWidth: '17%',
    minHeight: sizes.touchTarget,
  },
  trackRow: { gap: 2, minHeight: 16 },
  track: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.headerTrack },
  complete: { backgroundColor: colors.onHeaderSuccess },
  current: { height: 6, backgroundColor: colors.onHeader },
}));
