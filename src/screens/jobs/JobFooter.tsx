import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { Action } from '@/hooks/useAction';

import { JOB_STEPS, type JobStep } from './StepBar';

interface JobFooterProps {
  step: JobStep;
  closesFromAnyStep: boolean;
  onOpenStep(step: JobStep): void;
  close: Action<[]>;
}

export function JobFooter({ step, closesFromAnyStep, onOpenStep, close }: JobFooterProps) {
  const { t } = useTranslation();
  const nextStep = JOB_STEPS[JOB_STEPS.indexOf(step) + 1];
  const closeLabel = t('jobs.close.button');

  if (!nextStep) return <Button label={closeLabel} icon="checkmark-done" onPress={close.run} />;
  const openNextStep = () => onOpenStep(nextStep);
  const stepName = t(`jobs.steps.${nextStep}`);
  if (!closesFromAnyStep) {
    const label = t('jobs.nextStep', { step: stepName });
    return <Button label={label} trailingIcon="arrow-forward" onPress={openNextStep} />;
  }
  return (
    <Row gap="sm">
      <Stack grow>
        <Button label={closeLabel} onPress={close.run} />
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
