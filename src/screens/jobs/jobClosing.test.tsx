import { fireEvent, screen } from '@testing-library/react-native';

import { addJobPart } from '@/database/jobParts';
import { findJob, updateOpenJob } from '@/database/jobs';
import { findPart } from '@/database/parts';
import { signJob } from '@/services/jobFiles';
import { startVisit } from '@/services/visits';

import { CHECKED_ITEM } from '../../../test/jobBuilders';
import { createPendingItem, launchJob, seedJob } from '../../../test/jobScreenSteps';
import { addPart } from '../../../test/partBuilders';
import { addPlan } from '../../../test/planningBuilders';
import {
  fillField,
  flushPendingWork,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import {
  addCustomer,
  addSystem,
  createTestContext,
  setCurrentTime,
} from '../../../test/testContext';

test('acceptance check 6: an unchecked item blocks the close and is highlighted', async () => {
  const { context, jobId } = await seedJob({
    draft: { checklist: [CHECKED_ITEM, createPendingItem('Check the fans')] },
  });
  await launchJob(context);
  await openTab('Sign');
  await pressButton('Confirm close');

  expect(await screen.findByRole('checkbox', { name: 'Check the fans' })).toHaveTextContent(
    /Still open/,
  );
  expect(screen.getAllByText('Still open')).toHaveLength(1);
  expect((await findJob(context.database, jobId)).status).toBe('inProgress');
});

test('a double tap on Confirm close asks once and closes once', async () => {
  const { context } = await seedJob();
  const playHaptic = jest.spyOn(context.device.feedback, 'playHaptic');
  await launchJob(context);
  await openTab('Sign');
  const button = screen.getByRole('button', { name: 'Confirm close' });
  fireEvent.press(button);
  fireEvent.press(button);
  await pressButton('Close job');

  expect(await screen.findByText(/Report \d{4}-0001/)).toBeOnTheScreen();
  expect(screen.queryByText('Close this job?')).toBeNull();
  expect(playHaptic.mock.calls.filter(([kind]) => kind === 'success')).toHaveLength(1);
});

test('a stock shortage is announced before the close', async () => {
  const { context, jobId } = await seedJob();
  const partId = await addPart(context, { qty: '1' });
  await addJobPart(context.database, jobId, partId, '3');
  await launchJob(context);
  await openTab('Sign');
  await pressButton('Confirm close');
  expect(await screen.findByText(/Filter drier: −2/)).toBeOnTheScreen();
  await pressButton('Continue anyway');
  await pressButton('Close job');
  await screen.findByText('Job closed');
  expect((await findPart(context.database, partId)).qty).toBe('-2');
});

test('a job started on an earlier day can be closed on that day', async () => {
  setCurrentTime('2027-03-05T09:00');
  const { context, jobId } = await seedJob();
  const startedAt = new Date('2027-03-01T16:00').toISOString();
  await updateOpenJob(context.database, jobId, { startedAt });
  await launchJob(context);
  await openTab('Sign');
  await pressButton('Confirm close');
  await pressButton(/The day you started it/);
  expect(await screen.findByText('1 Mar 2027')).toBeOnTheScreen();
});

test('a signature is saved with the signer’s name', async () => {
  const { context, jobId } = await seedJob();
  await launchJob(context);
  await openTab('Sign');
  await pressButton('Collect signature');
  await fillField('Name of the person signing', 'Shop manager');
  fireEvent(screen.getByTestId('signature-pad'), 'draw');
  await pressButton('Save signature');
  await screen.findByText('Signed by');

  const { signaturePath, signerName } = await findJob(context.database, jobId);
  expect(signerName).toBe('Shop manager');
  expect(await context.device.fileStore.exists(signaturePath)).toBe(true);
});

test('closing a visit’s job opens the next system, and the last one returns to the visit', async () => {
  const context = await createTestContext({ isPro: true });
  const customerId = await addCustomer(context);
  const systemIds = [];
  for (const label of ['Cabinet 1', 'Cabinet 2']) {
    systemIds.push(await addSystem(context, { customerId, label, chargeKg: 1 }));
    await addPlan(context, systemIds.at(-1));
  }
  await startVisit(context, customerId, systemIds);
  await renderApp(context);
  await pressButton('Resume visit');
  await pressButton('Next: Cabinet 1');
  for (const confirmLabel of ['Close and go to next', 'Close job']) {
    await pressButton('Tick all remaining');
    await pressButton('Confirm close');
    await pressButton(confirmLabel);
    await flushPendingWork();
  }
  expect(await screen.findByText('2 of 2 done')).toBeOnTheScreen();
});

test('a due service is signed and closed in nine taps besides its checklist', async () => {
  const context = await createTestContext({ isPro: true });
  const customerId = await addCustomer(context, { contactName: 'Shop manager' });
  await addPlan(context, await addSystem(context, { customerId, chargeKg: 1 }));
  await renderApp(context);

  await pressButton(/Cold room/);
  await pressButton('Tick all remaining');
  for (const step of ['Readings', 'Photos', 'Parts', 'Sign']) await pressButton(`Next: ${step}`);
  await pressButton('Collect signature');
  fireEvent(await screen.findByTestId('signature-pad'), 'draw');
  for (const label of ['Save signature', 'Confirm close', 'Close job']) await pressButton(label);
  expect(await screen.findByText('Next due')).toBeOnTheScreen();
  expect(screen.getByText('Shop manager')).toBeOnTheScreen();
});

test('an open item blocks the signature', async () => {
  const { context } = await seedJob({
    draft: { checklist: [createPendingItem('Check the fans')] },
  });
  await launchJob(context);
  await openTab('Sign');
  await pressButton('Collect signature');
  expect(await screen.findByText('Still open')).toBeOnTheScreen();
});

test('a signed job is read-only until its signature is removed', async () => {
  const { context, jobId } = await seedJob();
  await signJob(context, jobId, { pngBase64: 'AA==', signerName: 'Shop manager' });
  await launchJob(context);
  await screen.findByText('Signed by');
  expect(screen.queryByRole('tab', { name: 'Readings' })).toBeNull();

  await pressButton('Edit job');
  await pressButton('Remove and edit');
  expect(await screen.findByRole('tab', { name: 'Readings' })).toBeOnTheScreen();
  expect((await findJob(context.database, jobId)).signaturePath).toBeNull();
});
