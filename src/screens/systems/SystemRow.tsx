import { ListRow } from '@/components/ListRow';
import type { System } from '@/domain/system';
import { useFormats } from '@/stores/profileStore';

import { SystemDetails } from './SystemDetails';

interface SystemRowProps {
  system: System;
  /** For a list that spans customers. */
  customerName?: string;
  onPress(): void;
}

export function SystemRow({ system, customerName, onPress }: SystemRowProps) {
  const { mass } = useFormats();
  const charge = system.chargeKg === null ? '' : mass.format(system.chargeKg);
  return (
    <ListRow title={system.label} subtitle={customerName} icon="snow" onPress={onPress}>
      <SystemDetails values={[system.refrigerantCode, charge, system.serial]} />
    </ListRow>
  );
}
