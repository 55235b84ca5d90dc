import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { useDialogStore } from '@/stores/dialogStore';
import { useTheme } from '@/theme';

import { ProgressBar } from '../ProgressBar';
import { DialogFrame } from './DialogFrame';
import { QueuedDialog } from './QueuedDialog';

function ignoreDismissal() {}

export function DialogHost() {
  const { colors } = useTheme();
  const { queue, progress } = useDialogStore();
  useEffect(() => () => useDialogStore.setState(useDialogStore.getInitialState()), []);

  const [dialog] = queue;
  if (dialog) return <QueuedDialog key={dialog.id} dialog={dialog} />;
  if (!progress) return null;
  return (
    <DialogFrame title={progress.title} onDismiss={ignoreDismissal}>
      {progress.fraction === null ? (
        <ActivityIndicator size="large" color={colors.primary} aria-label={progress.title} />
      ) : (
        <ProgressBar fraction={progress.fraction} label={progress.title} />
      )}
    </DialogFrame>
  );
}
