import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import type { QuoteCounts } from '@/database/quoteLists';
import { QUOTE_STATUSES, type QuoteStatus } from '@/domain/quote';
import { useFormats } from '@/stores/profileStore';
import { spacing } from '@/theme';

interface QuoteStatusFilterProps {
  /** `undefined` while loading. */
  counts: QuoteCounts | undefined;
  /** `undefined` selects every status. */
  value: QuoteStatus | undefined;
  onChange(value: QuoteStatus | undefined): void;
}

export function QuoteStatusFilter({ counts, value, onChange }: QuoteStatusFilterProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('quotes.status.title')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...QUOTE_STATUSES].map((status) => {
        const name = status ?? 'all';
        const label = t(`quotes.status.${name}`);
        return (
          <Chip
            key={name}
            label={counts ? `${label} ${formatNumber(counts[name])}` : label}
            isOnHeader
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
