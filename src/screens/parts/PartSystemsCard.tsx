import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/ToastHost';
import {
  type LinkedSystem,
  linkPartToSystem,
  listPartSystems,
  unlinkPartFromSystem,
} from '@/database/systemParts';
import type { System } from '@/domain/system';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';

import { SystemPicker } from '../systems/SystemPicker';
import { LinksCard } from './LinksCard';

export function PartSystemsCard({ partId }: { partId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useDatabaseQuery(['partSystems', partId], (session) =>
    listPartSystems(session, partId),
  );

  const linkSystem = useAction(async (system: System) => {
    setIsPickerOpen(false);
    await linkPartToSystem(database, partId, system.id);
    showToast(t('parts.links.linked', { name: system.label }));
  });
  const unlinkSystem = useAction(async (system: LinkedSystem) => {
    await unlinkPartFromSystem(database, partId, system.id);
    showToast(t('parts.links.unlinked', { name: system.label }));
  });

  return (
    <>
      <LinksCard
        title={t('parts.links.systemsTitle')}
        emptyMessage={t('parts.links.noSystems')}
        linkLabel={t('parts.links.linkSystem')}
        query={query}
        getName={(system) => system.label}
        renderRow={(system) => (
          <ListRow
            icon="snow"
            title={system.label}
            subtitle={system.customerName}
            trailing={null}
            onPress={() => navigation.navigate('System', { systemId: system.id })}
          />
        )}
        onLink={() => setIsPickerOpen(true)}
        onUnlink={unlinkSystem.run}
      />
      {isPickerOpen && (
        <SystemPicker onSelect={linkSystem.run} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
