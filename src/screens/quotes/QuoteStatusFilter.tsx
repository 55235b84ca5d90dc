import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { HeaderChipRow } from '@/components/HeaderChipRow';
import type { QuoteCounts } from '@/database/quoteLists';
import { QUOTE_STATUSES, type QuoteStatus } from '@/domain/quote';
import { useFormats } from '@/stores/profileStore';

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
    <HeaderChipRow label={t('quotes.status.title')}>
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
    </HeaderChipRow>
  );
}
