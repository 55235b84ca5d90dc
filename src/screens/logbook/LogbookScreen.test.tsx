import { screen, waitFor } from '@testing-library/react-native';

import { addClosedJob } from '../../../test/jobBuilders';
import { openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { addSystem, createTestContext } from '../../../test/testContext';

const LEAK_REPAIR = {
  kind: 'repair',
  leakCheck: { result: 'leakRepaired', location: 'Flare nut' },
  movements: [{ quantityKg: '1.2', cylinderNumber: 'B-7' }],
};

async function launchWithJobs(jobs, profile = {}) {
  const context = await createTestContext({ isPro: true, ...profile });
  const systemId = await addSystem(context);
  for (const job of jobs) await addClosedJob(context, systemId, job);
  const shareFile = jest.spyOn(context.device.sharing, 'shareFile');
  await renderApp(context);
  return { context, shareFile };
}

async function openLogbook(jobs, profile) {
  const app = await launchWithJobs(jobs, profile);
  await openTab('Customers');
  await pressButton(/Macelleria Conti/);
  await pressButton(/Cold room/);
  await pressButton(/F-gas logbook/);
  return app;
}

test('a record shows its leak and top-up, and opens its job', async () => {
  await openLogbook([LEAK_REPAIR]);
  expect(await screen.findByText('Location: Flare nut')).toBeOnTheScreen();
  expect(screen.getByText('Virgin · Cylinder B-7')).toBeOnTheScreen();
  await pressButton('1.2 kg of R-404A added');
  expect(await screen.findByText('Job closed')).toBeOnTheScreen();
});

test('an empty logbook offers to start a job', async () => {
  await openLogbook([]);
  expect(await screen.findByRole('heading', { name: 'No records yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start job' })).toBeOnTheScreen();
});

test('a trend chart reads out its points', async () => {
  await openLogbook([
    { doneDate: '2026-07-14', readings: { superheatK: 7.4 } },
    { doneDate: '2027-01-05', readings: { superheatK: 11 } },
  ]);
  await pressControl('radio', 'Trends');
  expect(
    await screen.findByRole('img', { name: '14 Jul 2026: 7.4 K; 5 Jan 2027: 11.0 K' }),
  ).toBeOnTheScreen();
});

test('a free user gets the PDF only after buying Pro', async () => {
  const { shareFile } = await openLogbook([LEAK_REPAIR], { isPro: false });
  await pressButton(/Share logbook PDF/);
  await screen.findByRole('button', { name: /Buy for/ });
  expect(shareFile).not.toHaveBeenCalled();

  await pressButton(/Buy for/);
  await pressButton('Continue');
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  expect(shareFile.mock.calls[0][0].path).toMatch(/F-gas logbook .* Cold room\.pdf$/);
});

test('a failed print replaces the progress dialog with its cause', async () => {
  const { context } = await openLogbook([LEAK_REPAIR]);
  let rejectPrinting;
  const printing = new Promise((_resolve, reject) => (rejectPrinting = reject));
  jest.spyOn(context.device.pdfPrinter, 'printToPdf').mockReturnValue(printing);
  await pressButton('Share logbook PDF');
  await waitFor(() => expect(context.device.pdfPrinter.printToPdf).toHaveBeenCalled());
  expect(screen.getByText('Creating the PDF')).toBeOnTheScreen();

  rejectPrinting(new Error('timeout'));
  expect(await screen.findByText(/couldn’t create the PDF.*timeout/s)).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.queryByText('Creating the PDF')).toBeNull();
});

test('the refrigerant totals show and export the chosen year', async () => {
  const { shareFile } = await launchWithJobs(
    [
      LEAK_REPAIR,
      { doneDate: '2026-03-01', movements: [{ quantityKg: '4', refrigerantCode: 'R-32' }] },
    ],
    { isPro: false },
  );
  await openTab('More');
  await pressButton(/Refrigerant totals/);
  await screen.findByRole('heading', { name: 'R-404A' });

  await pressControl('radio', '2026');
  expect(screen.getByRole('heading', { name: 'R-32' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'R-404A' })).toBeNull();
  await pressButton('Export 2026 as CSV');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ path: expect.stringMatching(/2026\.csv$/) }),
    ),
  );
});
