import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ToastHost';
import { linkPartToSystem, listSystemParts, unlinkPartFromSystem } from '@/database/systemParts';
import type { Part } from '@/domain/part';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';

import { LinkedPartRow } from './LinkedPartRow';
import { LinksCard } from './LinksCard';
import { PartPicker } from './PartPicker';

export function SystemPartsCard({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useDatabaseQuery(['systemParts', systemId], (session) =>
    listSystemParts(session, systemId),
  );

  const linkPart = useAction(async (part: Part) => {
    setIsPickerOpen(false);
    await linkPartToSystem(database, part.id, systemId);
    showToast(t('parts.links.linked', { name: part.name }));
  });
  const unlinkPart = useAction(async (part: Part) => {
    await unlinkPartFromSystem(database, part.id, systemId);
    showToast(t('parts.links.unlinked', { name: part.name }));
  });

  return (
    <>
      <LinksCard
        title={t('parts.links.partsTitle')}
        emptyMessage={t('parts.links.noParts')}
        linkLabel={t('parts.links.linkPart')}
        query={query}
        getName={(part) => part.name}
        renderRow={(part) => (
          <LinkedPartRow
            part={part}
            onPress={() => navigation.navigate('Part', { partId: part.id })}
          />
        )}
        onLink={() => setIsPickerOpen(true)}
        onUnlink={unlinkPart.run}
      />
      {isPickerOpen && (
        <PartPicker onSelect={linkPart.run} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
