import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';

/** On a narrower screen, the title needs the room of the label "Saved". */
const MINIMUM_LABELED_WIDTH = 360;

export function SaveMark({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation();
  const color = hasFailed ? 'onHeaderDanger' : 'onHeaderSecondary';
  const label = t(hasFailed ? 'jobs.notSaved' : 'common.saved');
  const { width, fontScale } = useWindowDimensions();
  const showsLabel = hasFailed || width / fontScale >= MINIMUM_LABELED_WIDTH;
  return (
    <Row gap="xs" accessible role="status" aria-label={label} aria-live="polite">
      <Icon name={hasFailed ? 'alert-circle' : 'checkmark'} size={16} color={color} />
      {showsLabel && (
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      )}
    </Row>
  );
}
