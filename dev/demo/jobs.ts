import type { ServiceContext } from '@/services/serviceContext';

import type { DemoRecords } from './customers';

// PLACEHOLDER
export async function seedJobs(_context: ServiceContext, _records: DemoRecords): Promise<void> {}
