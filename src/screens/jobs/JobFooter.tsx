import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';

import { JOB_STEPS, type JobStep } from './StepBar';

interface JobFooterProps {
  step: JobStep;
  closesFromAnyStep: boolean;
  onOpenStep(step: JobStep): void;
  onClose(): void;
}

export function JobFooter({ step, closesFromAnyStep, onOpenStep, onClose }: JobFooterProps) {
  const { t } = useTranslation();
  const nextStep = JOB_STEPS[JOB_STEPS.indexOf(step) + 1];
  const closeLabel = t('jobs.close.button');

  if (!nextStep) return <Button label={closeLabel} icon="checkmark-done" onPress={onClose} />;
  const openNextStep = () => onOpenStep(nextStep);
  const stepName = t(`jobs.steps.${nextStep}`);
  if (!closesFromAnyStep) {
    const label = t('jobs.nextStep', { step: stepName });
    return <Button label={label} trailingIcon="arrow-forward" onPress={openNextStep} />;
  }
  return (
    <Row gap="sm">
      <Stack grow>
        <Button label={closeLabel} onPress={onClose} />
      </Stack>
      <Button
        label={stepName}
        variant="secondary"
        trailingIcon="arrow-forward"
        onPress={openNextStep}
      />
    </Row>
  );
}
