import { useNavigation } from '@react-navigation/native';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { LeakCheckSummary } from '@/components/LeakCheckSummary';
import { Notice } from '@/components/Notice';
import type { PlanBasis } from '@/database/plans';
import { PLAN_MODES } from '@/domain/plan';
import type { System } from '@/domain/system';

import type { PlanValues } from './planSchema';

interface PlanModeCardProps {
  control: Control<PlanValues>;
  system: System;
  basis: PlanBasis;
}

export function PlanModeCard({ control, system, basis }: PlanModeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field: mode } = useController({ control, name: 'mode' });
  const editSystem = () =>
    navigation.navigate('SystemEditor', { customerId: system.customerId, systemId: system.id });

  return (
    <Card>
      <ChoiceField
        label={t('plans.modeLabel')}
        options={PLAN_MODES.map((value) => ({ value, label: t(`plans.mode.${value}`) }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      <AppText variant="caption" color="textSecondary">
        {t(`plans.modeHint.${mode.value}`)}
      </AppText>
      {mode.value === 'fgas' && (
        <>
          <Divider />
          <LeakCheckSummary input={system} />
          {basis.statutoryIntervalMonths === null && (
            <Notice tone="warning" message={t('plans.needsManualInterval')} />
          )}
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('plans.editSystem')}
            onPress={editSystem}
          />
        </>
      )}
    </Card>
  );
}
