import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAXIMUM_LINE_LENGTH } from '@/domain/textLimits';
import { fontFamilies, radius, sizes, spacing, useTheme } from '@/theme';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  isOnHeader?: boolean;
  autoFocus?: boolean;
}

export function SearchField({ isOnHeader = false, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hintColor = isOnHeader ? 'onHeaderSecondary' : 'textSecondary';
  return (
    <Row
      gap="sm"
      style={[
        styles.field,
        { backgroundColor: isOnHeader ? colors.headerControl : colors.surfaceMuted },
      ]}
    >
      <Icon name="search" size={20} color={hintColor} />
      <AppTextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors[hintColor]}
        maxLength={MAXIMUM_LINE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: isOnHeader ? colors.onHeader : colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          variant="plain"
          color={hintColor}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
  },
});
