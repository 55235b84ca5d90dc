import type { StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/device/deviceAdapters';

import type { SliderScale, ToolsState } from '../toolsStore';
import { findNearestDetent, type SliderModel } from './sliderModel';

/** A fling passes detents faster than a motor can play them apart. */
const MINIMUM_HAPTIC_INTERVAL_MS = 45;

/** The JavaScript thread's side of a drag. */
export function createDragHandlers(
  model: SliderModel,
  store: StoreApi<ToolsState>,
  feedback: DeviceAdapters['feedback'],
) {
  let lastHapticTimeMs = -Infinity;

  function startDrag(activeScale: SliderScale) {
    store.setState({ activeScale, isDragging: true });
  }

  function followDrag(offset: number) {
    const state = store.getState();
    // A step button or a typed value has taken over from the fling.
    if (!state.isDragging) return;
    const gaugePressureBar = model.getGaugePressureBar(
      findNearestDetent(model, state.activeScale, offset),
    );
    if (gaugePressureBar === state.gaugePressureBar) return;

    store.setState({ gaugePressureBar });
    if (performance.now() - lastHapticTimeMs >= MINIMUM_HAPTIC_INTERVAL_MS) {
      lastHapticTimeMs = performance.now();
      feedback.playHaptic('selection');
    }
  }

  function endDrag(offset: number) {
    followDrag(offset);
    store.setState({ isDragging: false });
  }

  return { startDrag, followDrag, endDrag };
}
