import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/ToastHost';
import { deleteQuote } from '@/database/quotes';
import type { Quote } from '@/domain/quote';
import { useAction } from '@/hooks/useAction';
import { useRequirePro } from '@/hooks/useRequirePro';
import { useServiceContext } from '@/hooks/useServiceContext';
import { duplicateQuote } from '@/services/editQuote';
import { showChoice, showConfirm } from '@/stores/dialogStore';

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

  async function confirmAndDelete() {
    const isConfirmed = await showConfirm({
      title: t('quotes.menu.deleteTitle', { number: quote.number }),
      message: t('quotes.menu.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteQuote(context.database, quote.id);
    editor?.allowLeaving();
    navigation.goBack();
    showToast(t('quotes.menu.deleted'));
  }

  const openMenu = useAction(async () => {
    Keyboard.dismiss();
    const choice = await showChoice<'share' | 'duplicate' | 'delete'>({
      title: t('quotes.numberedTitle', { number: quote.number }),
      choices: [
        { value: 'share', label: t('quotes.share'), icon: 'share-outline' },
        { value: 'duplicate', label: t('quotes.menu.duplicate'), icon: 'duplicate' },
        { value: 'delete', label: t('quotes.menu.delete'), icon: 'trash', isDestructive: true },
      ],
    });
    if (choice === 'share') onShare();
    if (choice === 'duplicate') await openDuplicate();
    if (choice === 'delete') await confirmAndDelete();
  });

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.moreActions')}
      variant="header"
      onPress={openMenu.run}
    />
  );
}
