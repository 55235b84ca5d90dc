import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { type IconName, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FIELD_HEIGHT, FieldFrame, type FieldLabelProps } from './FieldFrame';

export interface PickerFieldProps extends FieldLabelProps {
  /** `null` shows the placeholder. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  /** Makes the field optional. */
  onClear?(): void;
}

/** A field whose value is chosen in a sheet, a dialog or a native picker. */
export function PickerField(props: PickerFieldProps) {
  const { valueText, placeholder, icon = 'chevron-down', onPress, onClear, ...labelProps } = props;
  const { t } = useTranslation();
  const text = valueText ?? placeholder ?? t('common.notSet');
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <FieldFrame {...labelProps}>
      <Touchable
        aria-label={`${labelProps.label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}
      >
        <AppText color={valueText === null ? 'textSecondary' : 'text'} style={styles.text}>
          {text}
        </AppText>
        {!isClearable && <Icon name={icon} size={18} color="textSecondary" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          label={t('common.clearField', { label: labelProps.label })}
          variant="plain"
          color="textSecondary"
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: FIELD_HEIGHT,
    padding: spacing.md,
  },
  text: { flex: 1, fontSize: 16 },
});
