import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { CalendarDate } from '@/domain/calendarDate';
import { getWarrantyStatus, type WarrantyStatus } from '@/domain/warranty';
import { useToday } from '@/hooks/useToday';
import { useFormats } from '@/stores/profileStore';
import type { IconName, Tone } from '@/theme';

const APPEARANCES: Record<WarrantyStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: 'success', icon: 'shield-checkmark' },
  expiring: { tone: 'warning', icon: 'time' },
  expired: { tone: 'neutral', icon: 'shield-outline' },
};

export function WarrantyBadge({ warrantyUntil }: { warrantyUntil: CalendarDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const status = getWarrantyStatus(warrantyUntil, useToday());
  return (
    <Badge
      {...APPEARANCES[status]}
      label={t(`systems.warranty.${status}`, { date: formatDate(warrantyUntil) })}
    />
  );
}
