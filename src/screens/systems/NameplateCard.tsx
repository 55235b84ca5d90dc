import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { usePhotoPicker } from '@/components/usePhotoPicker';
import { formatProductName, SYSTEM_FLAGS, type System } from '@/domain/system';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { saveNameplate } from '@/services/saveSystem';
import { spacing } from '@/theme';

import { CopySerialButton } from './CopySerialButton';
import { NameplateTile } from './NameplateTile';
import { WarrantyBadge } from './WarrantyBadge';

/** On a narrower screen the warranty badge goes under the photo. */
const MINIMUM_INLINE_BADGE_WIDTH = 375;

export function NameplateCard({ system }: { system: System }) {
  const { id: systemId, serial, nameplatePath, warrantyUntil } = system;
  const { t } = useTranslation();
  const context = useServiceContext();
  const { pickPhotos } = usePhotoPicker();
  const addNameplate = useAction(async () => {
    const [path] = await pickPhotos({ selectionLimit: 1, target: { kind: 'nameplate', systemId } });
    if (path) await saveNameplate(context, systemId, path);
  });
  const flags = SYSTEM_FLAGS.filter((flag) => system[flag]);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MINIMUM_INLINE_BADGE_WIDTH * fontScale;
  const warrantyBadge = warrantyUntil !== null && <WarrantyBadge warrantyUntil={warrantyUntil} />;

  return (
    <Card>
      <Row>
        <NameplateTile
          path={nameplatePath}
          isLoading={addNameplate.isRunning}
          onAdd={addNameplate.run}
        />
        <Stack grow gap="xs">
          <AppText variant="cardTitle" role="heading">
            {formatProductName(system) || t('systems.nameplate.title')}
          </AppText>
          <Row gap="xs">
            <Stack grow>
              <AppText variant="caption" color="textSecondary">
                {serial ? t('systems.serialValue', { serial }) : t('systems.noSerial')}
              </AppText>
            </Stack>
            {serial !== '' && (
              <View style={styles.copyButton}>
                <CopySerialButton serial={serial} />
              </View>
            )}
          </Row>
          {!isNarrow && warrantyBadge && <Row>{warrantyBadge}</Row>}
        </Stack>
      </Row>
      {(flags.length > 0 || (isNarrow && warrantyBadge)) && (
        <Row gap="sm" wrap>
          {isNarrow && warrantyBadge}
          {flags.map((flag) => (
            <Badge key={flag} label={t(`systems.fields.${flag}`)} icon="checkmark" />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the card's padding and the text.
  copyButton: { marginRight: -spacing.md, marginVertical: -spacing.lg },
});
