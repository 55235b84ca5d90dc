import { Icon } from '@/components/Icon';
import { hasFault } from '@/domain/checklist';
import type { ChecklistItem } from '@/domain/job';

export function ChecklistStatusIcon({ item, size }: { item: ChecklistItem; size: number }) {
  if (hasFault(item)) return <Icon name="warning" size={size} color="warning" />;
  if (item.status === 'checked')
    return <Icon name="checkmark-circle" size={size} color="success" />;
  const name = item.status === 'pending' ? 'ellipse-outline' : 'remove-circle';
  return <Icon name={name} size={size} color="textSecondary" />;
}
