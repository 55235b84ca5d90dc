/**
 * The ruler's offset lives on the UI thread, which moves the scales without React. The JavaScript
 * thread follows it, and writes the nearest detent to the store for the readouts.
 */
import { type RefObject, useEffect, useMemo } from 'react';
import { Gesture, type ScrollView } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useServiceContext } from '@/hooks/useServiceContext';

import { type SliderScale, useToolsStore } from '../toolsStore';
import { createDragHandlers } from './dragHandlers';
import type { SliderModel } from './sliderModel';

const SETTLE_DURATION_MS = 160;
const DECELERATION = 0.996;
/** Under the platforms' scroll thresholds, and small enough for a one-detent drag. */
const ACTIVATION_DISTANCE_DP = 2;
/** A release can report the velocity of the last movement, however long ago that was. */
const FLING_TIMEOUT_MS = 100;

export function useRulerDrag(model: SliderModel, scrollRef: RefObject<ScrollView | null>) {
  const store = useToolsStore();
  const { feedback } = useServiceContext().device;
  const offset = useSharedValue(model.getPressureOffset(store.getState().gaugePressureBar));
  const isMoving = useSharedValue(false);
  const lastMoveTimeMs = useSharedValue(0);
  const { startDrag, followDrag, endDrag } = useMemo(
    () => createDragHandlers(model, store, feedback),
    [model, store, feedback],
  );

  useEffect(() => {
    function getTargetOffset() {
      return model.getPressureOffset(store.getState().gaugePressureBar);
    }
    // A new refrigerant or unit redraws the scales, so the ruler jumps.
    isMoving.set(false);
    offset.set(getTargetOffset());
    function settleRuler(targetOffset: number, interruptsDrag: boolean) {
      'worklet';
      // A busy JavaScript thread can report the end of one drag after the next has started.
      if (isMoving.get() && !interruptsDrag) return;
      isMoving.set(false);
      offset.set(withTiming(targetOffset, { duration: SETTLE_DURATION_MS }));
    }
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.isDragging || state.refrigerantCode !== model.refrigerantCode) return;
      const hasNewPressure = state.gaugePressureBar !== previousState.gaugePressureBar;
      scheduleOnUI(settleRuler, getTargetOffset(), hasNewPressure);
    });
    return () => {
      unsubscribe();
      store.setState({ isDragging: false });
    };
  }, [model, store, offset, isMoving]);

  useAnimatedReaction(
    () => (isMoving.get() ? Math.round(offset.get()) : null),
    (roundedOffset, previousOffset) => {
      if (roundedOffset !== null && roundedOffset !== previousOffset)
        scheduleOnRN(followDrag, roundedOffset);
    },
    [followDrag],
  );

  const { length } = model;
  const gestures = useMemo(() => {
    function stopMoving() {
      'worklet';
      isMoving.set(false);
      scheduleOnRN(endDrag, offset.get());
    }

    const createPan = (scale: SliderScale) =>
      Gesture.Pan()
        .withTestId(`${scale}Scale`)
        .activeOffsetY([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
        .blocksExternalGesture(scrollRef as RefObject<never>)
        .onBegin(() => {
          if (isMoving.get()) cancelAnimation(offset);
        })
        .onStart(() => {
          isMoving.set(true);
          scheduleOnRN(startDrag, scale);
        })
        .onChange(({ changeY }) => {
          // A step button can clear this while a finger is still on the ruler.
          isMoving.set(true);
          lastMoveTimeMs.set(Date.now());
          offset.set(Math.min(Math.max(offset.get() + changeY, 0), length));
        })
        .onFinalize(({ velocityY }, isReleased) => {
          if (!isMoving.get()) return;
          const hasPaused = Date.now() - lastMoveTimeMs.get() > FLING_TIMEOUT_MS;
          if (!isReleased || hasPaused) return stopMoving();
          offset.set(
            withDecay(
              { velocity: velocityY, deceleration: DECELERATION, clamp: [0, length] },
              (isFinished) => {
                if (isFinished) stopMoving();
              },
            ),
          );
        });

    return { pressure: createPan('pressure'), temperature: createPan('temperature') };
  }, [length, offset, isMoving, lastMoveTimeMs, scrollRef, startDrag, endDrag]);

  return { offset, gestures };
}
