import type { ServiceContext } from '@/services/serviceContext';

import type { DemoRecords } from './customers';

// PLACEHOLDER
export async function seedManuals(_context: ServiceContext, _records: DemoRecords): Promise<void> {}
