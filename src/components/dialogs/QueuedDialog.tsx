import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Dialog } from '@/stores/dialogStore';

import { Button } from '../Button';
import { ChoiceList } from './ChoiceList';
import { DialogFrame } from './DialogFrame';
import { PromptForm } from './PromptForm';

export function QueuedDialog({ dialog }: { dialog: Dialog }) {
  const { t } = useTranslation();
  const { kind, options, settle } = dialog;
  const dismiss = () => settle(null);
  const cancelLabel = (kind === 'confirm' && options.cancelLabel) || t('common.cancel');
  useEffect(() => {
    if (kind !== 'prompt') Keyboard.dismiss();
  }, [kind]);

  return (
    <DialogFrame {...options} onDismiss={dismiss}>
      {kind === 'confirm' && (
        <Button
          label={options.confirmLabel}
          variant={options.isDestructive ? 'danger' : 'primary'}
          onPress={() => settle(true)}
        />
      )}
      {kind === 'choice' && <ChoiceList {...options} onChoose={settle} />}
      {kind === 'prompt' && <PromptForm {...options} onSubmit={settle} />}
      {kind === 'alert' ? (
        <Button label={t('common.ok')} onPress={dismiss} />
      ) : (
        <Button label={cancelLabel} variant="secondary" onPress={dismiss} />
      )}
    </DialogFrame>
  );
}
