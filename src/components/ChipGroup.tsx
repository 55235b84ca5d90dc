import { spacing } from '@/theme';

import { Chip } from './Chip';
import { Row } from './Row';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among a few, as chips that wrap. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={{ columnGap: spacing.sm, rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
