import type { Session } from '@/database/connection';
import { linkManual, listSystemManuals } from '@/database/manuals';
import { linkPartToSystem, listSystemParts } from '@/database/systemParts';
import { insertSystem, updateNameplatePath, updateSystem } from '@/database/systems';
import type { SystemFields } from '@/domain/system';

import { createPhotoFile } from './photos';
import type { ServiceContext } from './serviceContext';
import { saveFilesWithRecords } from './storedFiles';

interface SystemChange {
  customerId: string;
  /** Omitted for a new system. */
  systemId?: string;
  /** A new system takes over this system's links to parts and manuals. */
  duplicatedSystemId?: string;
  fields: SystemFields;
  /** A picked photo in the cache; `null` removes the nameplate and `undefined` keeps it. */
  nameplateSourcePath?: string | null;
}

async function copyLinks(session: Session, sourceSystemId: string, targetSystemId: string) {
  for (const part of await listSystemParts(session, sourceSystemId)) {
    await linkPartToSystem(session, part.id, targetSystemId);
  }
  for (const manual of await listSystemManuals(session, sourceSystemId)) {
    await linkManual(session, manual.id, targetSystemId);
  }
}

/** Saves the fields and the nameplate together or not at all, and returns the system's id. */
export function saveSystem(context: ServiceContext, change: SystemChange): Promise<string> {
  const { customerId, systemId, duplicatedSystemId, fields, nameplateSourcePath } = change;

  async function writeFields(session: Session) {
    if (!systemId) return insertSystem(session, customerId, fields);
    await updateSystem(session, systemId, fields);
    return systemId;
  }

  const files = nameplateSourcePath ? [createPhotoFile(context, nameplateSourcePath)] : [];
  return saveFilesWithRecords(context, files, async (session, [path = null]) => {
    const id = await writeFields(session);
    if (nameplateSourcePath !== undefined) await updateNameplatePath(session, id, path);
    if (duplicatedSystemId) await copyLinks(session, duplicatedSystemId, id);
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
