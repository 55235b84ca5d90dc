import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

import { loadPlanEditorData } from './planEditorData';
import { PlanForm } from './PlanForm';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>) {
  const { systemId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['planEditor', systemId], (session) =>
    loadPlanEditorData(session, systemId),
  );
  return (
    <QueryScreen title={t('plans.title')} query={query}>
      {(data) => <PlanForm {...data} />}
    </QueryScreen>
  );
}
