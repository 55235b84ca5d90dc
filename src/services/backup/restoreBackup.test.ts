import { isDeepStrictEqual } from 'node:util';

import { countCustomers } from '@/database/customers';
import { getProfile } from '@/database/profile';
import { EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { ProRequiredError } from '@/domain/proPolicy';

import {
  createInstallation,
  dumpInstallation,
  exportArchiveBytes,
  importArchiveBytes,
} from '../../../test/backupFixtures';
import { setCurrentTime } from '../../../test/testContext';
import { createCustomer } from '../createCustomer';
import { openServiceContext } from '../startup';
import { deleteOrphanFiles } from '../storedFiles';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

async function restoreInto(target, source) {
  await importArchiveBytes(target, await exportArchiveBytes(source));
  return target;
}

test.each([
  ['purchase', 'none'],
  ['none', 'purchase'],
  ['purchase', 'legacy'],
])(
  "a backup with proSource=%s leaves the device's proSource=%s",
  async (sourceProSource, proSource) => {
    const target = await restoreInto(
      await createInstallation(0, { proSource }),
      await createInstallation(1, { proSource: sourceProSource }),
    );
    expect((await getProfile(target.database)).proSource).toBe(proSource);
  },
);

test('a free user can restore five customers but add none', async () => {
  const target = await restoreInto(await createInstallation(0), await createInstallation(5));
  await expect(createCustomer(target, { ...EMPTY_CUSTOMER_FIELDS, name: 'Sixth' })).rejects.toThrow(
    ProRequiredError,
  );
  expect(await countCustomers(target.database)).toBe(5);
});

test('the files of the replaced data are deleted', async () => {
  const source = await createInstallation(1);
  const target = await restoreInto(await createInstallation(2), source);
  expect((await dumpInstallation(target)).files).toEqual((await dumpInstallation(source)).files);
});

test('restoring on the same phone repairs a damaged file', async () => {
  const context = await createInstallation(1);
  const { files } = await dumpInstallation(context);
  const archiveBytes = await exportArchiveBytes(context);
  await context.device.fileStore.writeText(Object.keys(files)[0], 'cut');
  await importArchiveBytes(context, archiveBytes);
  expect((await dumpInstallation(context)).files).toEqual(files);
});

/** A copy of `device` that calls `beforeStep` ahead of each file, zip and SQLite operation. */
function interceptSteps(device, beforeStep) {
  function wrapMethods(adapter, wrapResult = (result) => result) {
    return Object.fromEntries(
      Object.entries(adapter).map(([name, method]) => [
        name,
        async (...callArguments) => {
          await beforeStep();
          return wrapResult(await method(...callArguments));
        },
      ]),
    );
  }
  return {
    ...device,
    fileStore: wrapMethods(device.fileStore),
    zipArchive: wrapMethods(device.zipArchive),
    sqlDriver: wrapMethods(device.sqlDriver, (connection) => wrapMethods(connection)),
  };
}

/** Interrupts a restore at `stepIndex`, relaunches, and returns what the app then holds. */
async function interruptRestore({ archiveBytes, stepIndex, interruption }) {
  const installation = await createInstallation(2);
  const oldDump = await dumpInstallation(installation);
  let remainingStepCount = Infinity;
  let reportTermination;
  const termination = new Promise((resolve) => (reportTermination = resolve));
  const context = await openServiceContext(
    interceptSteps(installation.device, async () => {
      remainingStepCount--;
      if (interruption === 'failure' && remainingStepCount === -1) throw new Error('injected');
      if (interruption === 'termination' && remainingStepCount < 0) {
        reportTermination();
        await new Promise(() => {});
      }
    }),
  );

  remainingStepCount = stepIndex;
  const outcome = await Promise.race([
    importArchiveBytes(context, archiveBytes).then(
      () => 'restored',
      () => 'failed',
    ),
    termination.then(() => 'terminated'),
  ]);

  const relaunched = await openServiceContext(installation.device);
  setCurrentTime(Date.now() + ONE_DAY_MS);
  await deleteOrphanFiles(relaunched);
  jest.useRealTimers();
  return {
    outcome,
    oldDump,
    dump: await dumpInstallation(relaunched),
    wasInterrupted: remainingStepCount < 0,
  };
}

test.each(['failure', 'termination'])(
  'a %s at any step leaves all the old data or all the new',
  async (interruption) => {
    const archiveBytes = await exportArchiveBytes(await createInstallation(3));
    const reference = await createInstallation(0);
    await importArchiveBytes(reference, archiveBytes);
    const newDump = await dumpInstallation(reference);

    const observations = new Set();
    for (let stepIndex = 0; ; stepIndex++) {
      const { outcome, oldDump, dump, wasInterrupted } = await interruptRestore({
        archiveBytes,
        stepIndex,
        interruption,
      });
      if (!wasInterrupted) break;
      const holdsNewData = isDeepStrictEqual(dump, newDump);
      expect(dump).toEqual(holdsNewData ? newDump : oldDump);
      observations.add(`${outcome}: ${holdsNewData ? 'new' : 'old'}`);
    }
    expect([...observations]).toEqual(
      interruption === 'failure'
        ? ['failed: old', 'restored: new']
        : ['terminated: old', 'terminated: new'],
    );
  },
);
