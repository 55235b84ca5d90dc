import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useCopyText } from '@/components/useCopyText';
import { findCustomer } from '@/database/customers';
import { searchSystems } from '@/database/customerSearch';
import { listCustomerSystems } from '@/database/systems';
import { buildSerialListText } from '@/domain/serialList';
import { formatProductName } from '@/domain/system';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';

import { CopySerialButton } from '../systems/CopySerialButton';

export function SerialListScreen({ navigation, route }: ScreenProps<'SerialList'>) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const { database, device } = useServiceContext();
  const copyText = useCopyText();
  const { data: customer } = useDatabaseQuery(['serialListCustomer', customerId], (session) =>
    findCustomer(session, customerId),
  );
  const query = usePagedQuery(['serialList', customerId], (session, page) =>
    searchSystems(session, { query: '', customerId }, page),
  );

  async function buildText() {
    const systems = await listCustomerSystems(database, customerId);
    return buildSerialListText(customer?.name ?? '', systems, t('systems.noSerial'));
  }
  const copyList = useAction(async () => copyText(await buildText()));
  const shareList = useAction(async () => device.sharing.shareText(await buildText()));

  const footer = (
    <Columns minimumWidth={120}>
      <Button label={t('customers.copy')} icon="copy-outline" onPress={copyList.run} />
      <Button label={t('common.share')} icon="share-outline" onPress={shareList.run} />
    </Columns>
  );
  return (
    <Screen
      title={t('customers.serials.title')}
      subtitle={customer?.name}
      isScrollable={false}
      footer={query.data?.length ? footer : undefined}
    >
      <PagedList
        query={query}
        renderRow={(system) => (
          <ListRow
            title={system.serial || t('systems.noSerial')}
            titleColor={system.serial ? 'text' : 'textSecondary'}
            subtitle={[system.label, formatProductName(system)].filter(Boolean).join(' · ')}
            trailing={system.serial !== '' && <CopySerialButton serial={system.serial} />}
          />
        )}
        emptyState={
          <EmptyState
            icon="barcode"
            title={t('systems.empty.title')}
            message={t('customers.serials.emptyMessage')}
          >
            <Button
              label={t('systems.add')}
              icon="add"
              onPress={() => navigation.navigate('SystemEditor', { customerId })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
