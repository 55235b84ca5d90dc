import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

/** Controls that scroll sideways instead of wrapping, to leave the height to the slider or table. */
export function ScrollingRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.lg,
  },
  content: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: spacing.lg },
});
