import { View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** A column whose children are `gap` apart. */
export function Stack({ gap, grow = false, style, ...viewProps }: StackProps) {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: spacing[gap] }, grow && { flex: 1, minWidth: 0 }, style]}
    />
  );
}
