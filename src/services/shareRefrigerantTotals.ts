import { listRefrigerantTotals } from '@/database/logbook';
import { getProfile } from '@/database/profile';
import { buildFileName } from '@/documents/fileName';
import { buildRefrigerantTotalsCsv } from '@/documents/refrigerantTotalsCsv';

import type { ServiceContext } from './serviceContext';
import { createDocumentLocale, shareCsv } from './shareDocument';

export async function shareRefrigerantTotals(context: ServiceContext, year: number): Promise<void> {
  const locale = createDocumentLocale(context, await getProfile(context.database));
  const totals = (await listRefrigerantTotals(context.database)).filter(
    (total) => total.year === year,
  );
  await shareCsv(
    context,
    buildFileName([`${locale.t('logbook.totals.title')} ${year}`], 'csv'),
    buildRefrigerantTotalsCsv(totals, locale),
  );
}
