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
