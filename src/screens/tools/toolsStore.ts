import { createContext, useContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Session } from '@/database/connection';
import { getPreference, type Preference } from '@/database/preferences';
import { findRefrigerant } from '@/domain/refrigerants/catalog';

import type { QuantityName } from './conversions';

export type SliderScale = 'pressure' | 'temperature';

/** The part of the state that survives a restart. */
export interface SliderState {
  /** Shared by every tool. */
  refrigerantCode: string;
  /** As a gauge shows it, so that correcting the altitude keeps the reading. */
  gaugePressureBar: number;
  /** The scale that was last dragged or typed, which the step buttons follow. */
  activeScale: SliderScale;
}

interface LineInputs {
  gaugePressureBar: number | null;
  lineTemperatureC: number | null;
}

interface FgasInputs {
  isUnlisted: boolean;
  customGwp: number | null;
  chargeKg: number | null;
  hasLeakDetection: boolean;
  isHermeticallySealed: boolean;
  isResidential: boolean;
}

/** Inputs live here so that they stay while the user switches tools. */
export interface ToolsState extends SliderState {
  isDragging: boolean;
  superheat: LineInputs;
  subcooling: LineInputs;
  fgas: FgasInputs;
  /** In bar, °C, K and kg. */
  conversions: Record<QuantityName, number | null>;
  comparedCodes: string[];
}

export const SLIDER_PREFERENCE: Preference<SliderState> = {
  key: 'slider',
  defaultValue: { refrigerantCode: 'R-448A', gaugePressureBar: 2.6, activeScale: 'pressure' },
};

/** A backup from another version of the app can name a refrigerant that this one lacks. */
export async function loadSliderState(session: Session): Promise<SliderState> {
  const state = await getPreference(session, SLIDER_PREFERENCE);
  return findRefrigerant(state.refrigerantCode) ? state : SLIDER_PREFERENCE.defaultValue;
}

export function selectSliderState({
  refrigerantCode,
  gaugePressureBar,
  activeScale,
}: ToolsState): SliderState {
  return { refrigerantCode, gaugePressureBar, activeScale };
}

export function createToolsStore(sliderState: SliderState): StoreApi<ToolsState> {
  return createStore<ToolsState>(() => ({
    ...sliderState,
    isDragging: false,
    superheat: { gaugePressureBar: null, lineTemperatureC: null },
    subcooling: { gaugePressureBar: null, lineTemperatureC: null },
    fgas: {
      isUnlisted: false,
      customGwp: null,
      chargeKg: null,
      hasLeakDetection: false,
      isHermeticallySealed: false,
      isResidential: false,
    },
    conversions: { pressure: 1, temperature: 0, temperatureDifference: 1, mass: 1 },
    comparedCodes: [],
  }));
}

export const ToolsStoreContext = createContext<StoreApi<ToolsState> | null>(null);

export function useToolsStore(): StoreApi<ToolsState> {
  const store = useContext(ToolsStoreContext);
  if (!store) throw new Error('useToolsStore was called outside ToolsStoreContext');
  return store;
}

export function useToolsState<Value>(select: (state: ToolsState) => Value): Value {
  return useStore(useToolsStore(), select);
}
