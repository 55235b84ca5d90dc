import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { Columns } from '@/components/Columns';
import { DateField } from '@/components/fields/DateField';
import { NumberField } from '@/components/fields/NumberField';
import { useFormFieldProps } from '@/components/fields/useFormFieldProps';
import { Stack } from '@/components/Stack';
import type { CalendarDate } from '@/domain/calendarDate';

import type { PlanValues } from './planSchema';

const SUGGESTED_INTERVALS_MONTHS = [3, 6, 12];

interface ServiceScheduleCardProps {
  control: Control<PlanValues>;
  today: CalendarDate;
  hasRecordedService: boolean;
  /** The chosen or calculated next service; `undefined` while the interval is invalid. */
  dueDate: CalendarDate | undefined;
}

export function ServiceScheduleCard(props: ServiceScheduleCardProps) {
  const { control, today, hasRecordedService, dueDate } = props;
  const { t } = useTranslation();
  const intervalProps = useFormFieldProps({ control, name: 'intervalText' });
  const { field: lastService } = useController({ control, name: 'lastServiceDate' });
  const { field: nextService } = useController({ control, name: 'nextServiceDate' });

  function changeInterval(text: string) {
    intervalProps.onChangeText(text);
    // Without a last service there is nothing to count from, so a chosen date stays.
    if (lastService.value !== null) nextService.onChange(null);
  }

  function changeLastService(date: CalendarDate | null) {
    lastService.onChange(date);
    nextService.onChange(null);
  }

  return (
    <Card title={t('today.kind.service')}>
      <Stack gap="xs">
        <NumberField
          {...intervalProps}
          label={t('plans.interval.label')}
          keyboardType="number-pad"
          returnKeyType="done"
          onChangeText={changeInterval}
        />
        <ChipGroup
          label={t('plans.interval.suggestions')}
          options={SUGGESTED_INTERVALS_MONTHS.map((count) => ({
            value: String(count),
            label: t('common.monthCount', { count }),
          }))}
          value={intervalProps.value}
          onChange={changeInterval}
        />
      </Stack>
      <Columns>
        <DateField
          label={t('plans.lastService')}
          placeholder={t('plans.unknownDate')}
          value={lastService.value}
          maximumDate={today}
          onChange={changeLastService}
          onClear={hasRecordedService ? undefined : () => changeLastService(null)}
        />
        <DateField
          label={t('plans.nextService')}
          value={dueDate ?? null}
          onChange={nextService.onChange}
        />
      </Columns>
    </Card>
  );
}
