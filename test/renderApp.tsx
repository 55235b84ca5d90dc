import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import * as fakeViews from './fakeViews';

configure({ asyncUtilTimeout: 15_000 });

// Real SQLite, files and timers update the app outside act(), so tests wait for what they expect.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Lets queued database work and the renders that it causes finish. */
export async function flushPendingWork() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

/**
 * Launches the whole app on the context's device. Seed the context first: the app opens its own
 * queue, so it does not notice later writes through `context.database`.
 */
export async function renderApp({ device }) {
  render(<App device={{ ...device, views: fakeViews }} />);
  await screen.findByRole('tab', { selected: true });
  await flushPendingWork();
}

export async function restartApp(context) {
  await flushPendingWork();
  screen.unmount();
  await renderApp(context);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushPendingWork();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}
