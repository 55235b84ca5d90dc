import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { LeakCheckResult, RefrigerantMovement } from '@/domain/job';
import type { LogbookEntry } from '@/domain/logbook';
import {
  describeCertificate,
  describeLeakCheckDetails,
  describeMovement,
  describeMovementDetails,
} from '@/i18n/logbookTexts';
import { useFormats } from '@/stores/profileStore';
import { type ColorName, type IconName, spacing } from '@/theme';

const RECORD_ICONS = {
  noLeak: { name: 'checkmark-circle', color: 'success' },
  leakFound: { name: 'alert-circle', color: 'danger' },
  leakRepaired: { name: 'build', color: 'warning' },
  added: { name: 'add-circle', color: 'info' },
  recovered: { name: 'remove-circle', color: 'textSecondary' },
} satisfies Record<
  LeakCheckResult | RefrigerantMovement['direction'],
  { name: IconName; color: ColorName }
>;

export function LogbookEntryRow({ entry }: { entry: LogbookEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { leakCheck, movements } = entry;
  const records = [
    leakCheck && {
      icon: RECORD_ICONS[leakCheck.result],
      title: t(`jobs.leakResult.${leakCheck.result}`),
      details: describeLeakCheckDetails(leakCheck, t),
    },
    ...movements.map((movement) => ({
      icon: RECORD_ICONS[movement.direction],
      title: describeMovement(movement, t, formats),
      details: describeMovementDetails(movement, t),
    })),
  ].filter((record) => record !== null);
  const technicianDetails = [entry.technicianName, describeCertificate(entry, t)].filter(Boolean);

  return (
    <Touchable
      onPress={() => navigation.navigate('Job', { jobId: entry.id })}
      style={{ gap: spacing.sm, paddingVertical: spacing.md }}
    >
      <Row>
        <Stack grow gap="xs">
          <Row wrap gap="sm">
            <AppText variant="cardTitle">{formats.formatDate(entry.doneDate)}</AppText>
            <Badge label={t(`jobs.kind.${entry.kind}`)} />
          </Row>
          <Row wrap gap="sm" style={{ rowGap: 0 }}>
            {technicianDetails.map((detail, index) => (
              <AppText key={index} variant="caption" color="textSecondary">
                {detail}
              </AppText>
            ))}
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      {records.map(({ icon, title, details }, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon {...icon} size={20} />
          <Stack grow>
            <AppText variant="bodyStrong">{title}</AppText>
            {details !== '' && (
              <AppText variant="caption" color="textSecondary">
                {details}
              </AppText>
            )}
          </Stack>
        </Row>
      ))}
    </Touchable>
  );
}
