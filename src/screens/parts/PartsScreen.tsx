import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { NoMatchesState } from '@/components/NoMatchesState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Stack } from '@/components/Stack';
import { countLowStockParts, countParts, listParts, type PartListView } from '@/database/parts';
import { countStockInLines } from '@/database/stockIn';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useFormats } from '@/stores/profileStore';
import { sizes } from '@/theme';

import { FloatingScanButton } from './FloatingScanButton';
import { NoLowStockState } from './NoLowStockState';
import { PartRow } from './PartRow';

export function PartsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [view, setView] = useState<PartListView>('lowStockFirst');
  const parts = usePagedQuery(['parts', query, view], (session, page) =>
    listParts(session, { query, view }, page),
  );
  const { data: counts } = useDatabaseQuery(['partCounts'], async (session) => ({
    all: await countParts(session),
    lowStock: await countLowStockParts(session),
    stockInLines: await countStockInLines(session),
  }));
  const openEditor = () => navigation.navigate('PartEditor', {});

  function renderHeader() {
    if (!counts || counts.all === 0) return undefined;
    const showsOrderList = view === 'lowStockOnly' && counts.lowStock > 0;
    return (
      <Stack gap="sm">
        <ChipGroup<PartListView>
          label={t('parts.filter.label')}
          value={view}
          onChange={setView}
          options={[
            {
              value: 'lowStockFirst',
              label: t('parts.filter.all', { total: formatNumber(counts.all) }),
            },
            {
              value: 'lowStockOnly',
              label: t('parts.filter.lowStock', { total: formatNumber(counts.lowStock) }),
            },
          ]}
        />
        {counts.stockInLines > 0 && (
          <ListCard>
            <ListRow
              icon="download"
              tone="info"
              title={t('parts.resumeStockIn.title')}
              subtitle={t('parts.resumeStockIn.lineCount', { count: counts.stockInLines })}
              onPress={() => navigation.navigate('Scanner', { mode: 'stockIn' })}
            />
          </ListCard>
        )}
        {showsOrderList && (
          <Button
            label={t('parts.order.title')}
            icon="cart-outline"
            variant="secondary"
            onPress={() => navigation.navigate('OrderList')}
          />
        )}
      </Stack>
    );
  }

  function renderEmptyState() {
    if (counts?.all === 0) {
      return (
        <EmptyState
          icon="cube-outline"
          title={t('parts.empty.title')}
          message={t('parts.empty.message')}
        >
          <Button label={t('parts.empty.add')} icon="add" onPress={openEditor} />
          <Button
            label={t('parts.empty.import')}
            variant="text"
            onPress={() => navigation.navigate('SpreadsheetImport', { kind: 'parts' })}
          />
        </EmptyState>
      );
    }
    return query === '' && view === 'lowStockOnly' ? <NoLowStockState /> : <NoMatchesState />;
  }

  return (
    <Screen
      title={t('common.tabs.Parts')}
      isTab
      isScrollable={false}
      actions={
        <IconButton icon="add" label={t('parts.add')} variant="header" onPress={openEditor} />
      }
      headerContent={
        (counts?.all !== 0 || query !== '') && (
          <SearchField
            placeholder={t('parts.search')}
            value={query}
            onChangeText={setQuery}
            isOnHeader
          />
        )
      }
    >
      <PagedList
        query={parts}
        header={renderHeader()}
        emptyState={renderEmptyState()}
        bottomSpace={sizes.primaryAction}
        renderRow={(part) => (
          <PartRow part={part} onPress={() => navigation.navigate('Part', { partId: part.id })} />
        )}
      />
      <FloatingScanButton onPress={() => navigation.navigate('Scanner', { mode: 'lookup' })} />
    </Screen>
  );
}
