import { updateProfile } from '@/database/profile';

import type { ServiceContext } from './serviceContext';
import { type NewFile, runTransactionReleasingFiles, saveFilesWithRecords } from './storedFiles';

/** Sharp at the size at which documents print it, and small enough to inline in each of them. */
const LOGO_LONG_EDGE_PX = 600;

/** PNG keeps a transparent background. Closed jobs keep the logo that they were signed with. */
export function saveLogo(context: ServiceContext, sourcePath: string): Promise<void> {
  const logoFile: NewFile = {
    extension: 'png',
    write: (targetPath) =>
      context.device.imageConverter.convertImage({
        sourcePath,
        targetPath,
        format: 'png',
        maxLongEdgePx: LOGO_LONG_EDGE_PX,
      }),
  };
  return saveFilesWithRecords(context, [logoFile], (session, [logoPath]) =>
    updateProfile(session, { logoPath }),
  );
}

export function removeLogo(context: ServiceContext): Promise<void> {
  return runTransactionReleasingFiles(context, (session) =>
    updateProfile(session, { logoPath: null }),
  );
}
