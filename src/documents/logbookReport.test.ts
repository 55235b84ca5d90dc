import { updateProfile } from '@/database/profile';
import { createLogbookLoader } from '@/services/documentLoaders';

import { extractText, printHtml } from '../../test/documentBuilders';
import { addClosedJob } from '../../test/jobBuilders';
import { addSystem, createTestContext } from '../../test/testContext';

async function printLogbookText({ system = {}, profile = {} } = {}) {
  const context = await createTestContext({ isPro: true, certificateNumber: 'FG-OLD' });
  const systemId = await addSystem(context, system);
  await addClosedJob(context, systemId, {
    doneDate: '2026-07-14',
    leakCheck: { result: 'noLeak' },
  });
  await updateProfile(context.database, { certificateNumber: 'FG-NEW', ...profile });
  await addClosedJob(context, systemId, {
    leakCheck: { result: 'leakRepaired', location: 'Flare' },
    movements: [
      { quantityKg: '1.2', origin: 'reclaimed', facility: 'Gas Plant', cylinderNumber: 'B-7' },
    ],
  });
  return extractText(await printHtml(context, createLogbookLoader(systemId)));
}

test('lists the records oldest first, each with the certificate that it was closed with', async () => {
  expect(await printLogbookText()).toMatch(
    /14 Jul 2026 .* Certificate FG-OLD 5 Jan 2027 .* Certificate FG-NEW/,
  );
});

test('names the origin, facility and cylinder of added refrigerant', async () => {
  expect(await printLogbookText()).toContain(
    '1.2 kg of R-404A added Reclaimed · Gas Plant · Cylinder B-7',
  );
});

test('says that it replaces no national register', async () => {
  expect(await printLogbookText()).toContain('do not replace a national form or register');
});

test.each([
  [{}, 'EU 2024/573 Every 12 months'],
  [{ refrigerantCode: 'R-22' }, 'EU 2024/590 Every 12 months'],
  [{ chargeKg: 1 }, 'EU 2024/573 Not required'],
  [{ chargeKg: null }, 'EU 2024/573 Cannot be calculated'],
])('the system %j prints the interval %j', async (system, expectedText) => {
  expect(await printLogbookText({ system })).toContain(expectedText);
});

test('names no EU rule if statutory dates are turned off', async () => {
  expect(await printLogbookText({ profile: { showsStatutoryDates: false } })).not.toMatch(
    /EU|Every/,
  );
});
