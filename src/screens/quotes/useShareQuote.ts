import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findMissingField, findPrintBlocker } from '@/domain/quote';
import { type Action, useAction } from '@/hooks/useAction';
import { usePrintAndShare } from '@/hooks/useShareDocument';
import { useToday } from '@/hooks/useToday';
import { createQuoteLoader } from '@/services/quoteDetails';
import { showAlert, showConfirm } from '@/stores/dialogStore';

import type { QuoteEditorState } from './useQuoteEditor';

export function useShareQuote(editor: QuoteEditorState): Action<[]> {
  const { t } = useTranslation();
  const today = useToday();
  const printAndShare = usePrintAndShare();
  const { draft } = editor;

  async function checkIsPrintable() {
    const blocker = findPrintBlocker(draft);
    if (!blocker) return true;
    editor.closeLine();
    await showAlert({
      title: t('quotes.blockedTitle'),
      message: t(`quotes.blockers.${blocker}`),
      icon: 'alert-circle',
      tone: 'warning',
    });
    const incompleteLine = draft.lines.find(findMissingField);
    if (incompleteLine) editor.openLine(incompleteLine.id);
    return false;
  }

  async function confirmValidity() {
    if (draft.status !== 'draft' || draft.validUntil >= today) return true;
    return showConfirm({
      title: t('quotes.expiredTitle'),
      message: t('quotes.expiredMessage'),
      confirmLabel: t('common.share'),
      icon: 'time',
      tone: 'warning',
    });
  }

  // The share sheet does not report whether the user sent the file.
  async function offerSentStatus() {
    const isSent = await showConfirm({
      title: t('quotes.markSent.title'),
      confirmLabel: t('quotes.markSent.confirm'),
      cancelLabel: t('quotes.markSent.cancel'),
      icon: 'paper-plane',
    });
    if (isSent) editor.changeDraft({ status: 'sent' });
  }

  return useAction(async () => {
    Keyboard.dismiss();
    if (!editor.validateFields() || !(await checkIsPrintable()) || !(await confirmValidity()))
      return;
    await editor.flushChanges();
    const isShared = await printAndShare(createQuoteLoader(draft.id));
    if (isShared && draft.status === 'draft') await offerSentStatus();
  });
}
