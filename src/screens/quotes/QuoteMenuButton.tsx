import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/MenuButton';
import { showToast } from '@/components/ToastHost';
import { showDeleteConfirm, useDeleteMenuItem } from '@/components/useDeleteMenuItem';
import { deleteQuote } from '@/database/quotes';
import type { Quote } from '@/domain/quote';
import { useRequirePro } from '@/hooks/useRequirePro';
import { useServiceContext } from '@/hooks/useServiceContext';
import { duplicateQuote } from '@/services/editQuote';

import type { QuoteEditorState } from './useQuoteEditor';

interface QuoteMenuButtonProps {
  quote: Quote;
  /** Omitted for a read-only quote. */
  editor?: QuoteEditorState;
  onShare(): void;
}

export function QuoteMenuButton({ quote, editor, onShare }: QuoteMenuButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const requirePro = useRequirePro();

  async function openDuplicate() {
    if (editor?.validateFields() === false || !(await requirePro('quotes'))) return;
    await editor?.flushChanges();
    const quoteId = await duplicateQuote(context, quote.id);
    editor?.allowLeaving();
    navigation.dispatch(StackActions.replace('QuoteEditor', { quoteId }));
    showToast(t('quotes.menu.duplicated'));
  }

  const deleteItem = useDeleteMenuItem({
    label: t('quotes.menu.delete'),
    requestConfirmation: () =>
      showDeleteConfirm(
        t,
        t('quotes.menu.deleteTitle', { number: quote.number }),
        t('quotes.menu.deleteMessage'),
      ),
    async deleteRecord() {
      await deleteQuote(context.database, quote.id);
      editor?.allowLeaving();
    },
    successMessage: t('quotes.menu.deleted'),
  });

  return (
    <MenuButton
      title={t('quotes.numberedTitle', { number: quote.number })}
      items={[
        { label: t('quotes.share'), icon: 'share-outline', onSelect: onShare },
        { label: t('quotes.menu.duplicate'), icon: 'duplicate', onSelect: openDuplicate },
        deleteItem,
      ]}
    />
  );
}
