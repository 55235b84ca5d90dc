import { useTranslation } from 'react-i18next';

import type { SafetyClass } from '@/domain/refrigerants/catalog';
import type { IconName, Tone } from '@/theme';

import { Badge } from './Badge';
import { Row } from './Row';

const APPEARANCES: Record<SafetyClass, { tone: Tone; icon?: IconName }> = {
  A1: { tone: 'success' },
  A2L: { tone: 'warning', icon: 'flame' },
  A2: { tone: 'warning', icon: 'flame' },
  A3: { tone: 'danger', icon: 'flame' },
  B1: { tone: 'danger', icon: 'skull' },
  B2L: { tone: 'danger', icon: 'skull' },
};

export function SafetyClassBadge({ safetyClass }: { safetyClass: SafetyClass }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('tools.safetyClass', { safetyClass })}>
      <Badge label={safetyClass} {...APPEARANCES[safetyClass]} />
    </Row>
  );
}
