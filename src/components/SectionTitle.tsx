import { spacing } from '@/theme';

import { AppText } from './AppText';

/** A heading between cards. */
export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      role="heading"
      style={{ marginTop: spacing.xs, marginHorizontal: spacing.xs }}
    >
      {title}
    </AppText>
  );
}
