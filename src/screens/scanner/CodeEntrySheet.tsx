import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';
import { MAXIMUM_BARCODE_LENGTH } from '@/domain/barcode';

interface CodeEntrySheetProps {
  onSubmit(code: string): void;
  onClose(): void;
}

export function CodeEntrySheet({ onSubmit, onClose }: CodeEntrySheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitCode() {
    const code = text.trim();
    if (code === '') return setError(t('common.validation.required'));
    onClose();
    onSubmit(code);
  }

  return (
    <Sheet title={t('scanner.typeCode')} onClose={onClose}>
      <TextField
        label={t('scanner.codeLabel')}
        value={text}
        onChangeText={setText}
        error={error}
        maxLength={MAXIMUM_BARCODE_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
      <Button label={t('common.ok')} onPress={submitCode} />
    </Sheet>
  );
}
