import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { searchCurrencies } from '@/domain/currency';
import { useFormats } from '@/stores/profileStore';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { NoMatchesState } from './NoMatchesState';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const SAMPLE_AMOUNT = '1250';

interface CurrencyPickerProps {
  selectedCode: string;
  onSelect(currency: string): void;
  onClose(): void;
}

export function CurrencyPicker({ selectedCode, onSelect, onClose }: CurrencyPickerProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  return (
    <Sheet title={t('settings.currency.title')} onClose={onClose} isFullHeight>
      <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SearchField
          placeholder={t('settings.currency.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={searchCurrencies(query, selectedCode)}
        keyExtractor={(code) => code}
        renderItem={({ item: code }) => (
          <ListRow
            title={code}
            onPress={() => onSelect(code)}
            trailing={
              <Row>
                {code === selectedCode && <Icon name="checkmark" color="primary" />}
                <AppText color="textSecondary">{formatMoney(SAMPLE_AMOUNT, code)}</AppText>
              </Row>
            }
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoMatchesState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom }}
      />
    </Sheet>
  );
}
