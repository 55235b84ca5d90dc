import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Stack } from '@/components/Stack';
import { toCalendarDate } from '@/domain/calendarDate';
import { isPositiveQty, type StockMovement, type StockMovementKind } from '@/domain/part';
import { useFormats } from '@/stores/profileStore';
import type { IconName, Tone } from '@/theme';

const KIND_ICONS: Record<StockMovementKind, { icon: IconName; tone: Tone }> = {
  stockIn: { icon: 'download', tone: 'success' },
  job: { icon: 'construct', tone: 'primary' },
  correction: { icon: 'create', tone: 'neutral' },
};

export function StockMovementRow({ movement }: { movement: StockMovement }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormats();
  const navigation = useNavigation();
  const { kind, jobId, qtyChange, customerName, systemLabel } = movement;
  const date = formatDate(toCalendarDate(new Date(movement.createdAt)));
  const isIncrease = isPositiveQty(qtyChange);
  return (
    <ListRow
      {...KIND_ICONS[kind]}
      title={t(`parts.movements.kind.${kind}`)}
      subtitle={[date, customerName, systemLabel].filter(Boolean).join(' · ')}
      onPress={jobId ? () => navigation.navigate('Job', { jobId }) : undefined}
      trailing={
        <Stack>
          <AppText variant="cardTitle" color={isIncrease ? 'success' : 'text'} align="right">
            {`${isIncrease ? '+' : ''}${formatQuantity(qtyChange)}`}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right">
            {t('parts.movements.qtyAfter', { qty: formatQuantity(movement.qtyAfter) })}
          </AppText>
        </Stack>
      }
    />
  );
}
