import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { findRefrigerant, isBlend } from '@/domain/refrigerants/catalog';
import { spacing } from '@/theme';

import { AdjustableRuler } from './AdjustableRuler';
import { RulerMarker } from './RulerMarker';
import { RulerScales } from './RulerScales';
import type { SliderModel } from './sliderModel';
import { useRulerDrag } from './useRulerDrag';

interface RulerProps {
  model: SliderModel;
  /** The enclosing scroll view, which must wait while the ruler is touched. */
  scrollRef: RefObject<ScrollView | null>;
}

export function Ruler({ model, scrollRef }: RulerProps) {
  const { t } = useTranslation();
  const { offset, gestures } = useRulerDrag(model, scrollRef);
  const translation = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const refrigerant = findRefrigerant(model.refrigerantCode);
  const unit = model.temperature.measure.symbol;

  return (
    <Card style={styles.card}>
      <Row gap="xs" align="flex-start" justify="space-between" style={styles.units}>
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {model.pressure.measure.symbol}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={1.2}
          style={styles.temperatureUnit}
        >
          {refrigerant && isBlend(refrigerant) ? t('tools.slider.dewUnit', { unit }) : unit}
        </AppText>
      </Row>
      <AdjustableRuler model={model}>
        <Animated.View aria-hidden style={[styles.scales, translation]}>
          <RulerScales model={model} />
        </Animated.View>
        <RulerMarker />
        <View style={[StyleSheet.absoluteFill, styles.touchAreas]}>
          <GestureDetector gesture={gestures.pressure}>
            <View collapsable={false} style={styles.touchArea} />
          </GestureDetector>
          <GestureDetector gesture={gestures.temperature}>
            <View collapsable={false} style={styles.touchArea} />
          </GestureDetector>
        </View>
      </AdjustableRuler>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '41%',
    minWidth: 132,
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
  },
  units: { paddingHorizontal: spacing.md },
  temperatureUnit: { flexShrink: 1 },
  // At offset 0 the bottom of the table is under the marker.
  scales: { position: 'absolute', left: 0, right: 0, bottom: '50%' },
  touchAreas: { flexDirection: 'row' },
  touchArea: { flex: 1 },
});
