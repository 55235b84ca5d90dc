import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAXIMUM_LINE_LENGTH } from '@/domain/textLimits';
import type { PromptOptions } from '@/stores/dialogStore';

import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Stack } from '../Stack';

interface PromptFormProps extends Omit<PromptOptions, 'title'> {
  onSubmit(text: string): void;
}

export function PromptForm({ label, confirmLabel, initialText = '', onSubmit }: PromptFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function submitText() {
    if (text.trim() === '') setError(t('common.validation.required'));
    else onSubmit(text.trim());
  }

  return (
    <Stack gap="lg">
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        error={error}
        maxLength={MAXIMUM_LINE_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitText}
      />
      <Button label={confirmLabel} onPress={submitText} />
    </Stack>
  );
}
