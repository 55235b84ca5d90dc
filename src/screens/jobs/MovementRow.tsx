import { useTranslation } from 'react-i18next';

import { describeMovementDetails } from '@/i18n/logbookTexts';
import { ListRow } from '@/components/ListRow';
import type { RefrigerantMovement } from '@/domain/job';
import { useFormats } from '@/stores/profileStore';

interface MovementRowProps {
  movement: RefrigerantMovement;
  onPress?(): void;
}

export function MovementRow({ movement, onPress }: MovementRowProps) {
  const { direction, quantityKg, refrigerantCode } = movement;
  const { t } = useTranslation();
  const { mass } = useFormats();
  const details = [t(`jobs.direction.${direction}`), describeMovementDetails(movement, t)];
  return (
    <ListRow
      title={`${mass.format(Number(quantityKg))} ${refrigerantCode}`}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={direction === 'added' ? 'arrow-down' : 'arrow-up'}
      tone={direction === 'added' ? 'info' : 'success'}
      onPress={onPress}
    />
  );
}
