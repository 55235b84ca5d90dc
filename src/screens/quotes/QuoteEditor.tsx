import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { TextField } from '@/components/fields/TextField';
import { Screen } from '@/components/Screen';
import { MAXIMUM_LINE_LENGTH } from '@/domain/textLimits';
import type { QuoteDetails } from '@/services/quoteDetails';
import { spacing } from '@/theme';

import { QuoteDetailsCard } from './QuoteDetailsCard';
import { QuoteFooter } from './QuoteFooter';
import { QuoteLinesCard } from './QuoteLinesCard';
import { QuoteMenuButton } from './QuoteMenuButton';
import { QuoteRatesCard } from './QuoteRatesCard';
import { QuoteStatusRow } from './QuoteStatusRow';
import { useQuoteEditor } from './useQuoteEditor';
import { useShareQuote } from './useShareQuote';

export function QuoteEditor({ details }: { details: QuoteDetails }) {
  const { t } = useTranslation();
  const editor = useQuoteEditor(details.quote);
  const share = useShareQuote(editor);
  const { draft, changeDraft } = editor;
  return (
    <Screen
      title={t('quotes.quote')}
      subtitle={`${draft.number} · ${details.customer.name}`}
      actions={<QuoteMenuButton quote={draft} editor={editor} onShare={share.run} />}
      footer={<QuoteFooter details={details} editor={editor} onShare={share.run} />}
    >
      <Card style={{ paddingTop: spacing.xs, gap: spacing.sm }}>
        <QuoteStatusRow quote={draft} onChange={(status) => changeDraft({ status })} />
        <Divider />
        <TextField
          label={t('quotes.subject')}
          placeholder={t('quotes.subjectPlaceholder')}
          value={draft.subject}
          maxLength={MAXIMUM_LINE_LENGTH}
          returnKeyType="done"
          onChangeText={(subject) => changeDraft({ subject })}
        />
      </Card>
      <QuoteLinesCard editor={editor} system={details.system} />
      <QuoteRatesCard editor={editor} />
      <QuoteDetailsCard editor={editor} details={details} />
    </Screen>
  );
}
