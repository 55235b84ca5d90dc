import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '@/stores/profileStore';

import { useToolsState } from '../toolsStore';
import { listReadouts } from './readouts';
import type { SliderModel } from './sliderModel';
import { describeTableEnd } from './tableEnd';
import { useStepSlider } from './useStepSlider';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Presents the ruler to screen readers as one adjustable control. */
export function AdjustableRuler({ model, children }: { model: SliderModel; children: ReactNode }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const stepSlider = useStepSlider(model);
  const gaugePressureBar = useToolsState((state) => state.gaugePressureBar);
  const offset = Math.round(model.getPressureOffset(gaugePressureBar));

  const phrases = listReadouts(model.refrigerantCode, gaugePressureBar, t, formats).map(
    ({ label, valueText }) => `${label} ${valueText}`,
  );
  if (offset === 0 || offset === model.length) {
    phrases.push(
      describeTableEnd(model.refrigerantCode, offset === 0 ? 'lower' : 'upper', t, formats),
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('tools.slider.name')}
      aria-valuemin={0}
      aria-valuemax={model.length}
      aria-valuenow={offset}
      aria-valuetext={phrases.join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        stepSlider(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.viewport}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
