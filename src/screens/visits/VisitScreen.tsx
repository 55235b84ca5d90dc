import { useTranslation } from 'react-i18next';

import { getCustomer } from '@/database/customers';
import { QueryScreen } from '@/components/QueryScreen';
import { findVisit } from '@/database/visits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

import { VisitView } from './VisitView';

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['visit', visitId], async (session) => {
    const visit = await findVisit(session, visitId);
    if (!visit) return null;
    const customer = visit.snapshot?.customer ?? (await getCustomer(session, visit.customerId));
    return { visit, customerName: customer.name };
  });
  return (
    <QueryScreen title={t('visits.title')} query={query}>
      {(data) => <VisitView {...data} />}
    </QueryScreen>
  );
}
