import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NoMatchesState } from '@/components/NoMatchesState';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import type { PagedQueryState } from '@/hooks/usePagedQuery';
import { spacing } from '@/theme';

interface SearchSheetProps<Item> {
  title: string;
  placeholder: string;
  searchText: string;
  onChangeSearchText(text: string): void;
  onClose(): void;
  query: PagedQueryState<Item>;
  renderRow(item: Item): ReactElement;
  /** Shown above the rows if there is no search. */
  header?: ReactElement;
  /** Shown if the list is empty without a search. */
  emptyState: ReactElement;
}

export function SearchSheet<Item extends { id: string }>(props: SearchSheetProps<Item>) {
  const { title, placeholder, searchText, onChangeSearchText, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View style={{ paddingHorizontal: spacing.lg }}>
        <SearchField
          placeholder={placeholder}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      </View>
      <PagedList
        query={props.query}
        renderRow={props.renderRow}
        header={searchText === '' ? props.header : undefined}
        emptyState={searchText === '' ? props.emptyState : <NoMatchesState />}
      />
    </Sheet>
  );
}
