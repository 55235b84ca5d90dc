import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { RefrigerantMovement } from '@/domain/job';
import type { System } from '@/domain/system';

import { MovementRow } from './MovementRow';
import { MovementSheet } from './MovementSheet';

interface RefrigerantCardProps {
  jobId: string;
  system: System;
  movements: RefrigerantMovement[];
}

export function RefrigerantCard({ jobId, system, movements }: RefrigerantCardProps) {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ movement?: RefrigerantMovement } | null>(null);
  return (
    <Card title={t('jobs.refrigerant.title')}>
      {movements.length === 0 ? (
        <AppText color="textSecondary">{t('jobs.refrigerant.hint')}</AppText>
      ) : (
        <View>
          {movements.map((movement) => (
            <MovementRow
              key={movement.id}
              movement={movement}
              onPress={() => setEditor({ movement })}
            />
          ))}
        </View>
      )}
      <Button
        label={t('jobs.refrigerant.record')}
        icon="add"
        variant="secondary"
        onPress={() => setEditor({})}
      />
      {editor && (
        <MovementSheet
          jobId={jobId}
          system={system}
          movement={editor.movement}
          onClose={() => setEditor(null)}
        />
      )}
    </Card>
  );
}
