import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DateField } from '@/components/fields/DateField';
import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/textLimits';
import { useToday } from '@/hooks/useToday';
import type { QuoteDetails } from '@/services/quoteDetails';

import { CustomerPicker } from '../customers/CustomerPicker';
import { SystemPicker } from '../systems/SystemPicker';
import type { QuoteEditorState } from './useQuoteEditor';

interface QuoteDetailsCardProps {
  editor: QuoteEditorState;
  details: QuoteDetails;
}

export function QuoteDetailsCard({ editor, details }: QuoteDetailsCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [picker, setPicker] = useState<'customer' | 'system' | null>(null);
  const { draft, changeDraft } = editor;
  const closePicker = () => setPicker(null);
  return (
    <Card title={t('quotes.details')}>
      <PickerField
        label={t('documents.customer.title')}
        valueText={details.customer.name}
        onPress={() => setPicker('customer')}
      />
      <PickerField
        label={t('documents.system.title')}
        valueText={details.system?.label ?? null}
        onPress={() => setPicker('system')}
        onClear={() => changeDraft({ systemId: null })}
      />
      <DateField
        label={t('quotes.validUntil')}
        hint={draft.validUntil < today ? t('quotes.validityPassed') : undefined}
        value={draft.validUntil}
        minimumDate={draft.issueDate}
        onChange={(validUntil) => changeDraft({ validUntil })}
      />
      <TextField
        label={t('quotes.notes')}
        hint={t('quotes.notesHint')}
        value={draft.notes}
        multiline
        maxLength={MAXIMUM_NOTE_LENGTH}
        onChangeText={(notes) => changeDraft({ notes })}
      />
      {picker === 'customer' && (
        <CustomerPicker
          onSelect={({ id }) => {
            closePicker();
            if (id !== draft.customerId) changeDraft({ customerId: id, systemId: null });
          }}
          onClose={closePicker}
        />
      )}
      {picker === 'system' && (
        <SystemPicker
          customerId={draft.customerId}
          onSelect={({ id }) => {
            closePicker();
            changeDraft({ systemId: id });
          }}
          onClose={closePicker}
        />
      )}
    </Card>
  );
}
