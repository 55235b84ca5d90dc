import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Feedback } from '../shell';

async function playHaptic(kind: Parameters<Feedback['playHaptic']>[0]): Promise<void> {
  if (kind === 'selection') return selectionAsync();
  return notificationAsync(
    kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}

export function createFeedback(): Feedback {
  let beepPlayer: AudioPlayer | undefined;

  async function playBeep() {
    if (!beepPlayer) {
      // A scan must be audible with the ringer off, and must not stop the user's music.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      beepPlayer ??= createAudioPlayer(require('../../../assets/beep.wav'));
    }
    // A finished player stays at the end.
    await beepPlayer.seekTo(0);
    beepPlayer.play();
  }

  return {
    playHaptic: (kind) => void playHaptic(kind).catch(() => undefined),
    playBeep: () => void playBeep().catch(() => undefined),
  };
}
