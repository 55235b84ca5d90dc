import { fireEvent, screen } from '@testing-library/react-native';

import { findJob } from '@/database/jobs';
import { listRefrigerantMovements } from '@/database/refrigerantMovements';
import { findSystem } from '@/database/systems';
import { UNIT_PRESETS } from '@/domain/units';

import { addClosedJob, CHECKED_ITEM } from '../../../test/jobBuilders';
import {
  closeOpenJob,
  createPendingItem,
  launchJob,
  openJob,
  seedJob,
} from '../../../test/jobScreenSteps';
import { fillField, openTab, pressButton, pressControl, restartApp } from '../../../test/renderApp';

test('field case 2: a negative subcooling warns, and the job still closes', async () => {
  const { context } = await seedJob({
    profile: UNIT_PRESETS.imperial,
    system: { refrigerantCode: 'R-448A' },
  });
  await launchJob(context);
  await fillField('High pressure (HP)', '272.9');
  await fillField('Liquid line', '108.5');
  expect(screen.getByText(/check readings/i)).toBeOnTheScreen();

  await closeOpenJob();
  expect(screen.getByText(/^−0\.[456]\s°F$/)).toBeOnTheScreen();
  expect(screen.getByText(/check readings/i)).toBeOnTheScreen();
});

test('field case 7: 6.0 K of superheat shows as 10.8 °F', async () => {
  const { context, systemId } = await seedJob({ profile: UNIT_PRESETS.imperial });
  await addClosedJob(context, systemId, { readings: { superheatK: 6 } });
  await launchJob(context);
  expect(await screen.findByText(/last visit 10\.8\s°F/)).toBeOnTheScreen();
});

test('field case 8: a negative temperature needs only visible keys', async () => {
  const { context, jobId } = await seedJob();
  await launchJob(context);
  await fillField('Suction line', '4');
  await pressButton('Change sign of Suction line');
  expect((await findJob(context.database, jobId)).readings.suctionTempC).toBe(-4);
});

test('field case 17: everything survives a termination with the notes field focused', async () => {
  const texts = ['Coil', 'Fans', 'Drain', 'Seals'];
  const { context } = await seedJob({ draft: { checklist: texts.map(createPendingItem) } });
  await context.device.fileStore.writeText('cache/photo', 'photo');
  jest
    .spyOn(context.device.photoPicker, 'takePhoto')
    .mockResolvedValue({ status: 'picked', paths: ['cache/photo'] });
  await launchJob(context);
  for (const text of texts.slice(0, 3)) await pressControl('checkbox', text);
  await openTab('Readings');
  await fillField('Low pressure (LP)', '2,6');
  await openTab('Photos');
  await pressButton('Take a before photo');
  await screen.findByRole('button', { name: 'Before, photo 1' });
  await openTab('Sign');
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  await fillField('Notes', 'Fan is noi');

  await restartApp(context);
  await openJob();
  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(3);
  await openTab('Readings');
  expect(screen.getByLabelText('Low pressure (LP)')).toHaveDisplayValue('2.6');
  await openTab('Photos');
  expect(screen.getByRole('button', { name: 'Before, photo 1' })).toBeOnTheScreen();
  await openTab('Sign');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fan is noi');
});

test('a failed save is shown, and the next save includes its change', async () => {
  const { context, jobId } = await seedJob();
  await launchJob(context);
  await context.database.executeScript(`CREATE TRIGGER full_disk BEFORE UPDATE ON jobs
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  await fillField('Low pressure (LP)', '2.6');
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();

  await context.database.executeScript('DROP TRIGGER full_disk');
  await openTab('Sign');
  await fillField('Notes', 'Done');
  expect(await screen.findByRole('status', { name: 'Saved' })).toBeOnTheScreen();
  expect(await findJob(context.database, jobId)).toMatchObject({
    notes: 'Done',
    readings: { lpBar: 2.6 },
  });
});

test('adding a banned gas shows the rule and leaves the nominal charge', async () => {
  const { context, systemId, jobId } = await seedJob();
  await launchJob(context);
  await openTab('Parts');
  await pressButton('Record refrigerant');
  expect(screen.getAllByText(/reclaimed or recycled/i)).not.toHaveLength(0);
  await fillField('Quantity', '1,2');
  await pressButton('Save');
  await screen.findByText(/1\.2\skg R-404A/);

  expect(await listRefrigerantMovements(context.database, jobId)).toMatchObject([
    { direction: 'added', quantityKg: '1.2', origin: 'virgin' },
  ]);
  expect((await findSystem(context.database, systemId)).chargeKg).toBe(10);
});

test('a fault can be quoted before the job is closed', async () => {
  const { context } = await seedJob({
    draft: { checklist: [{ ...CHECKED_ITEM, faultNote: 'Bent fins' }] },
  });
  await launchJob(context);
  await openTab('Sign');
  expect(await screen.findByRole('button', { name: /Quote for the fault/ })).toBeOnTheScreen();
});

test('a job links to its system', async () => {
  const { context } = await seedJob();
  await launchJob(context);
  await openTab('Checklist');
  await pressButton(/System details/);
  expect(await screen.findByText('Job history')).toBeOnTheScreen();
});
