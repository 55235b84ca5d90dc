import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';

import { QuoteNumberField } from './QuoteNumberField';
import { QuoteTotalsTable } from './QuoteTotalsTable';
import type { QuoteEditorState } from './useQuoteEditor';

export function QuoteRatesCard({ editor }: { editor: QuoteEditorState }) {
  const { t } = useTranslation();
  const { draft, changeDraft, schemas, registerInvalidField } = editor;
  return (
    <Card>
      <Columns key={draft.currency}>
        <QuoteNumberField
          label={t('quotes.calloutFee')}
          unit={draft.currency}
          value={draft.calloutFee}
          schema={schemas.calloutFee}
          registerInvalidField={registerInvalidField}
          onChange={(calloutFee) => changeDraft({ calloutFee })}
        />
        <QuoteNumberField
          label={t('quotes.taxRate')}
          unit="%"
          returnKeyType="done"
          value={draft.taxPct}
          schema={schemas.taxPct}
          registerInvalidField={registerInvalidField}
          onChange={(taxPct) => changeDraft({ taxPct })}
        />
      </Columns>
      <QuoteTotalsTable quote={draft} />
    </Card>
  );
}
