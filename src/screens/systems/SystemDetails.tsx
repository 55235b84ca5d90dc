import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { spacing } from '@/theme';

/** A caption that wraps between its values, so that a serial number does not break at a hyphen. */
export function SystemDetails({ values }: { values: string[] }) {
  const filledValues = values.filter(Boolean);
  if (filledValues.length === 0) return null;
  return (
    <Row wrap style={styles.row}>
      {filledValues.map((value, index) => (
        <AppText key={index} variant="caption" color="textSecondary" style={styles.value}>
          {index < filledValues.length - 1 ? `${value}\u00a0·` : value}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: spacing.xs },
  value: { flexShrink: 1 },
});
