import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchField } from '@/components/fields/SwitchField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/ToastHost';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useToday } from '@/hooks/useToday';
import { filterEligibleSystems, saveSystemPlan } from '@/services/editPlan';
import { useProfile } from '@/stores/profileStore';

import { LeakCheckDatesCard } from './LeakCheckDatesCard';
import { PlanActions } from './PlanActions';
import type { PlanEditorData } from './planEditorData';
import { PlanModeCard } from './PlanModeCard';
import {
  createPlanSchema,
  createPlanValues,
  type PlanValues,
  resolvePlanMode,
  toPlanFields,
} from './planSchema';
import { ServiceScheduleCard } from './ServiceScheduleCard';

export function PlanForm({ system, plan, basis, siblings }: PlanEditorData) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const today = useToday();
  const { showsStatutoryDates } = useProfile();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createPlanValues(plan, basis, showsStatutoryDates),
    resolver: zodResolver(createPlanSchema(t, basis)),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const values = useWatch({ control, compute: (currentValues: PlanValues) => currentValues });
  const { field: siblingsField } = useController({ control, name: 'appliesToSiblings' });

  const startDate = plan?.startDate ?? today;
  const mode = resolvePlanMode(values.mode, basis);
  const siblingCount = filterEligibleSystems(siblings, mode).length;
  const isFgasOffered = showsStatutoryDates || plan?.mode === 'fgas';

  function closeEditor(message: string) {
    allowLeaving();
    navigation.goBack();
    showToast(message);
  }

  const save = useAction(
    handleSubmit(async (validValues) => {
      const fields = toPlanFields(validValues, basis, startDate);
      if (!fields) return;
      const { appliesToSiblings } = validValues;
      const count = await saveSystemPlan(context, system.id, { ...fields, appliesToSiblings });
      closeEditor(t('plans.saved', { count }));
    }),
  );

  return (
    <Screen
      title={t('plans.title')}
      subtitle={system.label}
      footer={<Button label={t('plans.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      {plan?.active === false && (
        <Notice icon="pause-circle" title={t('plans.paused')} message={t('plans.pausedMessage')} />
      )}
      {isFgasOffered && <PlanModeCard control={control} system={system} basis={basis} />}
      {mode === 'manual' && (
        <ServiceScheduleCard
          control={control}
          today={today}
          hasRecordedService={basis.recordedServiceDate !== null}
          dueDate={
            values.nextServiceDate ?? toPlanFields(values, basis, startDate)?.nextServiceDate
          }
        />
      )}
      {basis.statutoryIntervalMonths !== null && (mode === 'fgas' || showsStatutoryDates) && (
        <LeakCheckDatesCard
          control={control}
          plan={plan}
          today={today}
          intervalMonths={basis.statutoryIntervalMonths}
          recordedDate={basis.recordedLeakCheckDate}
        />
      )}
      {siblingCount > 0 && (
        <Card>
          <SwitchField
            label={t('plans.siblings.label', { count: siblingCount })}
            hint={t(`plans.siblings.${mode}`)}
            value={siblingsField.value}
            onChange={siblingsField.onChange}
          />
        </Card>
      )}
      {plan && <PlanActions plan={plan} onRemoved={() => closeEditor(t('plans.remove.done'))} />}
    </Screen>
  );
}
