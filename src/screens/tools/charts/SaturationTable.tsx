import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useFormats } from '@/stores/profileStore';
import { createStyles, spacing } from '@/theme';

import type { Series } from './chartSeries';

/** The table opens at a usual evaporating temperature. */
const INITIAL_TEMPERATURE_C = -10;
const SHADED_ROW_INTERVAL = 5;

interface SaturationTableProps {
  series: Series[];
  /** In the user's unit. */
  temperatures: number[];
}

export function SaturationTable({ series, temperatures }: SaturationTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { pressure, temperature } = formats;

  function formatPressure(pressureBar: number | null): string {
    if (pressureBar === null) return '–';
    return (
      formats.formatVacuum(pressureBar - formats.atmosphericPressureBar) ??
      pressure.formatValue(pressureBar)
    );
  }

  function renderRow({ item }: { item: number }) {
    const temperatureC = temperature.toMetric(item);
    const cells = series.map(({ label, getPressureBar }) => ({
      label,
      text: formatPressure(getPressureBar(temperatureC)),
    }));
    const description = cells.map(({ label, text }) => `${label} ${text}`).join(', ');
    return (
      <View
        accessible
        role="group"
        aria-label={`${temperature.format(temperatureC)}: ${description}`}
        style={[styles.row, item % SHADED_ROW_INTERVAL === 0 && styles.shadedRow]}
      >
        <AppText variant="bodyStrong" style={styles.temperatureCell}>
          {formats.formatNumber(item)}
        </AppText>
        {cells.map(({ label, text }) => (
          <AppText key={label} align="right" style={styles.cell}>
            {text}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <AppText
          variant="label"
          color="textSecondary"
          aria-label={t('tools.quantities.temperature')}
          style={styles.temperatureCell}
        >
          {temperature.symbol}
        </AppText>
        {series.map(({ label, color }) => (
          <View key={label} style={styles.headerCell}>
            <AppText variant="label" color={color} align="right">
              {label}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="right">
              {pressure.symbol}
            </AppText>
          </View>
        ))}
      </View>
      <FlashList
        // Other rows need a new initial position.
        key={`${temperatures[0]} ${temperature.symbol}`}
        data={temperatures}
        renderItem={renderRow}
        keyExtractor={String}
        initialScrollIndex={temperatures.findIndex(
          (value) => value >= temperature.fromMetric(INITIAL_TEMPERATURE_C),
        )}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  shadedRow: { backgroundColor: colors.surfaceMuted },
  temperatureCell: { flex: 0.55, fontVariant: ['tabular-nums'] },
  headerCell: { flex: 1 },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
}));
