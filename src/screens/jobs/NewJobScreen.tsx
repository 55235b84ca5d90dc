import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { PickerField } from '@/components/fields/PickerField';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { assertCanAddCustomers, countCustomers, findCustomer } from '@/database/customers';
import { listCustomerSystems } from '@/database/systems';
import { JOB_KINDS, type JobKind } from '@/domain/job';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';
import { CustomerPicker } from '@/screens/customers/CustomerPicker';
import { SystemPicker } from '@/screens/systems/SystemPicker';
import { startJob } from '@/services/startJob';

import { OpenJobsCard } from './OpenJobsCard';

export function NewJobScreen({ route, navigation }: ScreenProps<'NewJob'>) {
  const customerId = route.params?.customerId;
  const { t } = useTranslation();
  const context = useServiceContext();
  const [picker, setPicker] = useState<'customer' | 'system' | null>(null);
  const [kind, setKind] = useState<JobKind>('service');
  const [pickedSystemId, setPickedSystemId] = useState<string | null>(null);
  /** The customer's systems when the system editor opened, which identifies the added one. */
  const [earlierSystemIds, setEarlierSystemIds] = useState<string[] | null>(null);

  const query = useDatabaseQuery(['newJob', customerId], async (session) => ({
    customerCount: await countCustomers(session),
    customer: customerId ? await findCustomer(session, customerId) : null,
    systems: customerId ? await listCustomerSystems(session, customerId) : [],
  }));
  const systems = query.data?.systems ?? [];
  const system =
    systems.find(({ id }) => earlierSystemIds?.includes(id) === false) ??
    systems.find(({ id }) => id === pickedSystemId || systems.length === 1);

  function selectSystem(systemId: string | null) {
    setPicker(null);
    setEarlierSystemIds(null);
    setPickedSystemId(systemId);
  }

  function addSystem(ownerId: string) {
    setEarlierSystemIds(systems.map(({ id }) => id));
    navigation.navigate('SystemEditor', { customerId: ownerId, startsJob: true });
  }

  // At the free tier's limit, `useAction` opens the paywall and continues after a purchase.
  const addCustomer = useAction(async () => {
    await assertCanAddCustomers(context.database, 1);
    setEarlierSystemIds(null);
    navigation.navigate('CustomerEditor', { startsJob: true });
  });

  const start = useAction(async () => {
    if (!system) return;
    navigation.replace('Job', { jobId: await startJob(context, { systemId: system.id, kind }) });
  });

  return (
    <QueryScreen title={t('jobs.start.title')} query={query}>
      {({ customerCount, customer }) => (
        <Screen
          title={t('jobs.start.title')}
          footer={
            <Button
              label={t('jobs.start.button')}
              icon="play"
              disabled={!system}
              onPress={start.run}
            />
          }
        >
          <Card>
            {customerCount > 0 ? (
              <PickerField
                label={t('jobs.start.customer')}
                valueText={customer?.name ?? null}
                placeholder={t('jobs.start.choose')}
                onPress={() => setPicker('customer')}
              />
            ) : (
              <AppText color="textSecondary">{t('jobs.start.noCustomers')}</AppText>
            )}
            <Button
              label={t('customers.add')}
              icon="person-add"
              variant="secondary"
              onPress={addCustomer.run}
            />
          </Card>
          {customer && (
            <Card>
              {systems.length > 0 ? (
                <PickerField
                  label={t('jobs.start.system')}
                  valueText={system?.label ?? null}
                  placeholder={t('jobs.start.choose')}
                  onPress={() => setPicker('system')}
                />
              ) : (
                <AppText color="textSecondary">{t('jobs.start.noSystems')}</AppText>
              )}
              <Button
                label={t('systems.add')}
                icon="add"
                variant="secondary"
                onPress={() => addSystem(customer.id)}
              />
            </Card>
          )}
          <Card>
            <ChoiceField
              label={t('jobs.start.kind')}
              options={JOB_KINDS.map((value) => ({ value, label: t(`jobs.kind.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
            <AppText variant="caption" color="textSecondary">
              {t(`jobs.kindHint.${kind}`)}
            </AppText>
          </Card>
          {customer && <OpenJobsCard customerId={customer.id} />}
          {picker === 'customer' && (
            <CustomerPicker
              onSelect={({ id }) => {
                selectSystem(null);
                navigation.setParams({ customerId: id });
              }}
              onClose={() => setPicker(null)}
            />
          )}
          {picker === 'system' && (
            <SystemPicker
              customerId={customerId}
              onSelect={({ id }) => selectSystem(id)}
              onClose={() => setPicker(null)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
