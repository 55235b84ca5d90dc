import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { linkManual, listSystemManuals, unlinkManual } from '@/database/manuals';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';

import { LinksCard } from '../parts/LinksCard';
import { ManualPicker } from './ManualPicker';
import { ManualRow } from './ManualRow';

export function SystemManualsCard({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const [isPicking, setIsPicking] = useState(false);
  const query = useDatabaseQuery(['systemManuals', systemId], (session) =>
    listSystemManuals(session, systemId),
  );
  const linkAction = useAction((manualId: string) => linkManual(database, manualId, systemId));
  const unlinkAction = useAction((manualId: string) => unlinkManual(database, manualId, systemId));

  return (
    <>
      <LinksCard
        title={t('library.title')}
        emptyMessage={t('library.systems.noManuals')}
        linkLabel={t('library.systems.linkManual')}
        query={query}
        getName={(manual) => manual.title}
        renderRow={(manual) => (
          <ManualRow
            manual={manual}
            hasChevron={false}
            onPress={() => navigation.navigate('Manual', { manualId: manual.id })}
          />
        )}
        onLink={() => setIsPicking(true)}
        onUnlink={(manual) => unlinkAction.run(manual.id)}
      />
      {isPicking && (
        <ManualPicker
          onSelect={(manualId) => {
            setIsPicking(false);
            linkAction.run(manualId);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
