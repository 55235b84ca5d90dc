import { calculateOrderQty, type Part } from '@/domain/part';
import type { Translate } from '@/i18n';
import type { NumberFormats } from '@/i18n/numberFormats';

/** Plain text for a message to the wholesaler, with one line for each part. */
export function buildOrderListText(
  { parts, businessName }: { parts: Part[]; businessName: string },
  t: Translate,
  { formatInput }: NumberFormats,
): string {
  const heading = [t('parts.order.title'), businessName].filter(Boolean).join(' · ');
  const lines = parts.map((part) => {
    // Without grouping, because a reader in another country takes 1.000 for 1.
    const line = `${formatInput(calculateOrderQty(part))} × ${part.name}`;
    return part.code ? `${line} (${part.code})` : line;
  });
  return [heading, '', ...lines].join('\n');
}
