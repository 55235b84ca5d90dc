export interface CustomerFields {
  name: string;
  businessType: string;
  address: string;
  phone: string;
  email: string;
  openingHours: string;
  accessNotes: string;
  contactName: string;
  contactPhone: string;
}

export interface Customer extends CustomerFields {
  id: string;
}

export const EMPTY_CUSTOMER_FIELDS: CustomerFields = {
  name: '',
  businessType: '',
  address: '',
  phone: '',
  email: '',
  openingHours: '',
  accessNotes: '',
  contactName: '',
  contactPhone: '',
};

/** The first letter or digit of the first two words. */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').split(/\s+/);
  const initials = words.flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
