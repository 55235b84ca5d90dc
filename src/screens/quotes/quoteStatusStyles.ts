import type { QuoteStatus } from '@/domain/quote';
import type { IconName, Tone } from '@/theme';

export const QUOTE_STATUS_STYLES: Record<QuoteStatus | 'expired', { icon: IconName; tone: Tone }> =
  {
    draft: { icon: 'create', tone: 'neutral' },
    sent: { icon: 'paper-plane', tone: 'info' },
    expired: { icon: 'time', tone: 'warning' },
    accepted: { icon: 'checkmark-circle', tone: 'success' },
    rejected: { icon: 'close-circle', tone: 'danger' },
  };
