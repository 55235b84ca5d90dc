import { createPart } from '@/services/savePart';

export const DRIER_BARCODE = '4006381333931';

export function buildPartDetails(overrides = {}) {
  return {
    code: '',
    barcode: null,
    name: 'Filter drier',
    unitPrice: '14.5',
    currency: 'EUR',
    minQty: '0',
    ...overrides,
  };
}

export function addPart(context, { qty = '0', ...overrides } = {}) {
  return createPart(context, buildPartDetails(overrides), qty);
}
