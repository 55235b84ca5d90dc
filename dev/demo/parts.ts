import type { ServiceContext } from '@/services/serviceContext';

import type { DemoRecords } from './customers';

// PLACEHOLDER
export async function seedParts(_context: ServiceContext, _records: DemoRecords): Promise<void> {}
