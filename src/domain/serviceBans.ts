// Regulation (EU) 2024/573 Art. 13 and 2024/590 Art. 4. See docs/fgas-rules.md.
import type { CalendarDate } from './calendarDate';
import { findRefrigerant } from './refrigerants/catalog';

export type ServiceBanScope =
  'allEquipment' | 'refrigeration' | 'airConditioning' | 'stationaryRefrigeration';

export interface ServiceBan {
  scope: ServiceBanScope;
  /** `null` for the ban on ozone-depleting gas, which predates both Regulations. */
  startDate: CalendarDate | null;
  isInForce: boolean;
  /** Whether reclaimed or recycled gas may be used on the given date. */
  allowsReclaimedGas: boolean;
  /** The first day without that exception; `null` if it has no end or never existed. */
  exceptionEndDate: CalendarDate | null;
}

const OZONE_BAN: ServiceBan = {
  scope: 'allEquipment',
  startDate: null,
  isInForce: true,
  allowsReclaimedGas: false,
  exceptionEndDate: null,
};

const GWP_BANS = [
  {
    scope: 'refrigeration',
    minimumGwp: 2500,
    gwpLimit: Infinity,
    startDate: '2025-01-01',
    exceptionEndDate: '2030-01-01',
  },
  {
    scope: 'airConditioning',
    minimumGwp: 2500,
    gwpLimit: Infinity,
    startDate: '2026-01-01',
    exceptionEndDate: '2032-01-01',
  },
  // From GWP 2500 the stricter refrigeration ban covers the same equipment.
  {
    scope: 'stationaryRefrigeration',
    minimumGwp: 750,
    gwpLimit: 2500,
    startDate: '2032-01-01',
    exceptionEndDate: null,
  },
] as const;

/** The current and future bans on servicing with a gas, as they stand on `date`. */
export function listServiceBans({
  refrigerantCode,
  customGwp,
  date,
}: {
  refrigerantCode: string;
  /** Used only if `refrigerantCode` is not listed. */
  customGwp?: number | null;
  date: CalendarDate;
}): ServiceBan[] {
  const refrigerant = findRefrigerant(refrigerantCode);
  if (refrigerant && refrigerant.ozoneDepletingMassFraction > 0) return [OZONE_BAN];

  const gwp = refrigerant?.gwp ?? customGwp ?? 0;
  return GWP_BANS.filter(({ minimumGwp, gwpLimit }) => gwp >= minimumGwp && gwp < gwpLimit).map(
    ({ scope, startDate, exceptionEndDate }) => ({
      scope,
      startDate,
      isInForce: date >= startDate,
      allowsReclaimedGas: exceptionEndDate === null || date < exceptionEndDate,
      exceptionEndDate,
    }),
  );
}
