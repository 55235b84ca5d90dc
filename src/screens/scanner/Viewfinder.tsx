import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

const CORNER_SIZE = 32;
const STROKE_WIDTH = 4;

/** Four corner marks that fill the free space of their parent, up to a label's proportions. */
export function Viewfinder() {
  const styles = useStyles();
  return (
    <View style={styles.frame} aria-hidden>
      <View style={[styles.corner, { top: 0, left: 0 }]} />
      <View style={[styles.corner, { top: 0, right: 0, transform: [{ rotate: '90deg' }] }]} />
      <View style={[styles.corner, { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] }]} />
      <View style={[styles.corner, { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, width: '76%', maxWidth: 300, minHeight: 2 * CORNER_SIZE, maxHeight: 200 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: radius.control,
    borderColor: colors.onHeader,
  },
}));
