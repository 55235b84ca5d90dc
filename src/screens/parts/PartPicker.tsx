import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { SectionTitle } from '@/components/SectionTitle';
import { Stack } from '@/components/Stack';
import { listParts } from '@/database/parts';
import { listSystemParts } from '@/database/systemParts';
import type { Part } from '@/domain/part';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { SearchSheet } from '../customers/SearchSheet';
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

  const linkedSection = (
    <Stack gap="md">
      <SectionTitle title={t('parts.picker.linked')} />
      <ListCard>
        {linkedParts.map((part) => (
          <PartRow key={part.id} part={part} onPress={() => onSelect(part)} />
        ))}
      </ListCard>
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
    <SearchSheet
      title={t('parts.picker.title')}
      placeholder={t('parts.search')}
      searchText={query}
      onChangeSearchText={setQuery}
      onClose={onClose}
      query={parts}
      renderRow={(part) => <PartRow part={part} onPress={() => onSelect(part)} />}
      header={linkedParts.length > 0 ? linkedSection : undefined}
      emptyState={noPartsState}
    />
  );
}
