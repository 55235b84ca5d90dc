import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { DateField } from '@/components/fields/DateField';
import { LabeledValue } from '@/components/LabeledValue';
import { Row } from '@/components/Row';
import type { CalendarDate } from '@/domain/calendarDate';
import { calculateDueDate, type Plan } from '@/domain/plan';
import { useFormats } from '@/stores/profileStore';

import { DueBadge } from '../today/DueBadge';
import type { PlanValues } from './planSchema';

interface LeakCheckDatesCardProps {
  control: Control<PlanValues>;
  plan: Plan | null;
  today: CalendarDate;
  intervalMonths: number;
  recordedDate: CalendarDate | null;
}

/** Only a new plan without a recorded check asks for the date, so no edit can postpone a check. */
export function LeakCheckDatesCard(props: LeakCheckDatesCardProps) {
  const { control, plan, today, intervalMonths, recordedDate } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { field } = useController({ control, name: 'lastLeakCheckDate' });
  const isEditable = plan === null && recordedDate === null;
  const lastDate = plan ? plan.lastLeakCheckDate : (recordedDate ?? field.value);
  const dueDate = calculateDueDate(lastDate, intervalMonths, plan?.startDate ?? today);

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <AppText variant="cardTitle" role="heading">
          {t('today.kind.leakCheck')}
        </AppText>
        <DueBadge dueDate={dueDate} today={today} />
      </Row>
      {isEditable && (
        <DateField
          label={t('plans.lastLeakCheck')}
          placeholder={t('plans.unknownDate')}
          hint={t('plans.lastLeakCheckHint')}
          value={field.value}
          maximumDate={today}
          onChange={field.onChange}
          onClear={() => field.onChange(null)}
        />
      )}
      <Columns minimumWidth={88}>
        {!isEditable && (
          <LabeledValue
            label={t('plans.lastLeakCheck')}
            value={lastDate ? formatDate(lastDate) : t('plans.unknownDate')}
          />
        )}
        <LabeledValue
          label={t('plans.statutoryInterval')}
          value={t('common.monthCount', { count: intervalMonths })}
        />
        <LabeledValue label={t('plans.nextLeakCheck')} value={formatDate(dueDate)} />
      </Columns>
      <AppText variant="caption" color="textSecondary">
        {t('plans.statutoryNote')}
      </AppText>
    </Card>
  );
}
