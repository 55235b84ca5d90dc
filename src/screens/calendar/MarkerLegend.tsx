import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { MARKER_KINDS } from '@/domain/calendarMonth';
import { spacing } from '@/theme';

import { Marker } from './Marker';

export function MarkerLegend() {
  const { t } = useTranslation();
  return (
    <Row wrap justify="center" style={{ rowGap: spacing.xs, marginBottom: spacing.md }}>
      {MARKER_KINDS.map((kind) => (
        <Row key={kind} gap="xs">
          <Marker kind={kind} size={10} />
          <AppText variant="badge" color="textSecondary">
            {t(`calendar.marker.${kind}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
