import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FavouriteButton } from '@/components/FavouriteButton';
import { Icon } from '@/components/Icon';
import { RefrigerantPicker } from '@/components/RefrigerantPicker';
import { Row } from '@/components/Row';
import { SafetyClassBadge } from '@/components/SafetyClassBadge';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { findRefrigerant } from '@/domain/refrigerants/catalog';
import { useFavouriteRefrigerants } from '@/hooks/useFavouriteRefrigerants';
import { describeGwp } from '@/i18n/refrigerantText';
import { useFormats } from '@/stores/profileStore';
import { sizes, spacing } from '@/theme';

import { GlideCaption } from './GlideCaption';
import { useToolsState, useToolsStore } from './toolsStore';

interface RefrigerantCardProps {
  /** The F-gas calculator also works from a typed GWP. */
  allowsUnlisted?: boolean;
  /** The glide is otherwise the one at atmospheric pressure. */
  followsSlider?: boolean;
}

/** The refrigerant that the tools share. A tap opens the picker. */
export function RefrigerantCard({
  allowsUnlisted = false,
  followsSlider = false,
}: RefrigerantCardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useToolsStore();
  const favourites = useFavouriteRefrigerants();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const refrigerant = useToolsState(({ refrigerantCode, fgas }) =>
    allowsUnlisted && fgas.isUnlisted ? null : findRefrigerant(refrigerantCode),
  );
  const title = refrigerant?.code ?? t('tools.picker.unlisted');

  function selectRefrigerant(code: string | null) {
    store.setState(({ refrigerantCode, fgas }) => ({
      refrigerantCode: code ?? refrigerantCode,
      fgas: { ...fgas, isUnlisted: code === null },
    }));
    setIsPickerOpen(false);
  }

  return (
    <>
      <Card style={styles.card}>
        <Touchable
          accessibilityHint={t('tools.picker.open')}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
          style={styles.button}
        >
          <Stack style={styles.name}>
            <Row gap="xs">
              <AppText variant="figure" style={styles.title}>
                {title}
              </AppText>
              <Icon name="chevron-down" size={18} color="textSecondary" />
            </Row>
            {refrigerant && (
              <GlideCaption refrigerant={refrigerant} followsSlider={followsSlider} />
            )}
          </Stack>
          {refrigerant && (
            <Row gap="xs">
              <SafetyClassBadge safetyClass={refrigerant.safetyClass} />
              <Badge label={describeGwp(refrigerant.gwp, t, formats)} />
            </Row>
          )}
        </Touchable>
        {refrigerant && <FavouriteButton code={refrigerant.code} favourites={favourites} />}
      </Card>
      {isPickerOpen && (
        <RefrigerantPicker
          selectedCode={refrigerant?.code ?? null}
          onSelect={selectRefrigerant}
          onSelectUnlisted={allowsUnlisted ? () => selectRefrigerant(null) : undefined}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.primaryAction,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1, fontVariant: [] },
});
