import { AppText } from './AppText';
import { Stack } from './Stack';

export function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <Stack>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Stack>
  );
}
