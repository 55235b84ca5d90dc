import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '@/components/ContactButtons';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { Customer } from '@/domain/customer';

import { DetailRow } from './DetailRow';

/** The header can truncate a longer name, so the card repeats it in full. */
const MAXIMUM_HEADER_NAME_LENGTH = 40;

export function CustomerContactCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, address, phone, contactName, contactPhone } = customer;
  const contact = [contactName, contactPhone].filter(Boolean).join('\n');
  const rows = [
    { field: 'name', value: name.length > MAXIMUM_HEADER_NAME_LENGTH ? name : '', action: null },
    {
      field: 'address',
      value: address,
      action: <ContactButtons name={name} phone="" address={address} />,
    },
    {
      field: 'phone',
      value: phone,
      action: <ContactButtons name={name} phone={phone} address="" />,
    },
    {
      field: 'contactName',
      value: contact,
      action: (
        <ContactButtons
          name={contactName || t('customers.fields.contactName')}
          phone={contactPhone}
          address=""
        />
      ),
    },
    { field: 'email', value: customer.email, action: null },
    { field: 'openingHours', value: customer.openingHours, action: null },
    { field: 'accessNotes', value: customer.accessNotes, action: null },
  ] as const;
  const filledRows = rows.filter(({ value }) => value !== '');

  return (
    <ListCard>
      {filledRows.map(({ field, value, action }) => (
        <DetailRow key={field} label={t(`customers.fields.${field}`)} value={value}>
          {action}
        </DetailRow>
      ))}
      {address === '' && phone === '' && (
        <ListRow
          title={t('customers.addDetails.title')}
          subtitle={t('customers.addDetails.hint')}
          icon="location"
          onPress={() => navigation.navigate('CustomerEditor', { customerId: customer.id })}
        />
      )}
    </ListCard>
  );
}
