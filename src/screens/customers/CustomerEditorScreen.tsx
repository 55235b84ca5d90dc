import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { findCustomer, updateCustomer } from '@/database/customers';
import { type CustomerFields, EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';
import { createCustomer } from '@/services/createCustomer';

import { CustomerForm } from './CustomerForm';

export function CustomerEditorScreen({ navigation, route }: ScreenProps<'CustomerEditor'>) {
  const { customerId, startsJob } = route.params;
  const { t } = useTranslation();
  const context = useServiceContext();
  const title = t(customerId ? 'customers.edit' : 'customers.new');
  const query = useDatabaseQuery<CustomerFields | null>(
    ['customerEditor', customerId],
    async (session) => (customerId ? findCustomer(session, customerId) : EMPTY_CUSTOMER_FIELDS),
  );

  async function saveCustomer(fields: CustomerFields) {
    if (!customerId) return createCustomer(context, fields);
    await updateCustomer(context.database, customerId, fields);
    return customerId;
  }

  function leaveEditor(savedId: string) {
    if (startsJob) navigation.replace('SystemEditor', { customerId: savedId, startsJob });
    else if (customerId) navigation.goBack();
    else navigation.replace('Customer', { customerId: savedId });
  }

  return (
    <QueryScreen title={title} query={query}>
      {(fields) => (
        <CustomerForm
          title={title}
          submitLabel={t(startsJob ? 'customers.saveAndContinue' : 'common.save')}
          initialFields={fields}
          onSave={saveCustomer}
          onSaved={leaveEditor}
        />
      )}
    </QueryScreen>
  );
}
