import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';

export function SaveMark({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation();
  const color = hasFailed ? 'onHeaderDanger' : 'onHeaderSecondary';
  return (
    <Row gap="xs" aria-live="polite">
      <Icon name={hasFailed ? 'alert-circle' : 'checkmark'} size={16} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {t(hasFailed ? 'jobs.notSaved' : 'common.saved')}
      </AppText>
    </Row>
  );
}
