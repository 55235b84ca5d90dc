import type { CalendarDate } from './calendarDate';
import { calculateQuoteTotals, roundAmount } from './quoteTotals';

export const QUOTE_STATUSES = ['draft', 'sent', 'accepted', 'rejected'] as const;
export const QUOTE_UNITS = ['piece', 'kg', 'm', 'l', 'lump'] as const;

export const DEFAULT_VALIDITY_DAYS = 30;
export const MAXIMUM_QUOTE_LINE_COUNT = 200;
/** `Intl` formats doubles, which hold 15 digits: 12 before the point and up to 3 after it. */
const MAXIMUM_QUOTE_TOTAL = 1e12;

export type QuoteStatus = (typeof QUOTE_STATUSES)[number];
export type QuoteUnit = (typeof QUOTE_UNITS)[number];

/** Quantities, hours and prices are exact decimals. */
export interface QuoteLine {
  id: string;
  kind: 'item' | 'labour' | 'refrigerant' | 'part';
  description: string;
  /** Labour ignores `unit` and `qty`: it is priced per worker and hour. */
  unit: QuoteUnit;
  qty: string;
  /** `null` until the user has given a price in the quote's currency. */
  unitPrice: string | null;
  workers: number | null;
  hours: string | null;
  /** `null` for other kinds, and after the part is deleted. */
  partId: string | null;
}

/** The fields that the editor saves on every change. */
export interface QuoteDraft {
  customerId: string;
  systemId: string | null;
  status: QuoteStatus;
  subject: string;
  currency: string;
  calloutFee: string;
  taxPct: string;
  validUntil: CalendarDate;
  notes: string;
  lines: QuoteLine[];
}

export interface Quote extends QuoteDraft {
  id: string;
  number: string;
  issueDate: CalendarDate;
  /** The job whose fault notes started the quote. */
  sourceJobId: string | null;
  /** The job that the accepted quote started. */
  startedJobId: string | null;
}

export type QuoteRates = Pick<QuoteDraft, 'calloutFee' | 'taxPct'>;
export type QuoteLineFields = Pick<QuoteLine, 'kind'> & Partial<Omit<QuoteLine, 'id'>>;

export function createQuoteLine(id: string, fields: QuoteLineFields): QuoteLine {
  const isLabour = fields.kind === 'labour';
  return {
    id,
    description: '',
    unit: fields.kind === 'refrigerant' ? 'kg' : 'piece',
    qty: '1',
    unitPrice: null,
    workers: isLabour ? 1 : null,
    hours: isLabour ? '1' : null,
    partId: null,
    ...fields,
  };
}

export function findMissingField(line: QuoteLine): 'description' | 'unitPrice' | null {
  if (line.description.trim() === '') return 'description';
  return line.unitPrice === null ? 'unitPrice' : null;
}

export function isLineBlank({ description, unitPrice }: QuoteLine): boolean {
  return description.trim() === '' && unitPrice === null;
}

export function hasCalloutFee({ calloutFee }: Pick<QuoteDraft, 'calloutFee'>): boolean {
  return Number(calloutFee) > 0;
}

export function hasAmounts(quote: QuoteDraft): boolean {
  return hasCalloutFee(quote) || quote.lines.some(({ unitPrice }) => unitPrice !== null);
}

/** Why the quote cannot go to the customer yet, or `null` if it can. */
export function findPrintBlocker(
  quote: QuoteDraft,
): 'empty' | 'incompleteLine' | 'totalTooLarge' | null {
  if (quote.lines.length === 0 && !hasCalloutFee(quote)) return 'empty';
  if (quote.lines.some(findMissingField)) return 'incompleteLine';
  return Number(calculateQuoteTotals(quote).total) >= MAXIMUM_QUOTE_TOTAL ? 'totalTooLarge' : null;
}

/** A sent quote shows as expired after its last valid day. */
export function getDisplayStatus(
  { status, validUntil }: Pick<QuoteDraft, 'status' | 'validUntil'>,
  today: CalendarDate,
): QuoteStatus | 'expired' {
  return status === 'sent' && validUntil < today ? 'expired' : status;
}

/**
 * Nothing is converted. With `keepsAmounts` the typed amounts stay as they are; a stock part's
 * price is cleared either way, because it came in the previous currency.
 */
export function buildCurrencyChange(
  quote: QuoteDraft,
  currency: string,
  keepsAmounts: boolean,
): Pick<QuoteDraft, 'currency' | 'calloutFee' | 'lines'> {
  return {
    currency,
    calloutFee: keepsAmounts ? roundAmount(quote.calloutFee, currency) : '0',
    lines: quote.lines.map((line) =>
      keepsAmounts && line.kind !== 'part' ? line : { ...line, unitPrice: null },
    ),
  };
}

export function moveLine(lines: QuoteLine[], line: QuoteLine, targetIndex: number): QuoteLine[] {
  const otherLines = lines.filter(({ id }) => id !== line.id);
  return [...otherLines.slice(0, targetIndex), line, ...otherLines.slice(targetIndex)];
}
