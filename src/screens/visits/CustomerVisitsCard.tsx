import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorCard } from '@/components/ErrorCard';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { listCustomerVisits } from '@/database/visits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormats } from '@/stores/profileStore';

const RECENT_VISIT_COUNT = 3;

export function CustomerVisitsCard({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useDatabaseQuery(['customerVisits', customerId], (session) =>
    listCustomerVisits(session, customerId),
  );
  const visits = query.data ?? [];

  if (query.error)
    return <ErrorCard title={t('visits.listTitle')} error={query.error} onRetry={query.reload} />;
  if (visits.length === 0) return null;
  const shownVisits = isExpanded ? visits : visits.slice(0, RECENT_VISIT_COUNT);
  return (
    <ListCard title={t('visits.listTitle')}>
      {shownVisits.map(({ id, number, doneDate, systemCount }) => (
        <ListRow
          key={id}
          title={doneDate ? formatDate(doneDate) : t('jobs.inProgress')}
          subtitle={[t('visits.systemCount', { count: systemCount }), number]
            .filter(Boolean)
            .join(' · ')}
          icon={doneDate ? 'business' : 'play'}
          onPress={() => navigation.navigate('Visit', { visitId: id })}
        />
      ))}
      {shownVisits.length < visits.length && (
        <Button label={t('visits.showAll')} variant="text" onPress={() => setIsExpanded(true)} />
      )}
    </ListCard>
  );
}
