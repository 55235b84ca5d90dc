import type { CalendarDate } from './calendarDate';

export const MAXIMUM_CHARGE_KG = 10_000;
/** Above the GWP of every refrigerant; SF₆, the highest regulated gas, has 24,300. */
export const MAXIMUM_GWP = 30_000;

export const SYSTEM_FLAGS = ['hasLeakDetection', 'isHermeticallySealed', 'isResidential'] as const;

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

/** Brand and model, or an empty string if both are unknown. */
export function formatProductName({ brand, model }: Pick<SystemFields, 'brand' | 'model'>): string {
  return `${brand} ${model}`.trim();
}

/** The next unused label in the series of `label`: "Cabinet 07" gives "Cabinet 08". */
export function buildDuplicateLabel(label: string, usedLabels: readonly string[]): string {
  const [, prefix = `${label} `, digits = '1'] = /^(.*\D|)(\d{1,6})$/.exec(label) ?? [];
  const used = new Set(usedLabels);
  for (let number = Number(digits) + 1; ; number++) {
    const candidate = prefix + String(number).padStart(digits.length, '0');
    if (!used.has(candidate)) return candidate;
  }
}
