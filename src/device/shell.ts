import type { ThemeChoice } from '@/domain/profile';

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  currencyCode: string | null;
  /** 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
  /** `null` if the platform does not report it. */
  uses24HourClock: boolean | null;
}

/** The operating system around the app. Each `open` call resolves `false` if no app handles it. */
export interface Shell {
  getLocale(): DeviceLocale;
  openDialer(phoneNumber: string): Promise<boolean>;
  openDirections(address: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Consumes Android's back button until the returned function is called. */
  interceptBackButton(listener: () => void): () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Applies the choice to the system's own views, such as date dialogs and the keyboard. */
  setTheme(choice: ThemeChoice): void;
  hideSplashScreen(): void;
}

/** Feedback is best effort: these calls never throw. */
export interface Feedback {
  playHaptic(kind: 'selection' | 'success' | 'error'): void;
  playBeep(): void;
}
