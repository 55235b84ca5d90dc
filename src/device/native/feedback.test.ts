import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, selectionAsync } from 'expo-haptics';

import '../../../test/nativeEnvironment';
import { createFeedback } from './feedback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

it('loads the beep on first use, and rewinds one player before each beep', async () => {
  const calls = [];
  createAudioPlayer.mockReturnValue({
    seekTo: async (seconds) => calls.push(`seek ${seconds}`),
    play: () => calls.push('play'),
  });
  const feedback = createFeedback();
  expect(createAudioPlayer).not.toHaveBeenCalled();

  feedback.playBeep();
  await flushPromises();
  feedback.playBeep();
  await flushPromises();

  expect(calls).toEqual(['seek 0', 'play', 'seek 0', 'play']);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

it('beeps in silent mode without interrupting other audio', () => {
  createFeedback().playBeep();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('plays the haptic for each kind', () => {
  ['selection', 'success', 'error'].forEach((kind) => createFeedback().playHaptic(kind));
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});

it('does not throw when the hardware is unavailable', () => {
  selectionAsync.mockImplementationOnce(() => {
    throw new Error('unavailable');
  });
  expect(() => createFeedback().playHaptic('selection')).not.toThrow();
});
