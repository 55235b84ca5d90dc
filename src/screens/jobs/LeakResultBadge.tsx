import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { LeakCheckResult } from '@/domain/job';
import type { IconName, Tone } from '@/theme';

const APPEARANCES: Record<LeakCheckResult, { tone: Tone; icon: IconName }> = {
  noLeak: { tone: 'success', icon: 'shield-checkmark' },
  leakFound: { tone: 'danger', icon: 'water' },
  leakRepaired: { tone: 'warning', icon: 'build' },
};

export function LeakResultBadge({ result }: { result: LeakCheckResult }) {
  const { t } = useTranslation();
  return <Badge label={t(`jobs.leakResult.${result}`)} {...APPEARANCES[result]} />;
}
