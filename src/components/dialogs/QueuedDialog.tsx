import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Dialog } from '@/stores/dialogStore';

import { Button } from '../Button';
import { Stack } from '../Stack';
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

  const dismissButton =
    kind === 'alert' ? (
      <Button label={t('common.ok')} onPress={dismiss} />
    ) : (
      <Button label={cancelLabel} variant="secondary" onPress={dismiss} />
    );

  // Above the keyboard a pinned Cancel would leave too little room for the field.
  if (kind === 'prompt') {
    return (
      <DialogFrame {...options} onDismiss={dismiss}>
        <Stack gap="sm">
          <PromptForm {...options} onSubmit={settle} />
          {dismissButton}
        </Stack>
      </DialogFrame>
    );
  }

  const actions = (
    <>
      {kind === 'confirm' && (
        <Button
          label={options.confirmLabel}
          variant={options.isDestructive ? 'danger' : 'primary'}
          onPress={() => settle(true)}
        />
      )}
      {dismissButton}
    </>
  );
  return (
    <DialogFrame {...options} onDismiss={dismiss} actions={actions}>
      {kind === 'choice' && <ChoiceList {...options} onChoose={settle} />}
    </DialogFrame>
  );
}
