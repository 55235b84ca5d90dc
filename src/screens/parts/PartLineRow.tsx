import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { addQuantities, isPositiveQty, type PartLine, subtractQuantities } from '@/domain/part';
import { useAction } from '@/hooks/useAction';
import { useFormats } from '@/stores/profileStore';
import { sizes, spacing } from '@/theme';

import { QtySheet } from './QtySheet';

const MINIMUM_TEXT_WIDTH = 120;

interface PartLineRowProps {
  line: PartLine;
  /** Follows the part's code. */
  detail?: string;
  /** Shown under the detail. */
  children?: ReactNode;
  /** A `qty` of 0 or less removes the line. */
  onChangeQty(qty: string): Promise<void>;
}

/** A line whose quantity the user steps or types. */
export function PartLineRow({ line, detail, children, onChangeQty }: PartLineRowProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormats();
  const { fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeQty = useAction(onChangeQty);
  const { name } = line;
  const qty = formatQuantity(line.qty);
  const decrementedQty = subtractQuantities(line.qty, '1');
  const canDecrement = isPositiveQty(decrementedQty);

  return (
    <Row wrap gap="sm" justify="flex-end" style={styles.row}>
      <Stack style={[styles.text, { flexBasis: MINIMUM_TEXT_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {[line.code, detail].filter(Boolean).join(' · ')}
        </AppText>
        {children}
      </Stack>
      <Row style={styles.stepper}>
        <IconButton
          icon={canDecrement ? 'remove' : 'trash-outline'}
          label={t(canDecrement ? 'parts.line.decrement' : 'parts.line.remove', { name })}
          onPress={() => changeQty.run(decrementedQty)}
        />
        <Touchable
          aria-label={t('parts.line.edit', { name, qty })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.qty}
        >
          <AppText variant="figure">{qty}</AppText>
        </Touchable>
        <IconButton
          icon="add"
          label={t('parts.line.increment', { name })}
          onPress={() => changeQty.run(addQuantities(line.qty, '1'))}
        />
      </Row>
      {isSheetOpen && (
        <QtySheet
          title={name}
          label={t('parts.line.qty')}
          hint={t('parts.line.qtyHint')}
          initialQty={line.qty}
          onSave={onChangeQty}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  stepper: { gap: 0 },
  qty: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
