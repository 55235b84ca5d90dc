import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View {...viewProps} style={[layout, style]} />;
}
