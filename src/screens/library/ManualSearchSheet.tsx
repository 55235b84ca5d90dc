import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/theme';

import { PageResultList } from './PageResultList';

interface ManualSearchSheetProps {
  manualId: string;
  searchText: string;
  onChangeSearchText(text: string): void;
  onSelect(pageNumber: number): void;
  onClose(): void;
}

export function ManualSearchSheet(props: ManualSearchSheetProps) {
  const { manualId, searchText, onChangeSearchText, onSelect, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={t('library.search.inManual')} onClose={onClose} isFullHeight>
      <View style={{ paddingHorizontal: spacing.lg }}>
        <SearchField
          placeholder={t('library.search.placeholder')}
          value={searchText}
          onChangeText={onChangeSearchText}
          autoFocus={searchText === ''}
        />
      </View>
      {searchText.trim() === '' ? (
        <AppText color="textSecondary" align="center" style={{ padding: spacing.xl }}>
          {t('library.search.hint')}
        </AppText>
      ) : (
        <PageResultList
          search={{ query: searchText, manualId }}
          onSelect={(result) => onSelect(result.pageNumber)}
        />
      )}
    </Sheet>
  );
}
