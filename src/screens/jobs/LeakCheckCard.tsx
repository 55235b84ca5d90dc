import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { LEAK_CHECK_METHODS, LEAK_CHECK_RESULTS, type LeakCheckRecord } from '@/domain/job';
import { MAXIMUM_LINE_LENGTH, MAXIMUM_NOTE_LENGTH } from '@/domain/textLimits';
import type { JobDetails } from '@/services/jobDetails';
import { isRecheckRequired } from '@/services/leakRechecks';
import { showChoice } from '@/stores/dialogStore';
import { useProfile } from '@/stores/profileStore';

interface LeakCheckCardProps {
  ref?: Ref<View>;
  details: JobDetails;
  leakCheck: LeakCheckRecord | null;
  isBlocked: boolean;
  onChange(leakCheck: LeakCheckRecord | null): void;
}

const EMPTY_LEAK_DETAILS = { method: null, location: '', repair: '' };

export function LeakCheckCard(props: LeakCheckCardProps) {
  const { ref, details, leakCheck, isBlocked, onChange } = props;
  const { system, requiresLeakCheck } = details;
  const { t } = useTranslation();
  const { showsStatutoryDates } = useProfile();
  const isMissing = requiresLeakCheck && !leakCheck;

  async function chooseMethod(record: LeakCheckRecord) {
    const method = await showChoice({
      title: t('jobs.leakCheck.method'),
      selectedValue: record.method,
      choices: LEAK_CHECK_METHODS.map((value) => ({ value, label: t(`jobs.leakMethod.${value}`) })),
    });
    if (method) onChange({ ...record, method });
  }

  const action = leakCheck ? (
    <Button label={t('common.clear')} variant="text" onPress={() => onChange(null)} />
  ) : (
    <Badge
      label={t(isMissing ? 'jobs.leakCheck.required' : 'jobs.optional')}
      tone={isMissing ? 'warning' : 'neutral'}
    />
  );
  return (
    <View ref={ref} collapsable={false}>
      <Card title={t('jobs.leakCheck.title')} action={action}>
        <ChoiceField
          label={t('jobs.leakCheck.result')}
          options={LEAK_CHECK_RESULTS.map((value) => ({
            value,
            label: t(`jobs.leakResult.${value}`),
          }))}
          value={leakCheck?.result ?? null}
          onChange={(result) => onChange({ ...EMPTY_LEAK_DETAILS, ...leakCheck, result })}
          error={isBlocked && isMissing ? t('jobs.checklist.unanswered') : undefined}
        />
        {leakCheck && (
          <PickerField
            label={t('jobs.leakCheck.method')}
            valueText={leakCheck.method && t(`jobs.leakMethod.${leakCheck.method}`)}
            onPress={() => void chooseMethod(leakCheck)}
            onClear={() => onChange({ ...leakCheck, method: null })}
          />
        )}
        {leakCheck && leakCheck.result !== 'noLeak' && (
          <TextField
            label={t('jobs.leakCheck.location')}
            value={leakCheck.location}
            onChangeText={(location) => onChange({ ...leakCheck, location })}
            maxLength={MAXIMUM_LINE_LENGTH}
          />
        )}
        {leakCheck?.result === 'leakRepaired' && (
          <>
            <TextField
              label={t('jobs.leakCheck.repair')}
              value={leakCheck.repair}
              onChangeText={(repair) => onChange({ ...leakCheck, repair })}
              maxLength={MAXIMUM_NOTE_LENGTH}
              multiline
            />
            {isRecheckRequired(system, showsStatutoryDates) && (
              <Notice icon="time" message={t('jobs.recheck.announcement')} />
            )}
          </>
        )}
      </Card>
    </View>
  );
}
