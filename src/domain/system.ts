import type { CalendarDate } from './calendarDate';

export const MAXIMUM_CHARGE_KG = 10_000;

export interface SystemFields {
  label: string;
  brand: string;
  model: string;
  serial: string;
  /** A catalog code, the typed name of an unlisted refrigerant, or empty if unknown. */
  refrigerantCode: string;
  /** The GWP of an unlisted refrigerant. */
  customGwp: number | null;
  /** The nominal charge; `null` if unknown. */
  chargeKg: number | null;
  hasLeakDetection: boolean;
  isHermeticallySealed: boolean;
  isResidential: boolean;
  warrantyUntil: CalendarDate | null;
}

export interface System extends SystemFields {
  id: string;
  customerId: string;
  nameplatePath: string | null;
}

export const EMPTY_SYSTEM_FIELDS: SystemFields = {
  label: '',
  brand: '',
  model: '',
  serial: '',
  refrigerantCode: '',
  customGwp: null,
  chargeKg: null,
  hasLeakDetection: false,
  isHermeticallySealed: false,
  isResidential: false,
  warrantyUntil: null,
};
