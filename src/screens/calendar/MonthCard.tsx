import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { CalendarDate } from '@/domain/calendarDate';
import {
  getMonthStart,
  listMonthWeeks,
  type MarkerCounts,
  shiftMonth,
} from '@/domain/calendarMonth';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useFormats } from '@/stores/profileStore';
import { spacing } from '@/theme';

import { DayCell } from './DayCell';
import { MarkerLegend } from './MarkerLegend';

const SWIPE_SLOP = 20;
const MINIMUM_SWIPE_DISTANCE = 48;
/** Below this window width, the card takes the screen's margins to keep the days wide enough. */
const NARROW_WINDOW_WIDTH = 380;

const CARD_STYLE = { gap: spacing.sm, padding: spacing.xs };
const NARROW_CARD_STYLE = { marginHorizontal: -spacing.md, padding: 0 };

interface MonthCardProps {
  /** Its month is the one shown. */
  selectedDate: CalendarDate;
  today: CalendarDate;
  markers?: Record<CalendarDate, MarkerCounts>;
  onSelectDate(date: CalendarDate): void;
}

export function MonthCard({ selectedDate, today, markers = {}, onSelectDate }: MonthCardProps) {
  const { t } = useTranslation();
  const { shell } = useServiceContext().device;
  const { formatMonthTitle, formatWeekday } = useFormats();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const monthStart = getMonthStart(selectedDate);
  const weeks = listMonthWeeks(monthStart, shell.getLocale().firstWeekday);

  function changeMonth(monthCount: number) {
    const newMonthStart = shiftMonth(monthStart, monthCount);
    onSelectDate(newMonthStart === getMonthStart(today) ? today : newMonthStart);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MINIMUM_SWIPE_DISTANCE) {
        changeMonth(-Math.sign(translationX));
      }
    });

  return (
    <Card style={[CARD_STYLE, isNarrow && NARROW_CARD_STYLE]}>
      <Row>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <AppText
          variant="title"
          role="heading"
          align="center"
          aria-live="polite"
          style={styles.column}
        >
          {formatMonthTitle(monthStart)}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="badge"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {formatWeekday(date).slice(0, 3)}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={swipe}>
        <View role="radiogroup" aria-label={formatMonthTitle(monthStart)} collapsable={false}>
          {weeks.map((week) => (
            <View key={week[0]} style={styles.week}>
              {week.map((date) =>
                getMonthStart(date) === monthStart ? (
                  <DayCell
                    key={date}
                    date={date}
                    counts={markers[date]}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    onPress={() => onSelectDate(date)}
                  />
                ) : (
                  <View key={date} style={styles.column} />
                ),
              )}
            </View>
          ))}
        </View>
      </GestureDetector>
      <MarkerLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
