import { updateProfile } from '@/database/profile';
import { UNIT_PRESETS } from '@/domain/units';
import type { ServiceContext } from '@/services/serviceContext';

import { seedArchive } from './archive';
import { seedCustomers } from './customers';
import { seedJobs } from './jobs';
import { seedManuals } from './manuals';
import { seedParts } from './parts';
import { seedPlanning } from './planning';
import { seedQuotes } from './quotes';

/** A fictional business near Bologna. Every date is relative to today. */
export async function seedDemoData(context: ServiceContext): Promise<void> {
  await updateProfile(context.database, {
    ...UNIT_PRESETS.metric,
    businessName: 'Frigo Service Emilia',
    address: 'Via dell’Industria 22, 40138 Bologna',
    phone: '+39 051 555 0100',
    email: 'service@example.com',
    taxNumber: 'IT 00000000000',
    technicianName: 'Demo technician',
    certificateNumber: 'FG-000123',
    currency: 'EUR',
    paperSize: 'a4',
    proSource: 'purchase',
  });
  const records = await context.database.runTransaction(seedCustomers);
  for (const seed of [seedArchive, seedParts, seedJobs, seedPlanning, seedQuotes, seedManuals]) {
    await seed(context, records);
  }
}
