import { useServiceContext } from '@/hooks/useServiceContext';

import { useToolsStore } from '../toolsStore';
import { findNextDetent, type SliderModel } from './sliderModel';

/** Gives a function that moves the slider one detent up or down its active scale. */
export function useStepSlider(model: SliderModel): (direction: 1 | -1) => void {
  const store = useToolsStore();
  const { feedback } = useServiceContext().device;
  return (direction) => {
    const { gaugePressureBar, activeScale } = store.getState();
    const offset = findNextDetent(
      model,
      activeScale,
      model.getPressureOffset(gaugePressureBar),
      direction,
    );
    store.setState({ gaugePressureBar: model.getGaugePressureBar(offset), isDragging: false });
    feedback.playHaptic('selection');
  };
}
