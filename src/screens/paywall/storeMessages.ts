import type { RestoreResult } from '@/device/billing';
import type { Translate } from '@/i18n';
import type { IconName, Tone } from '@/theme';

export type StoreOutcome = Exclude<RestoreResult, 'cancelled'>;

const OUTCOME_STYLES: Record<StoreOutcome, { icon: IconName; tone: Tone }> = {
  purchased: { icon: 'checkmark-circle', tone: 'success' },
  pending: { icon: 'time', tone: 'info' },
  notOwned: { icon: 'information-circle', tone: 'info' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** The props of a notice, an alert or an empty state that reports `outcome`. */
export function describeStoreOutcome(outcome: StoreOutcome, t: Translate) {
  return {
    ...OUTCOME_STYLES[outcome],
    title: t(`paywall.outcome.${outcome}.title`),
    message: t(`paywall.outcome.${outcome}.message`),
  };
}
