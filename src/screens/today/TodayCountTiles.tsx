import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import type { DueScope } from '@/domain/dueItem';
import { createStyles, radius, spacing } from '@/theme';

import type { TodayFilter } from './todayEntries';
import { useTodayCounts } from './useTodayCounts';

const TILES = [
  { name: 'overdue', color: 'onHeaderDanger' },
  { name: 'dueToday', color: 'onHeaderWarning' },
  { name: 'reminders', color: 'onHeaderInfo' },
] as const;

interface TodayCountTilesProps {
  scope: DueScope;
  filter: TodayFilter;
  onFilterChange(filter: TodayFilter): void;
}

/** A tap narrows the list to the tile's items, and a second tap shows everything again. */
export function TodayCountTiles({ scope, filter, onFilterChange }: TodayCountTilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = useTodayCounts(scope);
  return (
    <Row wrap gap="sm" align="stretch" style={styles.row}>
      {TILES.map(({ name, color }) => {
        const count = counts?.[name];
        const label = t(`today.tiles.${name}`, { count: count ?? 0 });
        const isSelected = filter === name;
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${label}: ${count ?? ''}`}
            accessibilityHint={t('today.filterHint')}
            onPress={() => onFilterChange(isSelected ? 'all' : name)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppText
              variant="figure"
              color={count ? color : 'onHeaderSecondary'}
              maxFontSizeMultiplier={1.5}
              style={styles.count}
            >
              {count ?? '–'}
            </AppText>
            <AppText variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { marginBottom: spacing.xs },
  tile: {
    flexGrow: 1,
    minWidth: '25%',
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 7,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.headerControl,
  },
  selectedTile: { borderColor: colors.onHeader },
  count: { fontSize: 24, lineHeight: 30 },
}));
