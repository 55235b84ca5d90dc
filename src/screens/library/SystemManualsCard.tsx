import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { linkManual, listSystemManuals, unlinkManual } from '@/database/manuals';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';

import { ManualPicker } from './ManualPicker';
import { ManualRow } from './ManualRow';
import { UnlinkableRow } from './UnlinkableRow';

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
  const linkLabel = t('library.systems.linkManual');
  const openPicker = () => setIsPicking(true);

  return (
    <>
      <QueryContent query={query}>
        {(manuals) =>
          manuals.length === 0 ? (
            <ListCard>
              <ListRow
                title={linkLabel}
                subtitle={t('library.systems.noManuals')}
                icon="book"
                onPress={openPicker}
              />
            </ListCard>
          ) : (
            <ListCard
              title={t('library.title')}
              action={
                <IconButton icon="add" label={linkLabel} variant="plain" onPress={openPicker} />
              }
            >
              {manuals.map((manual) => (
                <UnlinkableRow
                  key={manual.id}
                  name={manual.title}
                  onUnlink={() => unlinkAction.run(manual.id)}
                >
                  <ManualRow
                    manual={manual}
                    hasChevron={false}
                    onPress={() => navigation.navigate('Manual', { manualId: manual.id })}
                  />
                </UnlinkableRow>
              ))}
            </ListCard>
          )
        }
      </QueryContent>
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
