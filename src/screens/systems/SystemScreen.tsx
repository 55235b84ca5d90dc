import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { loadSystemOverview } from '@/database/customerOverview';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

import { ArchiveRow } from '../archive/ArchiveRow';
import { JobHistoryCard } from '../jobs/JobHistoryCard';
import { StartJobButton } from '../jobs/StartJobButton';
import { SystemManualsCard } from '../library/SystemManualsCard';
import { SystemLogbookRow } from '../logbook/SystemLogbookRow';
import { SystemPartsCard } from '../parts/SystemPartsCard';
import { SystemPlanCard } from '../plans/SystemPlanCard';
import { NameplateCard } from './NameplateCard';
import { SystemMenuButton } from './SystemMenuButton';

export function SystemScreen({ route }: ScreenProps<'System'>) {
  const { systemId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['systemOverview', systemId], (session) =>
    loadSystemOverview(session, systemId),
  );

  return (
    <QueryScreen title={t('systems.title')} query={query}>
      {({ system, customer }) => (
        <Screen
          // Saving a duplicate reuses this route for the new system.
          key={system.id}
          title={system.label}
          subtitle={customer.name}
          actions={<SystemMenuButton system={system} />}
          footer={<StartJobButton systemId={system.id} />}
        >
          <SystemPlanCard system={system} />
          <NameplateCard system={system} />
          <JobHistoryCard systemId={system.id} />
          <ListCard>
            <SystemLogbookRow systemId={system.id} />
            <ArchiveRow ownerType="system" ownerId={system.id} />
          </ListCard>
          <SystemPartsCard systemId={system.id} />
          <SystemManualsCard systemId={system.id} />
        </Screen>
      )}
    </QueryScreen>
  );
}
