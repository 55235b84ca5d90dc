import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';

/** A caption that wraps between its values, so that a serial number does not break at a hyphen. */
export function SystemDetails({ values }: { values: string[] }) {
  const filledValues = values.filter(Boolean);
  if (filledValues.length === 0) return null;
  return (
    <Row wrap gap="xs" style={{ rowGap: 0 }}>
      {filledValues.map((value, index) => (
        <AppText key={index} variant="caption" color="textSecondary" style={{ flexShrink: 1 }}>
          {index < filledValues.length - 1 ? `${value}\u00a0·` : value}
        </AppText>
      ))}
    </Row>
  );
}
