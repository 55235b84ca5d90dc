import Big from 'big.js';

export const MAXIMUM_STOCK_QTY = 1_000_000;
export const MAXIMUM_UNIT_PRICE = 1_000_000_000;
export const QTY_FRACTION_DIGITS = 3;
export const MINIMUM_POSITIVE_QTY = 1 / 10 ** QTY_FRACTION_DIGITS;
export const UNIT_PRICE_FRACTION_DIGITS = 4;

/** Everything but the quantity, which only a stock movement changes. Numbers are exact decimals. */
export interface PartDetails {
  /** Unique ignoring case, unless empty. */
  code: string;
  /** Unique under `normalizeBarcode`. */
  barcode: string | null;
  name: string;
  unitPrice: string | null;
  /** The ISO 4217 code of `unitPrice`. */
  currency: string;
  minQty: string;
}

export interface Part extends PartDetails {
  id: string;
  qty: string;
}

export type StockMovementKind = 'stockIn' | 'job' | 'correction';

export interface StockMovement {
  id: string;
  kind: StockMovementKind;
  createdAt: string;
  qtyChange: string;
  qtyAfter: string;
  /** The fields below are `null` for other kinds, and after the job is deleted. */
  jobId: string | null;
  customerName: string | null;
  systemLabel: string | null;
}

/** A quantity of one part, in a job or in the stock-in tally. */
export interface PartLine {
  id: string;
  code: string;
  name: string;
  qty: string;
  /** The part's current stock, or `null` after the part is deleted. */
  stockQty: string | null;
}

export type StockStatus = 'sufficient' | 'low' | 'out';

/** A quantity of 0 with a minimum of 0 is sufficient: price lists hold parts that nobody stocks. */
export function getStockStatus({ qty, minQty }: Pick<Part, 'qty' | 'minQty'>): StockStatus {
  if (Big(qty).gte(minQty)) return 'sufficient';
  return Big(qty).gt(0) ? 'low' : 'out';
}

export function addQuantities(firstQty: string, secondQty: string): string {
  return Big(firstQty).plus(secondQty).toFixed();
}

export function subtractQuantities(minuend: string, subtrahend: string): string {
  return Big(minuend).minus(subtrahend).toFixed();
}

export function isPositiveQty(qty: string): boolean {
  return Big(qty).gt(0);
}

export function isNegativeQty(qty: string): boolean {
  return Big(qty).lt(0);
}

/** The quantity that brings a part back to its minimum. */
export function calculateOrderQty({ qty, minQty }: Pick<Part, 'qty' | 'minQty'>): string {
  return subtractQuantities(minQty, qty);
}
