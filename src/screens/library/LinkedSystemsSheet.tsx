import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { UnlinkableRow } from '@/components/UnlinkableRow';
import { linkManual, listLinkedSystems, unlinkManual } from '@/database/manuals';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useIsDialogOpen } from '@/stores/dialogStore';

import { SystemPicker } from '../systems/SystemPicker';

export function LinkedSystemsSheet({ manualId, onClose }: { manualId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const [isPicking, setIsPicking] = useState(false);
  const isDialogOpen = useIsDialogOpen();
  const query = useDatabaseQuery(['linkedSystems', manualId], (session) =>
    listLinkedSystems(session, manualId),
  );
  const linkAction = useAction((systemId: string) => linkManual(database, manualId, systemId));
  const unlinkAction = useAction((systemId: string) => unlinkManual(database, manualId, systemId));

  // The sheet would cover the dialog of a failed write.
  if (isDialogOpen) return null;
  return (
    <Sheet title={t('library.systems.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('library.systems.hint')}</AppText>
      <QueryContent query={query}>
        {(systems) => (
          <Stack>
            {systems.map(({ id, label, customerName }) => (
              <UnlinkableRow key={id} name={label} onUnlink={() => unlinkAction.run(id)}>
                <ListRow title={label} subtitle={customerName} icon="snow" />
              </UnlinkableRow>
            ))}
          </Stack>
        )}
      </QueryContent>
      <Button
        label={t('library.systems.linkSystem')}
        icon="add"
        onPress={() => setIsPicking(true)}
      />
      {/* Nested, because iOS cannot present one sheet while it dismisses another. */}
      {isPicking && (
        <SystemPicker
          onSelect={(system) => {
            setIsPicking(false);
            linkAction.run(system.id);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
