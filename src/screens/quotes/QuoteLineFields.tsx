import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { TextField } from '@/components/fields/TextField';
import { findMissingField, QUOTE_UNITS, type QuoteLine } from '@/domain/quote';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/textLimits';
import { sizes } from '@/theme';

import { QuoteNumberField } from './QuoteNumberField';
import type { QuoteEditorState } from './useQuoteEditor';

interface QuoteLineFieldsProps {
  line: QuoteLine;
  editor: QuoteEditorState;
  onChange(changes: Partial<QuoteLine>): void;
}

export function QuoteLineFields({ line, editor, onChange }: QuoteLineFieldsProps) {
  const { t } = useTranslation();
  const { schemas, registerInvalidField } = editor;
  const { currency } = editor.draft;
  const { kind, unit } = line;
  const missingField = findMissingField(line);
  const units = QUOTE_UNITS.filter((option) => kind === 'item' || option !== 'lump');

  return (
    <>
      <TextField
        label={t('quotes.line.description')}
        value={line.description}
        multiline
        maxLength={MAXIMUM_NOTE_LENGTH}
        autoFocus={missingField === 'description'}
        style={{ minHeight: sizes.touchTarget }}
        onChangeText={(description) => onChange({ description })}
      />
      {(kind === 'item' || kind === 'part') && (
        <ChoiceField
          label={t('quotes.line.unit')}
          options={units.map((value) => ({ value, label: t(`quotes.unit.${value}`) }))}
          value={unit}
          onChange={(newUnit) =>
            onChange({ unit: newUnit, qty: newUnit === 'lump' ? '1' : line.qty })
          }
        />
      )}
      <Columns>
        {kind === 'labour' && (
          <QuoteNumberField
            label={t('quotes.line.workers')}
            keyboardType="number-pad"
            value={line.workers}
            schema={schemas.workers}
            registerInvalidField={registerInvalidField}
            onChange={(workers) => onChange({ workers })}
          />
        )}
        {kind === 'labour' && (
          <QuoteNumberField
            label={t('quotes.line.hours')}
            unit={t('quotes.unit.hour')}
            value={line.hours}
            schema={schemas.qty}
            registerInvalidField={registerInvalidField}
            onChange={(hours) => onChange({ hours })}
          />
        )}
        {kind !== 'labour' && unit !== 'lump' && (
          <QuoteNumberField
            label={t('documents.quantity')}
            unit={t(`quotes.unit.${unit}`)}
            value={line.qty}
            schema={schemas.qty}
            registerInvalidField={registerInvalidField}
            onChange={(qty) => onChange({ qty })}
          />
        )}
        <QuoteNumberField
          label={t(`quotes.price.${kind === 'labour' ? 'hour' : unit}`)}
          unit={currency}
          hint={
            kind === 'part' && line.unitPrice === null
              ? t('quotes.line.askPrice', { currency })
              : undefined
          }
          value={line.unitPrice}
          schema={schemas.unitPrice}
          autoFocus={missingField === 'unitPrice'}
          returnKeyType="done"
          registerInvalidField={registerInvalidField}
          onChange={(unitPrice) => onChange({ unitPrice })}
        />
      </Columns>
    </>
  );
}
