import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { showToast } from '@/components/ToastHost';
import { deletePlan } from '@/database/plans';
import type { Plan } from '@/domain/plan';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { setPlanActive } from '@/services/editPlan';
import { showConfirm } from '@/stores/dialogStore';

/** Pause, resume and remove. They apply at once, whatever the form holds. */
export function PlanActions({ plan, onRemoved }: { plan: Plan; onRemoved(): void }) {
  const { t } = useTranslation();
  const context = useServiceContext();

  const toggleActive = useAction(async () => {
    await setPlanActive(context, plan.id, !plan.active);
    showToast(plan.active ? t('plans.paused') : t('plans.resumed'));
  });

  const remove = useAction(async () => {
    const isConfirmed = await showConfirm({
      title: t('plans.remove.title'),
      message: t('plans.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePlan(context.database, plan.id);
    onRemoved();
  });

  return (
    <Columns minimumWidth={160}>
      <Button
        variant="secondary"
        icon={plan.active ? 'pause' : 'play'}
        label={plan.active ? t('plans.pause') : t('plans.resume')}
        onPress={toggleActive.run}
      />
      <Button
        variant="dangerSecondary"
        icon="trash-outline"
        label={t('plans.remove.action')}
        onPress={remove.run}
      />
    </Columns>
  );
}
