import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { System } from '@/domain/system';

import { SystemPicker } from '../systems/SystemPicker';
import { SystemRow } from '../systems/SystemRow';

interface CustomerSystemsCardProps {
  customerId: string;
  firstSystems: System[];
  systemCount: number;
}

export function CustomerSystemsCard(props: CustomerSystemsCardProps) {
  const { customerId, firstSystems, systemCount } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addSystem = () => navigation.navigate('SystemEditor', { customerId });

  function openSystem(system: System) {
    setIsPickerOpen(false);
    navigation.navigate('System', { systemId: system.id });
  }

  if (systemCount === 0) {
    return (
      <Card title={t('systems.listTitle')}>
        <AppText color="textSecondary">{t('systems.empty.message')}</AppText>
        <Button label={t('systems.add')} icon="add" variant="secondary" onPress={addSystem} />
      </Card>
    );
  }
  return (
    <>
      <ListCard
        title={t('systems.listTitle')}
        action={
          <IconButton icon="add" label={t('systems.add')} variant="plain" onPress={addSystem} />
        }
      >
        {firstSystems.map((system) => (
          <SystemRow key={system.id} system={system} onPress={() => openSystem(system)} />
        ))}
        {systemCount > firstSystems.length && (
          <ListRow
            title={t('systems.showAll', { total: systemCount })}
            titleColor="primary"
            icon="search"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      {isPickerOpen && (
        <SystemPicker
          customerId={customerId}
          onSelect={openSystem}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
