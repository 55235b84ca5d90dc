import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { listOpenVisits } from '@/database/visits';
import { MINIMUM_VISIT_SYSTEM_COUNT } from '@/domain/visit';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import { startVisit } from '@/services/visits';
import { spacing } from '@/theme';

interface VisitButtonProps {
  customerId: string;
  dueSystemIds: string[];
}

export function VisitButton({ customerId, dueSystemIds }: VisitButtonProps) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();
  // The key is the same for every customer, so all the buttons of a list share one query.
  const { data: openVisits } = useDatabaseQuery(['openVisits'], listOpenVisits);
  const open = useAction(async () => {
    navigation.navigate('Visit', { visitId: await startVisit(context, customerId, dueSystemIds) });
  });

  const isOpen = openVisits?.some((visit) => visit.customerId === customerId);
  const systemCount = new Set(dueSystemIds).size;
  if (!isOpen && systemCount < MINIMUM_VISIT_SYSTEM_COUNT) return null;
  return (
    <Stack style={{ paddingTop: spacing.xs, paddingBottom: spacing.md }}>
      <Button
        label={isOpen ? t('visits.resume') : t('visits.start', { count: systemCount })}
        icon={isOpen ? 'play' : 'business'}
        variant="secondary"
        onPress={open.run}
      />
    </Stack>
  );
}
