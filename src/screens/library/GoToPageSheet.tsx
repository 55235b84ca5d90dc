import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { NumberField } from '@/components/fields/NumberField';
import { Sheet } from '@/components/Sheet';

interface GoToPageSheetProps {
  pageCount: number;
  onSelect(pageNumber: number): void;
  onClose(): void;
}

export function GoToPageSheet({ pageCount, onSelect, onClose }: GoToPageSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitPage() {
    const pageNumber = Number(text);
    if (Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount) {
      onSelect(pageNumber);
    } else {
      setError(t('common.validation.range', { minimum: 1, maximum: pageCount }));
    }
  }

  return (
    <Sheet title={t('library.viewer.goToPage')} onClose={onClose}>
      <NumberField
        label={t('library.viewer.pageNumber')}
        unit={`/ ${pageCount}`}
        value={text}
        onChangeText={setText}
        error={error}
        keyboardType="number-pad"
        returnKeyType="done"
        autoFocus
        onSubmitEditing={submitPage}
      />
      <Button label={t('library.viewer.showPage')} onPress={submitPage} />
    </Sheet>
  );
}
