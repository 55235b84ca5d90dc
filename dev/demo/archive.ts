import type { ServiceContext } from '@/services/serviceContext';

import type { DemoRecords } from './customers';

// PLACEHOLDER
export async function seedArchive(_context: ServiceContext, _records: DemoRecords): Promise<void> {}
