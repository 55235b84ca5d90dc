import { createContext } from 'react';
import type { TextInput } from 'react-native';

export interface SheetState {
  /** `false` until the native modal is on screen. */
  isShown: boolean;
  onInputFocus?(input: TextInput | null): void;
}

/** `null` outside a `Sheet`. */
export const SheetContext = createContext<SheetState | null>(null);
