import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { ChecklistItem } from '@/domain/job';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/textLimits';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { ChecklistStatusIcon } from './ChecklistStatusIcon';

interface ChecklistItemRowProps {
  ref?: Ref<View>;
  item: ChecklistItem;
  isHighlighted: boolean;
  onChange(item: ChecklistItem): void;
}

export function ChecklistItemRow({ ref, item, isHighlighted, onChange }: ChecklistItemRowProps) {
  const { text, status, faultNote } = item;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const isChecked = status === 'checked';
  const isNotApplicable = status === 'notApplicable';

  function toggleStatus(newStatus: ChecklistItem['status']) {
    setIsNoteOpen(false);
    onChange({ ...item, status: status === newStatus ? 'pending' : newStatus });
  }

  return (
    <View ref={ref} collapsable={false} style={[styles.item, isHighlighted && styles.highlighted]}>
      <Row gap="sm">
        <Touchable
          role="checkbox"
          aria-label={text}
          aria-checked={isChecked}
          accessibilityHint={isHighlighted ? t('jobs.checklist.unanswered') : undefined}
          onPress={() => toggleStatus('checked')}
          style={styles.checkbox}
        >
          <ChecklistStatusIcon item={item} size={28} />
          <Stack grow>
            <AppText color={isNotApplicable ? 'textSecondary' : 'text'}>{text}</AppText>
            {isHighlighted && (
              <AppText variant="label" color="danger">
                {t('jobs.checklist.unanswered')}
              </AppText>
            )}
          </Stack>
        </Touchable>
        {isChecked ? (
          <IconButton
            icon="flag-outline"
            label={t('jobs.checklist.noteFault', { item: text })}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsNoteOpen(!isNoteOpen)}
          />
        ) : (
          <Touchable
            role="checkbox"
            aria-label={t('jobs.checklist.markNotApplicable', { item: text })}
            aria-checked={isNotApplicable}
            onPress={() => toggleStatus('notApplicable')}
            style={[styles.notApplicable, isNotApplicable && styles.notApplicableOn]}
          >
            <AppText variant="label" color={isNotApplicable ? 'onPrimary' : 'textSecondary'}>
              {t('jobs.checklist.notApplicable')}
            </AppText>
          </Touchable>
        )}
      </Row>
      {isChecked && (isNoteOpen || faultNote !== '') && (
        <View style={styles.note}>
          <TextField
            label={t('jobs.checklist.faultNote')}
            value={faultNote}
            onChangeText={(newNote) => onChange({ ...item, faultNote: newNote })}
            onFocus={() => setIsNoteOpen(true)}
            autoFocus={faultNote === ''}
            maxLength={MAXIMUM_NOTE_LENGTH}
            multiline
            style={styles.noteInput}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    marginHorizontal: -spacing.sm,
    marginVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  highlighted: { backgroundColor: colors.dangerTint },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryAction,
    paddingVertical: spacing.sm,
  },
  notApplicable: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  notApplicableOn: { backgroundColor: colors.primary },
  note: { paddingBottom: spacing.md },
  noteInput: { minHeight: sizes.touchTarget },
}));
