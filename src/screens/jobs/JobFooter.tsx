import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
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
    <Columns minimumWidth={130}>
      <Button label={closeLabel} onPress={close.run} />
      <Button label={stepName} trailingIcon="arrow-forward" onPress={openNextStep} />
    </Columns>
  );
}
