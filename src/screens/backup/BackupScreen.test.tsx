import { screen, waitFor } from '@testing-library/react-native';

import { saveChecklistTemplate } from '@/database/checklistTemplates';
import { countCustomers } from '@/database/customers';
import { listAllSystems } from '@/database/exportRows';
import { listParts } from '@/database/parts';
import { setPreference } from '@/database/preferences';
import { incrementStockInLine } from '@/database/stockIn';
import { listReferencedPaths } from '@/database/storedFiles';
import { startVisit } from '@/services/visits';

import { seedDemoData } from '../../../dev/demo';
import {
  createInstallation,
  dumpInstallation,
  exportArchiveBytes,
  PICKED_ARCHIVE_PATH,
} from '../../../test/backupFixtures';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';

async function openBackupScreen(context) {
  await renderApp(context);
  await openTab('More');
  await pressButton(/^Backup/);
}

async function pickArchive(context, archiveBytes) {
  await context.device.fileStore.writeBytes(PICKED_ARCHIVE_PATH, archiveBytes);
  jest.spyOn(context.device.documentPicker, 'pickDocument').mockResolvedValue({
    path: PICKED_ARCHIVE_PATH,
    name: 'Backup.zip',
    sizeBytes: archiveBytes.length,
  });
  await openBackupScreen(context);
  await pressButton('Import backup');
}

async function restoreArchive(context, archiveBytes) {
  await pickArchive(context, archiveBytes);
  await pressButton('Replace all data');
  await screen.findByText('Backup restored');
  await pressButton('OK');
}

async function createDemoInstallation() {
  const context = await createTestContext();
  await seedDemoData(context, {
    floorPlan: Uint8Array.of(1),
    logo: Uint8Array.of(2),
    nameplate: Uint8Array.of(3),
  });

  // The tables that the demo data leaves empty.
  const { database } = context;
  const [[system], [part]] = [await listAllSystems(database), await listParts(database)];
  await setPreference(database, { key: 'example', defaultValue: 0 }, 1);
  await saveChecklistTemplate(database, undefined, { name: 'Ice machine', items: ['Descale'] });
  await startVisit(context, system.customerId, [system.id]);
  await incrementStockInLine(database, part.id);
  return context;
}

test('acceptance check 11: every row and file returns in a new installation', async () => {
  const oldPhone = await createDemoInstallation();
  const shareFile = jest.spyOn(oldPhone.device.sharing, 'shareFile');
  await openBackupScreen(oldPhone);
  await pressButton('Export backup');
  await pressButton(/^Share/);
  await screen.findByText(/^Last export/);
  const archiveBytes = await oldPhone.device.fileStore.readBytes(shareFile.mock.calls[0][0].path);
  screen.unmount();

  const newPhone = await createTestContext({ isPro: true });
  await restoreArchive(newPhone, archiveBytes);

  expect(await dumpInstallation(newPhone)).toEqual(await dumpInstallation(oldPhone));
});

test('the data that acceptance check 11 restores has rows in every table', async () => {
  const { rows } = await dumpInstallation(await createDemoInstallation());
  const emptyTables = Object.keys(rows).filter((table) => rows[table].length === 0);
  expect(emptyTables).toEqual(['released_files']);
});

test('field case 18: every file opens under a different root directory', async () => {
  const newPhone = await createTestContext();
  await restoreArchive(newPhone, await exportArchiveBytes(await createDemoInstallation()));
  const paths = await listReferencedPaths(newPhone.database);
  const sizes = await Promise.all(
    paths.map((path) => newPhone.device.fileStore.getSizeBytes(path)),
  );
  expect(new Set(paths.map((path) => path.split('.').pop()))).toEqual(
    new Set(['jpg', 'png', 'pdf']),
  );
  expect(Math.min(...sizes)).toBeGreaterThan(0);
});

test('the reminders of a restored backup are scheduled', async () => {
  const newPhone = await createTestContext();
  await restoreArchive(newPhone, await exportArchiveBytes(await createDemoInstallation()));
  await waitFor(() => expect(newPhone.device.notifications.scheduled.size).toBeGreaterThan(0));
});

test('an open screen shows the restored data', async () => {
  const source = await createInstallation(0, { businessName: 'Frigo Service' });
  await restoreArchive(await createTestContext(), await exportArchiveBytes(source));
  await pressButton('Back');
  expect(await screen.findByText('Frigo Service')).toBeOnTheScreen();
});

test('the confirmation shows the counts, and Cancel changes nothing', async () => {
  const context = await createInstallation(1);
  await pickArchive(context, await exportArchiveBytes(await createInstallation(2)));
  expect(await screen.findByText(/2 customers, 2 systems, .* 2 files/)).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(await countCustomers(context.database)).toBe(1);
});

test('a refused file shows its cause', async () => {
  await pickArchive(await createTestContext(), new Uint8Array([1, 2, 3]));
  expect(await screen.findByText(/not a complete zip file/)).toBeOnTheScreen();
});
