import type { Session } from '@/database/connection';
import { insertSystem, updateNameplatePath, updateSystem } from '@/database/systems';
import type { SystemFields } from '@/domain/system';

import { createPhotoFile } from './photos';
import type { ServiceContext } from './serviceContext';
import { saveFilesWithRecords } from './storedFiles';

interface SystemChange {
  customerId: string;
  /** Omitted for a new system. */
  systemId?: string;
  fields: SystemFields;
  /** A picked photo in the cache; `null` removes the nameplate and `undefined` keeps it. */
  nameplateSourcePath?: string | null;
}

/** Saves the fields and the nameplate together or not at all, and returns the system's id. */
export function saveSystem(context: ServiceContext, change: SystemChange): Promise<string> {
  const { customerId, systemId, fields, nameplateSourcePath } = change;

  async function writeFields(session: Session) {
    if (!systemId) return insertSystem(session, customerId, fields);
    await updateSystem(session, systemId, fields);
    return systemId;
  }

  const files = nameplateSourcePath ? [createPhotoFile(context, nameplateSourcePath)] : [];
  return saveFilesWithRecords(context, files, async (session, [path = null]) => {
    const id = await writeFields(session);
    if (nameplateSourcePath !== undefined) await updateNameplatePath(session, id, path);
    return id;
  });
}

export function saveNameplate(
  context: ServiceContext,
  systemId: string,
  sourcePath: string,
): Promise<void> {
  return saveFilesWithRecords(
    context,
    [createPhotoFile(context, sourcePath)],
    (session, [path = null]) => updateNameplatePath(session, systemId, path),
  );
}
