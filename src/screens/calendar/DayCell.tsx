import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { type CalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import { MARKER_KINDS, type MarkerCounts } from '@/domain/calendarMonth';
import { useFormats } from '@/stores/profileStore';
import { createStyles, radius, sizes } from '@/theme';

import { Marker } from './Marker';

interface DayCellProps {
  date: CalendarDate;
  counts?: MarkerCounts;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function DayCell({ date, counts = {}, isToday, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayTitle } = useFormats();
  const kinds = MARKER_KINDS.filter((kind) => counts[kind]);
  const labelParts = [
    formatDayTitle(date),
    ...kinds.map((kind) => `${t(`calendar.marker.${kind}`)}: ${counts[kind]}`),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {parseCalendarDate(date).getDate()}
        </AppText>
      </View>
      <View style={styles.markers}>
        {kinds.map((kind) => (
          <Marker key={kind} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 1, paddingBottom: 8 },
  day: {
    minWidth: 34,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  today: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  markers: { flexDirection: 'row', gap: 1, height: 9 },
}));
