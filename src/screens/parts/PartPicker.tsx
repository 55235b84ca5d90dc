import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { NoMatchesState } from '@/components/NoMatchesState';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { listParts } from '@/database/parts';
import { listSystemParts } from '@/database/systemParts';
import type { Part } from '@/domain/part';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { spacing } from '@/theme';

import { PartRow } from './PartRow';

interface PartPickerProps {
  /** The caller unmounts the picker. */
  onSelect(part: Part): void;
  onClose(): void;
  /** Lists the parts that fit this system first. */
  systemId?: string;
}

export function PartPicker({ onSelect, onClose, systemId }: PartPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const parts = usePagedQuery(['partPicker', query], (session, page) =>
    listParts(session, { query }, page),
  );
  const { data: linkedParts = [] } = useDatabaseQuery(
    ['partPickerLinks', systemId],
    async (session) => (systemId ? listSystemParts(session, systemId) : []),
  );
  const renderRow = (part: Part) => (
    <PartRow key={part.id} part={part} onPress={() => onSelect(part)} />
  );

  const linkedSection = (
    <Stack gap="md">
      <SectionTitle title={t('parts.picker.linked')} />
      <ListCard>{linkedParts.map(renderRow)}</ListCard>
      <SectionTitle title={t('parts.picker.all')} />
    </Stack>
  );
  const noPartsState = (
    <EmptyState
      icon="cube-outline"
      title={t('parts.empty.title')}
      message={t('parts.picker.emptyMessage')}
    />
  );

  return (
    <Sheet title={t('parts.picker.title')} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField placeholder={t('parts.search')} value={query} onChangeText={setQuery} />
      </View>
      <PagedList
        query={parts}
        renderRow={renderRow}
        header={query === '' && linkedParts.length > 0 ? linkedSection : undefined}
        emptyState={query === '' ? noPartsState : <NoMatchesState />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});
