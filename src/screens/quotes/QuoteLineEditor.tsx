import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconBox } from '@/components/IconBox';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { isLineBlank, moveLine, type QuoteLine } from '@/domain/quote';
import { calculateLineAmount } from '@/domain/quoteTotals';
import { showConfirm } from '@/stores/dialogStore';
import { useFormats } from '@/stores/profileStore';
import { spacing } from '@/theme';

import { LINE_KIND_ICONS } from './lineKindIcons';
import { QuoteLineFields } from './QuoteLineFields';
import type { QuoteEditorState } from './useQuoteEditor';

/** The open line. It is edited in place, so the total stays in view. */
export function QuoteLineEditor({ line, editor }: { line: QuoteLine; editor: QuoteEditorState }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { changeDraft } = editor;
  const { lines, currency } = editor.draft;
  const index = lines.indexOf(line);

  function changeLine(changes: Partial<QuoteLine>) {
    changeDraft({
      lines: lines.map((other) => (other === line ? { ...line, ...changes } : other)),
    });
  }

  async function removeLine() {
    Keyboard.dismiss();
    const isConfirmed =
      isLineBlank(line) ||
      (await showConfirm({
        title: t('quotes.line.removeTitle'),
        message: line.description.trim(),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) changeDraft({ lines: lines.filter((other) => other !== line) });
  }

  function finishLine() {
    if (isLineBlank(line)) void removeLine();
    else if (editor.validateFields()) editor.closeLine();
  }

  return (
    <Stack gap="md" style={{ paddingVertical: spacing.md }}>
      <Row wrap justify="space-between">
        <Row gap="sm">
          <IconBox icon={LINE_KIND_ICONS[line.kind]} size={32} />
          <AppText variant="bodyStrong" color="primary" role="heading">
            {t(`quotes.kind.${line.kind}`)}
          </AppText>
        </Row>
        <AppText variant="cardTitle">
          {formatMoney(calculateLineAmount(line, currency), currency)}
        </AppText>
      </Row>
      <QuoteLineFields key={currency} line={line} editor={editor} onChange={changeLine} />
      <Row gap="xs" wrap justify="space-between">
        <Row gap="xs">
          <IconButton
            icon="trash-outline"
            label={t('quotes.line.remove')}
            variant="plain"
            color="danger"
            onPress={removeLine}
          />
          <IconButton
            icon="arrow-up"
            label={t('quotes.line.moveUp')}
            variant="plain"
            disabled={index === 0}
            onPress={() => changeDraft({ lines: moveLine(lines, line, index - 1) })}
          />
          <IconButton
            icon="arrow-down"
            label={t('quotes.line.moveDown')}
            variant="plain"
            disabled={index === lines.length - 1}
            onPress={() => changeDraft({ lines: moveLine(lines, line, index + 1) })}
          />
        </Row>
        <Button label={t('common.done')} variant="secondary" onPress={finishLine} />
      </Row>
    </Stack>
  );
}
