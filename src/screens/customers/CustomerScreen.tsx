import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { loadCustomerOverview } from '@/database/customerOverview';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

import { OpenJobsCard } from '../jobs/OpenJobsCard';
import { CustomerVisitsCard } from '../visits/CustomerVisitsCard';
import { CustomerContactCard } from './CustomerContactCard';
import { CustomerMenuButton } from './CustomerMenuButton';
import { CustomerRecordsCard } from './CustomerRecordsCard';
import { CustomerSystemsCard } from './CustomerSystemsCard';

export function CustomerScreen({ navigation, route }: ScreenProps<'Customer'>) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['customerOverview', customerId], (session) =>
    loadCustomerOverview(session, customerId),
  );

  return (
    <QueryScreen title={t('customers.title')} query={query}>
      {({ customer, firstSystems, systemCount }) => (
        <Screen
          title={customer.name}
          subtitle={customer.businessType}
          actions={<CustomerMenuButton customer={customer} />}
          footer={
            <Button
              label={t('customers.newJob')}
              icon="construct"
              onPress={() =>
                systemCount > 0
                  ? navigation.navigate('NewJob', { customerId })
                  : navigation.navigate('SystemEditor', { customerId, startsJob: true })
              }
            />
          }
        >
          <CustomerContactCard customer={customer} />
          <OpenJobsCard customerId={customerId} />
          <CustomerSystemsCard
            customerId={customerId}
            firstSystems={firstSystems}
            systemCount={systemCount}
          />
          <CustomerVisitsCard customerId={customerId} />
          <CustomerRecordsCard customerId={customerId} />
        </Screen>
      )}
    </QueryScreen>
  );
}
