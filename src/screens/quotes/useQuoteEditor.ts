import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote, QuoteDraft } from '@/domain/quote';
import { useAutosavedDraft } from '@/hooks/useAutosavedDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createQuoteSchemas } from '@/i18n/quoteSchemas';
import { saveQuote } from '@/services/editQuote';
import { showAlert } from '@/stores/dialogStore';
import { useFormats } from '@/stores/profileStore';

export type QuoteEditorState = ReturnType<typeof useQuoteEditor>;

/** The state that the editor's cards share. Invalid text never reaches the draft. */
export function useQuoteEditor(storedQuote: Quote) {
  const { t } = useTranslation();
  const formats = useFormats();
  const context = useServiceContext();
  const autosave = useAutosavedDraft(storedQuote, (changes: Partial<QuoteDraft>) =>
    saveQuote(context, storedQuote.id, changes),
  );
  const { currency } = autosave.draft;
  const schemas = useMemo(() => createQuoteSchemas(t, formats, currency), [t, formats, currency]);
  const [openLineId, setOpenLineId] = useState<string | null>(null);
  const [invalidLabels, setInvalidLabels] = useState<string[]>([]);
  const [invalidLabel] = invalidLabels;
  const allowLeaving = useDiscardGuard(autosave.saveError !== null || invalidLabel !== undefined);

  /** Returns the function that unregisters the field. */
  const registerInvalidField = useCallback((label: string) => {
    setInvalidLabels((labels) => [...labels, label]);
    return () => setInvalidLabels((labels) => labels.filter((other) => other !== label));
  }, []);

  /** If a field is invalid, names it in an alert and returns `false`. */
  const validateFields = useCallback(() => {
    if (invalidLabel === undefined) return true;
    void showAlert({
      title: t('quotes.invalidField.title', { label: invalidLabel }),
      message: t('quotes.invalidField.message'),
      icon: 'alert-circle',
      tone: 'warning',
    });
    return false;
  }, [invalidLabel, t]);

  const openLine = useCallback(
    (lineId: string) => {
      if (validateFields()) setOpenLineId(lineId);
    },
    [validateFields],
  );

  return {
    ...autosave,
    schemas,
    openLineId,
    openLine,
    closeLine: () => setOpenLineId(null),
    registerInvalidField,
    validateFields,
    allowLeaving,
  };
}
