import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CurrencyPicker } from '@/components/CurrencyPicker';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { findLastRates } from '@/database/quotes';
import { buildCurrencyChange, hasAmounts } from '@/domain/quote';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { showChoice } from '@/stores/dialogStore';
import { useFormats } from '@/stores/profileStore';
import { sizes, spacing } from '@/theme';

import type { QuoteEditorState } from './useQuoteEditor';

const SAMPLE_AMOUNT = '100';

export function QuoteCurrencyButton({ editor }: { editor: QuoteEditorState }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { database } = useServiceContext();
  const [isPicking, setIsPicking] = useState(false);
  const { draft, changeDraft } = editor;

  function chooseAmountHandling(currency: string) {
    return showChoice<'clear' | 'keep'>({
      title: t('quotes.currency.changeTitle', { currency }),
      message: t('quotes.currency.changeMessage'),
      choices: [
        {
          value: 'clear',
          label: t('quotes.currency.clear'),
          description: t('quotes.currency.clearHint'),
          icon: 'refresh',
        },
        {
          value: 'keep',
          label: t('quotes.currency.keep'),
          description: t('quotes.currency.keepHint', {
            from: formatMoney(SAMPLE_AMOUNT, draft.currency),
            to: formatMoney(SAMPLE_AMOUNT, currency),
          }),
          icon: 'swap-horizontal',
        },
      ],
    });
  }

  const changeCurrency = useAction(async (currency: string) => {
    setIsPicking(false);
    if (currency === draft.currency) return;
    const handling = hasAmounts(draft) ? await chooseAmountHandling(currency) : 'clear';
    if (!handling) return;
    const lastRates = handling === 'clear' ? await findLastRates(database, currency) : null;
    changeDraft({ ...buildCurrencyChange(draft, currency, handling === 'keep'), ...lastRates });
  });

  function openPicker() {
    Keyboard.dismiss();
    if (editor.validateFields()) setIsPicking(true);
  }

  return (
    <>
      <Touchable
        aria-label={t('documents.labelledValue', {
          label: t('settings.currency.title'),
          value: draft.currency,
        })}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText variant="bodyStrong" color="primary">
          {draft.currency}
        </AppText>
        <Icon name="chevron-down" size={18} color="primary" />
      </Touchable>
      {isPicking && (
        <CurrencyPicker
          selectedCode={draft.currency}
          onSelect={changeCurrency.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
