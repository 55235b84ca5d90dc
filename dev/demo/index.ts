import { updateProfile } from '@/database/profile';
import { TEMPORARY_DIRECTORY } from '@/device/fileStore';
import { UNIT_PRESETS } from '@/domain/units';
import { saveLogo } from '@/services/saveLogo';
import type { ServiceContext } from '@/services/serviceContext';

import { type DemoPictures, seedArchive } from './archive';
import { seedCustomers } from './customers';
import { seedJobs } from './jobs';
import { seedManuals } from './manuals';
import { seedParts } from './parts';
import { seedPlanning } from './planning';
import { seedQuotes } from './quotes';

const LOGO_SOURCE_PATH = `${TEMPORARY_DIRECTORY}/demo-logo`;

/** A fictional business near Bologna. Every date is relative to today. */
export async function seedDemoData(context: ServiceContext, pictures: DemoPictures): Promise<void> {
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
  await context.device.fileStore.writeBytes(LOGO_SOURCE_PATH, pictures.logo);
  await saveLogo(context, LOGO_SOURCE_PATH);
  const records = await context.database.runTransaction(seedCustomers);
  await seedArchive(context, records, pictures);
  for (const seed of [seedParts, seedJobs, seedPlanning, seedQuotes, seedManuals]) {
    await seed(context, records);
  }
}
