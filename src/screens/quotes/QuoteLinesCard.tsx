import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { Stack } from '@/components/Stack';
import type { System } from '@/domain/system';
import { spacing } from '@/theme';

import { AddLineButtons } from './AddLineButtons';
import { QuoteCurrencyButton } from './QuoteCurrencyButton';
import { QuoteLineEditor } from './QuoteLineEditor';
import { QuoteLineRow } from './QuoteLineRow';
import type { QuoteEditorState } from './useQuoteEditor';

interface QuoteLinesCardProps {
  editor: QuoteEditorState;
  system: System | null;
}

export function QuoteLinesCard({ editor, system }: QuoteLinesCardProps) {
  const { t } = useTranslation();
  const { lines, currency } = editor.draft;
  return (
    <ListCard title={t('quotes.lines.title')} action={<QuoteCurrencyButton editor={editor} />}>
      {lines.map((line) =>
        line.id === editor.openLineId ? (
          <QuoteLineEditor key={line.id} line={line} editor={editor} />
        ) : (
          <QuoteLineRow key={line.id} line={line} currency={currency} onOpen={editor.openLine} />
        ),
      )}
      <Stack gap="md" style={{ paddingVertical: spacing.md }}>
        {lines.length === 0 && <AppText color="textSecondary">{t('quotes.lines.empty')}</AppText>}
        <AddLineButtons editor={editor} system={system} />
      </Stack>
    </ListCard>
  );
}
