import Big from 'big.js';

import { getMinorUnitDigits } from './currency';
import type { QuoteLine } from './quote';

export type PricedLine = Pick<QuoteLine, 'kind' | 'unit' | 'qty' | 'unitPrice'> &
  Partial<Pick<QuoteLine, 'workers' | 'hours'>>;

export interface PricedQuote {
  currency: string;
  lines: readonly PricedLine[];
  calloutFee: string;
  taxPct: string;
}

/** Decimal strings with exactly the currency's number of decimals. */
export interface QuoteTotals {
  /** The lines plus the call-out fee. */
  subtotal: string;
  tax: string;
  total: string;
}

/** Rounds half up to the currency's minor units. */
export function roundAmount(amount: Big.BigSource, currency: string): string {
  return Big(amount).toFixed(getMinorUnitDigits(currency), Big.roundHalfUp);
}

function parsePositiveFactor(name: string, value: string | number | null | undefined): Big {
  const factor = Big(value ?? 0);
  if (factor.lte(0)) throw new RangeError(`${name}=${value} must be greater than 0`);
  return factor;
}

function calculateBilledQty({ kind, unit, qty, workers, hours }: PricedLine): Big {
  if (kind === 'labour') {
    return parsePositiveFactor('workers', workers).times(parsePositiveFactor('hours', hours));
  }
  return unit === 'lump' ? Big(1) : parsePositiveFactor('qty', qty);
}

/** A line without a price counts as 0. */
export function calculateLineAmount(line: PricedLine, currency: string): string {
  return roundAmount(calculateBilledQty(line).times(line.unitPrice ?? 0), currency);
}

/** Each line is rounded first, so the printed lines add up. Tax applies once, to the subtotal. */
export function calculateQuoteTotals(quote: PricedQuote): QuoteTotals {
  const { currency, lines, calloutFee, taxPct } = quote;
  const subtotal = lines.reduce(
    (sum, line) => sum.plus(calculateLineAmount(line, currency)),
    Big(roundAmount(calloutFee, currency)),
  );
  const tax = roundAmount(subtotal.times(taxPct).times('0.01'), currency);
  return {
    subtotal: roundAmount(subtotal, currency),
    tax,
    total: roundAmount(subtotal.plus(tax), currency),
  };
}
