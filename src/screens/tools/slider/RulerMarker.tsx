import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, radius, useTheme } from '@/theme';

/** The fixed marker over the scales, and the fade at both edges. */
export function RulerMarker() {
  const styles = useStyles();
  const { colors } = useTheme();
  const transparentSurface = `${colors.surface}00`;
  const renderArrow = (path: string) => (
    <Svg width={8} height={14}>
      <Path d={path} fill={colors.accent} />
    </Svg>
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <LinearGradient colors={[colors.surface, transparentSurface]} style={styles.fade} />
      <View style={styles.band}>
        {renderArrow('M0 0L8 7L0 14z')}
        <View style={styles.line} />
        {renderArrow('M8 0L0 7L8 14z')}
      </View>
      <LinearGradient colors={[transparentSurface, colors.surface]} style={styles.fade} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { justifyContent: 'space-between' },
  fade: { height: 36 },
  band: {
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.accentTint,
  },
  line: { width: 44, height: 3, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
