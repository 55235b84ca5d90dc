import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { useCopyText } from '@/components/useCopyText';
import { listParts } from '@/database/parts';
import { buildOrderListText } from '@/documents/orderList';
import { calculateOrderQty, type Part } from '@/domain/part';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';
import { useFormats, useProfile } from '@/stores/profileStore';

import { NoLowStockState } from './NoLowStockState';

export function OrderListScreen({ navigation }: ScreenProps<'OrderList'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { businessName } = useProfile();
  const { database, device } = useServiceContext();
  const copyText = useCopyText();
  const query = usePagedQuery(['orderList'], (session, page) =>
    listParts(session, { view: 'lowStockOnly' }, page),
  );
  const hasParts = Boolean(query.data?.length);

  async function loadOrderText() {
    const parts = await listParts(database, { view: 'lowStockOnly' });
    return buildOrderListText({ parts, businessName }, t, formats);
  }

  const shareList = useAction(async () => device.sharing.shareText(await loadOrderText()));
  const copyList = useAction(async () => copyText(await loadOrderText()));

  function renderRow(part: Part) {
    const stock = t('parts.order.stock', {
      qty: formats.formatQuantity(part.qty),
      minimum: formats.formatQuantity(part.minQty),
    });
    return (
      <ListRow
        title={part.name}
        subtitle={[part.code, stock].filter(Boolean).join(' · ')}
        trailing={
          <AppText variant="figure">{`${formats.formatQuantity(calculateOrderQty(part))} ×`}</AppText>
        }
        onPress={() => navigation.navigate('Part', { partId: part.id })}
      />
    );
  }

  return (
    <Screen
      title={t('parts.order.title')}
      isScrollable={false}
      actions={
        hasParts && (
          <IconButton
            icon="copy-outline"
            label={t('parts.order.copy')}
            variant="header"
            onPress={copyList.run}
          />
        )
      }
      footer={
        hasParts && (
          <Button label={t('common.share')} icon="share-outline" onPress={shareList.run} />
        )
      }
    >
      <PagedList
        query={query}
        header={hasParts ? <SectionTitle title={t('parts.order.hint')} /> : undefined}
        renderRow={renderRow}
        emptyState={<NoLowStockState />}
      />
    </Screen>
  );
}
