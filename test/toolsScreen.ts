import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushPendingWork, openTab, pressControl, renderApp } from './renderApp';
import { createTestContext } from './testContext';

export async function searchPicker(query) {
  fireEvent.changeText(await screen.findByRole('searchbox', { name: 'Number or name' }), query);
  await flushPendingWork();
}

export async function pickRefrigerant(code) {
  await searchPicker(code);
  fireEvent.press(within(screen.getByLabelText('Refrigerant')).getByText(code));
  await flushPendingWork();
}

export async function openPicker() {
  fireEvent.press(await screen.findByHintText('Changes the refrigerant'));
  await flushPendingWork();
}

export function selectTool(name) {
  return pressControl('radio', name);
}

/** Launches the app in English and opens a tool, with `refrigerantCode` if it is given. */
export async function openTool(name, { refrigerantCode = undefined, ...profileChanges } = {}) {
  const context = await createTestContext(profileChanges);
  await renderApp(context);
  await openTab('Tools');
  if (refrigerantCode) {
    await openPicker();
    await pickRefrigerant(refrigerantCode);
  }
  await selectTool(name);
  return context;
}
