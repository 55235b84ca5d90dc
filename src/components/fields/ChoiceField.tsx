import type { ComponentProps } from 'react';

import { AppText } from '../AppText';
import { ChipGroup } from '../ChipGroup';
import { Stack } from '../Stack';

type ChoiceFieldProps<Value> = ComponentProps<typeof ChipGroup<Value>> & { error?: string };

/** A `ChipGroup` with a visible label. */
export function ChoiceField<Value>({ error, ...groupProps }: ChoiceFieldProps<Value>) {
  return (
    <Stack>
      <AppText variant="label" color="textSecondary">
        {groupProps.label}
      </AppText>
      <ChipGroup {...groupProps} />
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </Stack>
  );
}
