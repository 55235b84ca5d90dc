import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

interface HeaderChipRowProps {
  label: string;
  gap?: number;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A single choice among chips that scroll to the edges of a screen's header. */
export function HeaderChipRow({ label, gap = spacing.sm, ref, children }: HeaderChipRowProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={{ gap, paddingHorizontal: spacing.lg }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
