import { openDatabase } from '@/database/openDatabase';
import { insertProfileIfMissing } from '@/database/profile';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import { createDefaultProfile } from '@/domain/profile';

import type { ServiceContext } from './serviceContext';

/** The storage work that must finish before the first screen. */
export async function openServiceContext(device: DeviceAdapters): Promise<ServiceContext> {
  const database = await openDatabase(await device.sqlDriver.openDatabase(), {
    createId: device.createId,
    journalMode: 'WAL',
  });
  await insertProfileIfMissing(database, () => createDefaultProfile(device.shell.getLocale()));
  return { database, device };
}
