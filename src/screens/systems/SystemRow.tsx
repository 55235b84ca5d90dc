import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import type { System } from '@/domain/system';
import { useFormats } from '@/stores/profileStore';

interface SystemRowProps {
  system: System;
  /** For a list that spans customers. */
  customerName?: string;
  onPress(): void;
}

export function SystemRow({ system, customerName, onPress }: SystemRowProps) {
  const { mass } = useFormats();
  const charge = system.chargeKg === null ? '' : mass.format(system.chargeKg);
  const details = [system.refrigerantCode, charge, system.serial].filter(Boolean).join(' · ');
  return (
    <ListRow title={system.label} subtitle={customerName} icon="snow" onPress={onPress}>
      {details !== '' && (
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      )}
    </ListRow>
  );
}
