import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { calculateQuoteTotals } from '@/domain/quoteTotals';
import { describeError } from '@/i18n/errors';
import type { QuoteDetails } from '@/services/quoteDetails';
import { useFormats } from '@/stores/profileStore';

import { QuoteJobButton } from './QuoteJobButton';
import type { QuoteEditorState } from './useQuoteEditor';

interface QuoteFooterProps {
  details: QuoteDetails;
  editor: QuoteEditorState;
  onShare(): void;
}

/** The live total and the next step: sharing the PDF, or the job once the quote is accepted. */
export function QuoteFooter({ details, editor, onShare }: QuoteFooterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { draft, saveError } = editor;
  const hasUnpricedLine = draft.lines.some(({ unitPrice }) => unitPrice === null);
  const label = t(hasUnpricedLine ? 'quotes.totals.partial' : 'quotes.totals.total');
  const total = formatMoney(calculateQuoteTotals(draft).total, draft.currency);
  return (
    <>
      {saveError !== null && (
        <Notice tone="danger" title={t('jobs.notSaved')} message={describeError(saveError, t)}>
          <Button label={t('common.retry')} variant="text" onPress={editor.saveChanges} />
        </Notice>
      )}
      <Row wrap justify="space-between">
        <Stack
          accessible
          role="status"
          aria-label={t('documents.labelledValue', { label, value: total })}
        >
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="figure">{total}</AppText>
        </Stack>
        {draft.status === 'accepted' ? (
          <QuoteJobButton details={details} editor={editor} />
        ) : (
          <Button label={t('quotes.share')} icon="share-outline" onPress={onShare} />
        )}
      </Row>
    </>
  );
}
