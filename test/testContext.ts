import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { insertCustomer } from '@/database/customers';
import { updateProfile } from '@/database/profile';
import { insertSystem } from '@/database/systems';
import { EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { EMPTY_SYSTEM_FIELDS } from '@/domain/system';
import { openServiceContext } from '@/services/startup';

import { createFakeDevice } from './fakeDevice';

const rootDirectories = [];

afterAll(() => {
  for (const directory of rootDirectories) rmSync(directory, { recursive: true, force: true });
});

/** A new installation: an empty database and an empty directory. */
export async function createTestContext({ isPro = false, ...profileChanges } = {}) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'coldwright-'));
  rootDirectories.push(rootDirectory);
  const context = await openServiceContext(createFakeDevice(globalThis.sqlite3, rootDirectory));
  await updateProfile(context.database, {
    proSource: isPro ? 'purchase' : 'none',
    ...profileChanges,
  });
  return context;
}

export function addCustomer({ database }, fields = {}) {
  return insertCustomer(database, {
    ...EMPTY_CUSTOMER_FIELDS,
    name: 'Macelleria Conti',
    ...fields,
  });
}

/** Adds a customer too, unless `customerId` is given. */
export async function addSystem(context, { customerId = undefined, ...fields } = {}) {
  return insertSystem(context.database, customerId ?? (await addCustomer(context)), {
    ...EMPTY_SYSTEM_FIELDS,
    label: 'Cold room',
    refrigerantCode: 'R-404A',
    chargeKg: 10,
    ...fields,
  });
}

/** Fixes `Date` at `instant` and leaves the timers real. */
export function setCurrentTime(instant) {
  jest.useFakeTimers({
    now: new Date(instant),
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'requestIdleCallback',
      'cancelIdleCallback',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}
