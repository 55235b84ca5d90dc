import { screen } from '@testing-library/react-native';

import { addAnsweredJob } from './jobBuilders';
import { openTab, pressButton, renderApp } from './renderApp';
import { addCustomer, addSystem, createTestContext } from './testContext';

export function createPendingItem(text) {
  return { text, status: 'pending', faultNote: '' };
}

/** A customer with one system and one open job. */
export async function seedJob({ profile = {}, system = {}, draft = {} } = {}) {
  const context = await createTestContext(profile);
  const customerId = await addCustomer(context);
  const systemId = await addSystem(context, { customerId, ...system });
  return { context, systemId, jobId: await addAnsweredJob(context, systemId, draft) };
}

export async function openCustomer() {
  await openTab('Customers');
  await pressButton(/Macelleria Conti/);
}

export async function openJob() {
  await openCustomer();
  await pressButton(/In progress/);
}

export async function launchJob(context) {
  await renderApp(context);
  await openJob();
}

export async function closeOpenJob() {
  await openTab('Sign');
  await pressButton('Confirm close');
  await pressButton('Close job');
  await screen.findByText('Job closed');
}
