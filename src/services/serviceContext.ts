import type { Database } from '@/database/connection';
import type { DeviceAdapters } from '@/device/deviceAdapters';

/** The first argument of every service. */
export interface ServiceContext {
  database: Database;
  device: DeviceAdapters;
}
