import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Refrigerant, searchRefrigerants } from '@/domain/refrigerants/catalog';
import { useFavouriteRefrigerants } from '@/hooks/useFavouriteRefrigerants';
import type { Translate } from '@/i18n';
import { spacing } from '@/theme';

import { ListRow } from './ListRow';
import { NoMatchesState } from './NoMatchesState';
import { RefrigerantRow } from './RefrigerantRow';
import { SearchField } from './SearchField';
import { SectionTitle } from './SectionTitle';
import { Sheet } from './Sheet';

interface RefrigerantPickerProps {
  selectedCode: string | null;
  /** The caller unmounts the picker. */
  onSelect(refrigerantCode: string): void;
  onClose(): void;
  /** Adds an "Other refrigerant" row. */
  onSelectUnlisted?(): void;
}

/** A string is a section title. */
type Item = Refrigerant | string;

function buildItems(query: string, favouriteCodes: string[], t: Translate): readonly Item[] {
  const matches = searchRefrigerants(query);
  if (query.trim() !== '' || favouriteCodes.length === 0) return matches;
  return [
    t('tools.picker.favourites'),
    ...matches.filter(({ code }) => favouriteCodes.includes(code)),
    t('tools.picker.others'),
    ...matches.filter(({ code }) => !favouriteCodes.includes(code)),
  ];
}

export function RefrigerantPicker(props: RefrigerantPickerProps) {
  const { selectedCode, onSelect, onClose, onSelectUnlisted } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const favourites = useFavouriteRefrigerants();
  const [query, setQuery] = useState('');

  function renderItem({ item }: { item: Item }) {
    if (typeof item === 'string') {
      return (
        <View style={styles.sectionTitle}>
          <SectionTitle title={item} />
        </View>
      );
    }
    return (
      <RefrigerantRow
        refrigerant={item}
        isSelected={item.code === selectedCode}
        favourites={favourites}
        onPress={() => onSelect(item.code)}
      />
    );
  }

  const unlistedRow = onSelectUnlisted && (
    <View style={styles.unlistedRow}>
      <ListRow
        icon="create-outline"
        title={t('tools.picker.unlisted')}
        subtitle={t('tools.picker.unlistedHint')}
        onPress={onSelectUnlisted}
      />
    </View>
  );

  return (
    <Sheet title={t('tools.refrigerant')} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField placeholder={t('tools.picker.search')} value={query} onChangeText={setQuery} />
      </View>
      {favourites.favouriteCodes && (
        <FlashList
          // Each search starts at the top.
          key={query}
          data={buildItems(query, favourites.favouriteCodes, t)}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.code)}
          getItemType={(item) => typeof item}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: spacing.sm,
            paddingBottom: insets.bottom + spacing.lg,
          }}
          ListEmptyComponent={NoMatchesState}
          ListFooterComponent={unlistedRow}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sectionTitle: { padding: spacing.xs },
  unlistedRow: { paddingHorizontal: spacing.sm },
});
